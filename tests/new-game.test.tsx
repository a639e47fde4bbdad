import { Platform } from 'react-native';

import { dateDialog } from './support/phone-device';
import { field, fire, launch, names, tap, tapTwice, text, type } from './support/phone-driver';
import { clock, storedIds } from './support/phone-match';

const chooseDate = {
  ios: (date) => fire(field('Date'), 'change', { nativeEvent: { timestamp: date.getTime() } }),
  async android(date) {
    dateDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: date.getTime() });
    await tap('Date, Sat 15 Mar 2025');
  },
}[Platform.OS];

beforeEach(async () => {
  await launch();
  await tap('New game');
});

test('check 2: a blank home team gets an error, and no game is made', async () => {
  await type('Away team', 'Sale');
  await tap('Save');
  expect(text('Enter the home team’s name')).toBeVisible();
  expect(field('Away team')).toHaveDisplayValue('Sale');
  expect(storedIds()).toEqual([]);
});

test('the date comes from the system’s picker', async () => {
  await chooseDate(new Date(2025, 2, 22, 23, 45));
  await type('Home team', 'Bath');
  await type('Away team', 'Sale');
  await tap('Save', 'Back');
  expect(names(/^Bath/)).toEqual(['Bath 0–0 Sale, Sat 22 Mar 2025, In progress']);
  expect(dateDialog.open).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test('Save tapped twice makes one game', async () => {
  await type('Home team', 'Bath');
  await type('Away team', 'Sale');
  await tapTwice('Save');
  expect(clock()).toBe('0:00');
  expect(storedIds()).toHaveLength(1);
});

test('leaving a half-typed form asks first', async () => {
  await type('Home team', 'Bath');
  await tap('Back');
  expect(text('Discard this game?')).toBeVisible();
  await tap('Keep editing');
  expect(field('Home team')).toHaveDisplayValue('Bath');
  await tap('Back', 'Discard');
  expect(text('No games yet')).toBeVisible();
});

test('leaving an untouched form does not ask', async () => {
  await tap('Back');
  expect(text('No games yet')).toBeVisible();
});
