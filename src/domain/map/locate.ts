import { dotReach, dottedAt, FINGERTIP } from './dots';
import { boxAround, distance, overlaps, type Point } from './geometry';
import { placedBox } from './label';
import type { Land } from './lands';
import { nearestLap } from './projection';
import type { Markers } from './markers';
import { landHolding, nearestShore, tierDrawnAt } from './shapesAt';

/** Points: a fingertip, but less far out, where that much would leave no open sea. */
const nearMissReach = (zoom: number) => Math.min(FINGERTIP, 8 + 2 * zoom);

/** The land that a tap at this map point means, or null for open sea. `dotted` are the dots in sight. */
export function locate(
  point: Point,
  zoom: number,
  dotted: readonly Land[] = dottedAt(zoom),
): Land | null {
  const pointsTo = (land: Land) =>
    distance(nearestLap(land.anchor, point), point) * zoom;
  const dot = dotted.reduce<Land | null>(
    (nearest, land) =>
      nearest && pointsTo(nearest) < pointsTo(land) ? nearest : land,
    null,
  );
  const toDot = dot ? pointsTo(dot) : Infinity;
  const reach = dot ? dotReach(dot, zoom) : 0;

  // A dot wins over the land under it, but never takes that land's own middle.
  const holder = landHolding(point);
  if (holder) {
    return toDot <= reach && toDot < pointsTo(holder) ? dot : holder;
  }

  // Only a shore that is drawn counts: nobody aims at an islet that cannot be seen.
  const shore = nearestShore(
    point,
    nearMissReach(zoom) / zoom,
    tierDrawnAt(zoom),
  );
  return toDot - reach <= shore.away * zoom && toDot <= FINGERTIP
    ? dot
    : shore.land;
}

/** The same, among the markers on show: a name is a target for its own land. */
export function locateInScene(
  point: Point,
  zoom: number,
  { dots, labels }: Markers,
) {
  const spot = boxAround({ x: point.x * zoom, y: point.y * zoom }, 0);
  return (
    labels.find(label => overlaps(placedBox(label, zoom), spot))?.land ??
    locate(
      point,
      zoom,
      dots.map(dot => dot.land),
    )
  );
}
