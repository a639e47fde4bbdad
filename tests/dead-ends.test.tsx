import { TimerStrip } from '@/components/live/timer-strip';

import { launch, names, tap, text } from './support/phone-driver';
import { clock, startGame } from './support/phone-match';

jest.mock('@/components/live/timer-strip', () => ({ TimerStrip: jest.fn() }));

test.each([
  ['/live/gone', 'That game is not on this phone'],
  ['/save/gone', 'That game is not on this phone'],
  ['/review/gone', 'That game is not on this phone'],
  ['/nowhere', 'That link leads nowhere in this app'],
])('a link to %s leads back to the list with a message', async (link, message) => {
  await launch(link);
  expect(text(message)).toBeOnTheScreen();
  expect(text('No games yet')).toBeVisible();
});

test('an error while drawing a screen leads back to the list with a message', async () => {
  await startGame();
  // React reports every error that a boundary catches.
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  TimerStrip.mockImplementation(() => {
    throw new Error('Cannot draw');
  });
  await launch();
  reported.mockRestore();
  expect(text('That screen could not be shown')).toBeOnTheScreen();
  expect(names(/^Bath/)).toEqual(['Bath 0–0 Sale, Sat 15 Mar 2025, In progress']);

  TimerStrip.mockReset();
  await tap(/^Bath/);
  expect(clock()).toBe('0:00');
});
