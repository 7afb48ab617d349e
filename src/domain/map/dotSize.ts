/** Map units. A smaller land cannot be seen on a continent's view. */
const SPECK_BELOW = 0.5;

export const isSpeck = ({ size }: { size: number }) => size < SPECK_BELOW;

/** Points, at full size. */
export const DOT_RADIUS = 5;

/** Smaller far out, where five full dots would cover Italy. */
export function dotScale(zoom: number) {
  'worklet';
  return Math.min(1, 0.64 + zoom / 40);
}
