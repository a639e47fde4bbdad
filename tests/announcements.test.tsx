import { AccessibilityInfo } from 'react-native';

import { storage } from './support/phone-device';
import { launch, tap, wait } from './support/phone-driver';
import { startGame } from './support/phone-match';

const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

test('a screen reader is told of an error in a form', async () => {
  await launch('/new');
  await tap('Save');
  expect(spoken()).toContain('Enter the home team’s name');
});

test('a screen reader is told of a brief message', async () => {
  await launch('/live/gone');
  expect(spoken()).toEqual(['That game is not on this phone']);
});

test('a screen reader is told once that storage is full, however often the write is tried', async () => {
  await startGame();
  storage.full = true;
  await tap('Start');
  await wait(10);
  expect(spoken()).toEqual(['Could not save — free space']);
});
