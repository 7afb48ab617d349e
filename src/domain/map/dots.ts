import { LANDS, type Land } from './lands';

/** Map units. A smaller country cannot be seen on the world view. */
const DOTTED_BELOW = 0.5;

/** Points. */
export const DOT_RADIUS = 4.5;

export const hasDot = (land: Land) =>
  land.isCountry && land.size < DOTTED_BELOW;

export const DOTTED = LANDS.filter(hasDot);

/** Full size from 3×. Any farther out, five full dots would cover Italy. */
export function dotScale(zoom: number) {
  'worklet';
  return Math.min(1, 0.25 + zoom / 4);
}

/** Points. It shrinks with the dot, so that France stays tappable between its dots. */
export function dotReach(zoom: number) {
  return Math.min(DOT_RADIUS + 1, 1.25 * zoom);
}
