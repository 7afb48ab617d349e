import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP = {
  /** Milliseconds from lift to lift: the phones' 300 between two taps, and the second tap itself. */
  window: 400,
  /** Points. Half a target, so that a quick tap on the next control still counts. */
  reach: 24,
};

let last = { x: NaN, y: NaN, at: NaN, repeater: undefined as unknown };

/**
 * Notes a tap, and tells whether it follows another so closely that it cannot be meant for
 * what that one opened, closed or toggled. The time is the touch's own, since a screen that
 * is slow to open delays the second tap's handling.
 *
 * A control that `repeats` takes every tap of a run that is on it.
 */
export function isSecondTap(
  event: GestureResponderEvent | undefined,
  repeats = false,
) {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  // A key or a screen reader presses at no place.
  if (!event || !x || !y) {
    return false;
  }
  const before = last;
  const repeater = repeats ? event.currentTarget : undefined;
  last = { x, y, at: timestamp ?? event.timeStamp, repeater };
  return (
    !(repeats && repeater === before.repeater) &&
    last.at - before.at < DOUBLE_TAP.window &&
    Math.hypot(x - before.x, y - before.y) < DOUBLE_TAP.reach
  );
}
