import { dotReach, DOTTED } from './dots';
import {
  boxAround,
  distance,
  distanceToEdge,
  encloses,
  overlaps,
  type Point,
  type Ring,
} from './geometry';
import { getLand, type Land } from './lands';
import { MEDIUM_UP_TO, readPath } from './pathData';
import { POLYGONS, type Piece } from './pieces';

/** Points: half a fingertip, but less far out, where that much would leave no open sea. */
const nearMissReach = (zoom: number) => Math.min(22, 8 + 2 * zoom);

const readRings = new Map<Piece, Ring[]>();

function ringsOf(polygon: Piece) {
  if (!readRings.has(polygon)) {
    readRings.set(polygon, readPath(polygon[3]));
  }
  return readRings.get(polygon)!;
}

interface Candidate {
  code: string;
  /** Map units from the tap. */
  away: number;
}

const nearer = (a: Candidate, b: Candidate) => (b.away < a.away ? b : a);

function landHolding(point: Point) {
  const spot = boxAround(point, 0);
  const holder = POLYGONS.find(
    polygon => overlaps(polygon[1], spot) && encloses(ringsOf(polygon), point),
  );
  return holder && getLand(holder[0]);
}

function shoresWithin(reach: number, point: Point, zoom: number) {
  const around = boxAround(point, reach);
  // Nobody aims at an islet that is not drawn.
  const drawn = ([, , medium]: Piece) => zoom > MEDIUM_UP_TO || medium !== '';
  return POLYGONS.filter(
    polygon => overlaps(polygon[1], around) && drawn(polygon),
  ).map(polygon => ({
    code: polygon[0],
    away: distanceToEdge(ringsOf(polygon), point),
  }));
}

/** The land that a tap at this map point means, or null for open sea. */
export function locate(point: Point, zoom: number): Land | null {
  const holder = landHolding(point);
  const dot = DOTTED.map(({ code, anchor }) => ({
    code,
    away: distance(anchor, point),
  })).reduce(nearer);

  // A dot wins over the land under it, but never takes that land's own middle.
  const onDot =
    dot.away * zoom <= dotReach(zoom) &&
    !(holder && distance(holder.anchor, point) < dot.away);
  if (onDot) {
    return getLand(dot.code);
  }
  if (holder) {
    return holder;
  }
  const reach = nearMissReach(zoom) / zoom;
  const nearest = shoresWithin(reach, point, zoom).reduce(nearer, dot);
  return nearest.away <= reach ? getLand(nearest.code) : null;
}
