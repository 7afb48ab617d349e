// Questions about the true shapes, as stored in a tier's cells.
import { cellAt } from './cells';
import { clipRings, type Line } from './clip';
import {
  boxAround,
  distanceToEdge,
  encloses,
  middleOf,
  overlaps,
  type Box,
  type Point,
} from './geometry';
import type { Land } from './lands';
import { depthOf, levelFor } from './levels';
import { nearestLap, WORLD_WIDTH } from './projection';
import { columnsAt, FINEST, squaresIn, tierAt, type Tier } from './tiers';

export const tierDrawnAt = (zoom: number) => tierAt(depthOf(levelFor(zoom)));

/** The lands' rings that come near a box, each with that box in the steps of its own cell. */
function ringsNear(box: Box, { depth, grid }: Tier) {
  const found: { land: Land; rings: Line[]; area: Box }[] = [];
  for (const square of squaresIn(box, depth)) {
    const lap = WORLD_WIDTH * Math.floor(square.column / columnsAt(depth));
    const area: Box = [
      (box[0] - lap) * grid,
      box[1] * grid,
      (box[2] - lap) * grid,
      box[3] * grid,
    ];
    for (const { land, rings } of cellAt(square).lands) {
      const near = rings.filter(ring => overlaps(ring.box, area));
      if (near.length > 0) {
        found.push({ land, rings: near, area });
      }
    }
  }
  return found;
}

const pointsOf = (rings: Line[]) => rings.map(ring => ring.points);

/** A lake belongs to the land around it. */
export const landHolding = (point: Point, tier = FINEST) =>
  ringsNear(boxAround(point, 0), tier).find(({ rings, area: [x, y] }) =>
    encloses(pointsOf(rings), { x, y }),
  )?.land;

/** From a point at sea, the nearest shore within a reach, and the map units to it. */
export function nearestShore(point: Point, reach: number, tier: Tier) {
  let nearest: { land: Land | null; away: number } = {
    land: null,
    away: reach,
  };
  for (const { land, rings, area } of ringsNear(
    boxAround(point, reach),
    tier,
  )) {
    const away = distanceToEdge(pointsOf(rings), middleOf(area)) / tier.grid;
    if (away < nearest.away) {
      nearest = { land, away };
    }
  }
  return nearest;
}

export const isLandIn = (land: Land, box: Box, tier: Tier) =>
  overlaps(box, boxAround(nearestLap(land.anchor, middleOf(box)), 0)) ||
  ringsNear(box, tier).some(
    near => near.land === land && clipRings(near.rings, near.area).length > 0,
  );
