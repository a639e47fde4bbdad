import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 350;
const WITHIN_POINTS = 32;

let last = { time: NaN, x: NaN, y: NaN, control: null as unknown };

/**
 * Makes a control ignore the second half of a double tap that began on another, as when the first half opens
 * or closes a sheet. Quick taps on one control all count, as do presses with no position, such as a key's.
 */
export function unlessStray(onPress: () => void): (event?: GestureResponderEvent) => void {
  return (event) => {
    const { pageX: x = NaN, pageY: y = NaN } = event?.nativeEvent ?? {};
    const tap = { time: event?.timeStamp ?? NaN, x, y, control: event?.currentTarget };
    const doubled =
      Math.abs(tap.time - last.time) < WITHIN_MS && Math.hypot(x - last.x, y - last.y) < WITHIN_POINTS;
    if (doubled && tap.control !== last.control) return;
    last = tap;
    onPress();
  };
}
