// The zooms that tiles are drawn for. Level n is for √2 to the nth, and two levels share each grid.
import { clamp } from './geometry';
import { sideAt } from './tiers';

/** A picture may be enlarged this much before it starts to look soft. */
const MOST_STRETCH = 1.12;

/** For 256×. Android drops a transform that shrinks a view much more than this. */
const LAST_LEVEL = 16;

export const levelFor = (zoom: number) =>
  clamp(Math.ceil(2 * Math.log2(zoom / MOST_STRETCH)), 0, LAST_LEVEL);

export const depthOf = (level: number) => Math.ceil(level / 2);

/** Points. Whole, so that tiles meet on a pixel. */
export const tileSize = (level: number) => (level % 2 ? 138 : 195);

export const zoomOf = (level: number) =>
  tileSize(level) / sideAt(depthOf(level));

/** Points. A line of one pixel draws several times faster than any wider one, and far out there are many borders. */
export const borderWidth = (level: number, pixelsToAPoint: number) =>
  level < 7 ? Math.min(0.5, 1 / pixelsToAPoint) : 0.9;
