// Uses the app as a person does, finding controls by role and name.
import { act, cleanupAsync, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { toast } from 'sonner-native';

import { appState } from './phone-device';

/** Long enough for a sheet to slide in or out. */
const SETTLE_MS = 250;

const CONTROLS = /^(button|radio|tab|checkbox)$/;

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const settle = () => pass(SETTLE_MS);

/** Lets time pass with the app in front. */
export const wait = (seconds) => pass(seconds * 1000);

/** Changes the phone's time, but not its uptime. */
export const moveTime = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);

/** Lets time pass as on a sleeping phone, where no timer fires, and then comes back. */
export async function leaveFor(seconds) {
  act(() => appState.change('background'));
  moveTime(seconds);
  act(() => appState.change('active'));
  await settle();
}

/** Starts the app, from its icon or from a link. If it is running, it is killed first. */
export async function launch(initialUrl = '/') {
  await cleanupAsync();
  // Toasts are kept outside React, so they would outlive the app.
  toast.dismiss();
  renderRouter('src/app', { initialUrl });
  await pass(0);
  await settle();
}

/** What a screen reader says: the label, or failing that the text. */
export const nameOf = (element) =>
  element.props.accessibilityLabel ??
  element.props['aria-label'] ??
  within(element).getByText(/./).props.children;

// The library's own `name` option would also match text that a label overrides.
export const controls = (name = /./) =>
  screen
    .queryAllByRole(CONTROLS)
    .filter((element) => (name instanceof RegExp ? name.test(nameOf(element)) : name === nameOf(element)));

export function control(name) {
  const found = controls(name);
  if (found.length !== 1)
    throw new Error(`${found.length} controls are named ${name}: ${names().join(' | ')}`);
  return found[0];
}

/** The names of the controls that match, or of all that can be reached. */
export const names = (name) => controls(name).map(nameOf);

export const field = (label) => screen.getByLabelText(label);

export const text = (words) => screen.queryByText(words);

export const group = (name) => within(screen.getByLabelText(name));

export async function fire(element, event, ...data) {
  fireEvent(element, event, ...data);
  await pass(0);
  await settle();
}

/** Taps each control in turn. */
export async function tap(...targets) {
  for (const name of targets) {
    const target = control(name);
    expect(target).toBeEnabled();
    await fire(target, 'press');
  }
}

/** Two taps that both land before the screen is redrawn. */
export async function tapTwice(name) {
  const target = control(name);
  act(() => {
    fireEvent.press(target);
    fireEvent.press(target);
  });
  await pass(0);
  await settle();
}

export const type = (label, words) => fire(field(label), 'changeText', words);

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}
