import { dotReach, DOTTED } from './dots';
import {
  boxAround,
  distance,
  distanceToEdge,
  encloses,
  overlaps,
  type Point,
} from './geometry';
import { LANDS, type Land } from './lands';
import { FINEST, GRID, levelAt } from './pathData';
import { piecesIn, POLYGONS, ringsOf } from './pieces';

/** Points: half a fingertip, but less far out, where that much would leave no open sea. */
const nearMissReach = (zoom: number) => Math.min(22, 8 + 2 * zoom);

const onGrid = ({ x, y }: Point) => ({ x: x * GRID, y: y * GRID });

/** A land, and the map units from the tap to it. */
interface Near {
  land: Land | null;
  away: number;
}

function nearestDot(point: Point) {
  const nearest: Near = { land: null, away: Infinity };
  for (const land of DOTTED) {
    const away = distance(land.anchor, point);
    if (away < nearest.away) {
      nearest.land = land;
      nearest.away = away;
    }
  }
  return nearest;
}

function landHolding(point: Point) {
  const spot = boxAround(point, 0);
  return LANDS.find(
    ({ code, extent }) =>
      overlaps(extent, spot) &&
      piecesIn(POLYGONS[code], spot, FINEST).some(polygon =>
        encloses(ringsOf(polygon), onGrid(point)),
      ),
  );
}

/** Only of what is drawn at this zoom: nobody aims at an islet that cannot be seen. */
function nearerShore(than: Near, point: Point, zoom: number) {
  let nearest = than;
  const around = boxAround(point, than.away);
  for (const land of LANDS.filter(({ extent }) => overlaps(extent, around))) {
    for (const polygon of piecesIn(
      POLYGONS[land.code],
      around,
      levelAt(zoom),
    )) {
      const away = distanceToEdge(ringsOf(polygon), onGrid(point)) / GRID;
      if (away < nearest.away) {
        nearest = { land, away };
      }
    }
  }
  return nearest;
}

/** The land that a tap at this map point means, or null for open sea. */
export function locate(point: Point, zoom: number): Land | null {
  const holder = landHolding(point);
  const dot = nearestDot(point);

  // A dot wins over the land under it, but never takes that land's own middle.
  const onDot =
    dot.away * zoom <= dotReach(zoom) &&
    !(holder && distance(holder.anchor, point) < dot.away);
  if (onDot) {
    return dot.land;
  }
  if (holder) {
    return holder;
  }
  const openSea = { land: null, away: nearMissReach(zoom) / zoom };
  return nearerShore(dot.away < openSea.away ? dot : openSea, point, zoom).land;
}
