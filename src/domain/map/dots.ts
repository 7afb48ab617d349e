// A dot stands for a land whose shape is too small to see or to hit.
import { DOT_RADIUS, dotScale, isSpeck } from './dotSize';
import { distance } from './geometry';
import { LANDS, type Land } from './lands';

/** Points across. From here a speck is hit by its own shape. */
const DOT_GONE_AT = 16;
/** Points across. A smaller country's fill is lost from sight. */
const FILL_SEEN_AT = 3.2;
/** Points across. A dot would hide too much of a smaller country's fill. */
const SPOILT_BELOW = 14;
/** Other land cannot be stamped, so its specks wait until there is room. */
const OTHER_LAND_FROM = 20;
/** Points. */
export const FINGERTIP = 22;

/**
 * The lands that have a dot, the lowest first. A marked one is visited, wished or picked: it is
 * always in sight, and no unexplored dot lies on it.
 */
export function dottedAt(
  zoom: number,
  isMarked: (land: Land) => boolean = () => false,
) {
  const needsDot = (land: Land) =>
    isSpeck(land)
      ? land.size * zoom < DOT_GONE_AT &&
        (land.isCountry || zoom >= OTHER_LAND_FROM)
      : land.size * zoom < FILL_SEEN_AT && isMarked(land);
  const radius = DOT_RADIUS * dotScale(zoom);
  const smallMarked = LANDS.filter(
    land => land.size * zoom < SPOILT_BELOW && isMarked(land),
  );
  const coversMark = ({ anchor }: Land) =>
    smallMarked.some(
      marked =>
        distance(marked.anchor, anchor) * zoom <
        radius + Math.max(radius, marked.size * zoom),
    );
  return [
    ...LANDS.filter(
      land => needsDot(land) && !isMarked(land) && !coversMark(land),
    ),
    ...smallMarked.filter(needsDot),
  ];
}

/**
 * Points from a dot within which a tap on a neighbour means the dot. It grows to a fingertip at
 * full zoom, but less for a land whose own shape is coming into sight.
 */
export function dotReach(land: Land, zoom: number) {
  const grown = Math.min(FINGERTIP, 2 + zoom / 6.4);
  return land.isCountry
    ? grown * (1 - (land.size * zoom) / (2 * DOT_GONE_AT))
    : DOT_RADIUS;
}
