import type { GestureResponderEvent } from 'react-native';

/** Milliseconds from lift to lift: the phones' 300 between two taps, and the second tap itself. */
const WINDOW = 400;
/** Points. Half a target, so that a quick tap on the next control still counts. */
const REACH = 24;

let last = { x: NaN, y: NaN, at: NaN };

/**
 * Notes a tap, and tells whether it follows another so closely that it cannot be meant for
 * what that one opened, closed or toggled. The time is the touch's own, since a screen that
 * is slow to open delays the second tap's handling.
 */
export function isSecondTap(event: GestureResponderEvent | undefined) {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  // A key or a screen reader presses at no place.
  if (!event || !x || !y) {
    return false;
  }
  const before = last;
  last = { x, y, at: timestamp ?? event.timeStamp };
  return (
    last.at - before.at < WINDOW &&
    Math.hypot(x - before.x, y - before.y) < REACH
  );
}
