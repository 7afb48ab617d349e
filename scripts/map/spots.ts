// Finds the places where a land's name can stand: on the land, or off its shore.
import { isSpeck } from '../../src/domain/map/dotSize';
import { boundsOf, distance, type Point } from '../../src/domain/map/geometry';
import { LONG, SIDES, SQUAT, type Spot } from '../../src/domain/map/spot';
import { innermost } from './labelPoints';
import { ownerAt, sharesOf } from './ownership';
import { areaOf, sourceLands } from './source';

type Shares = ReturnType<typeof sharesOf>;
const isOnLand = ({ own, others }: Shares) =>
  others <= 0.3 && own >= 0.3 && own >= 1.7 * others;
const isInside = ({ own }: Shares) => own > 0.96;
const isOffShore = ({ others }: Shares) => others < 0.08;

/** Map units. No name is wider on the first zoom that has names. */
const WIDEST = 45;
/** Map units. A larger land has room on itself. */
const OFF_SHORE_BELOW = 12;

/** Widens a name until it fails the rule. */
function widest(
  code: string,
  at: Point,
  side: number,
  shape: number,
  rule: typeof isOnLand,
) {
  let fitted = 0;
  // Off shore, the narrowest names would lie all on the coast's first pixel.
  for (let width = side ? 1 : 0.2; width < WIDEST; width *= 1.08) {
    const [halfX, halfY] = [width / 2, (width * shape) / 2];
    const x = at.x + SIDES[side].x * halfX;
    const y = at.y + SIDES[side].y * halfY;
    if (!rule(sharesOf([x - halfX, y - halfY, x + halfX, y + halfY], code))) {
      break;
    }
    fitted = width;
  }
  return fitted;
}

function measure(code: string, at: Point, side: number) {
  const widths = (rule: typeof isOnLand) =>
    [LONG, SQUAT].map(shape => widest(code, at, side, shape, rule));
  const rooms = widths(side ? isOffShore : isOnLand);
  const insides = side ? [0, 0] : widths(isInside);
  return { ...at, side, rooms, insides, room: Math.sqrt(rooms[0] * rooms[1]) };
}
type Candidate = ReturnType<typeof measure>;

/** Points all over a land's larger polygons. */
function pointsOn(code: string) {
  const polygons = sourceLands.get(code)!;
  const step = Math.sqrt(areaOf(polygons[0])) / 9;
  return polygons
    .filter(polygon => areaOf(polygon) > areaOf(polygons[0]) / 10)
    .flatMap(polygon => {
      const [left, top, right, bottom] = boundsOf(polygon[0].flat());
      const points = [innermost(polygon)];
      for (let y = top + step / 2; y < bottom; y += step) {
        for (let x = left + step / 2; x < right; x += step) {
          if (ownerAt(x, y) === code) {
            points.push({ x, y });
          }
        }
      }
      return points;
    });
}

const best = (candidates: Candidate[], score: (each: Candidate) => number) =>
  candidates
    .map(each => ({ each, points: score(each) }))
    .reduce((a, b) => (b.points > a.points ? b : a)).each;

/** The middle, the roomiest place, and then roomy places apart from those. */
function spotsOnLand(
  code: string,
  anchor: Point,
  size: number,
  points: Point[],
) {
  const all = points.map(point => measure(code, point, 0));
  const chosen = [measure(code, anchor, 0)];
  const apart = (each: Point) =>
    Math.min(...chosen.map(other => distance(each, other)));
  chosen.push(
    best(
      all,
      each =>
        Math.min(each.room, 1.5 * size) + each.insides[0] - apart(each) / 10,
    ),
  );
  while (chosen.length < Math.min(9, 2 + size)) {
    chosen.push(
      best(
        all,
        each =>
          Math.min(each.room, size) *
          Math.min(each.insides[1], size / 3) *
          apart(each),
      ),
    );
  }
  return chosen;
}

/** The best place on each side, the roomiest side first. */
function spotsOffShore(
  code: string,
  anchor: Point,
  size: number,
  points: Point[],
) {
  const score = (each: Candidate) =>
    Math.min(each.room, 14) - distance(each, anchor) / 2;
  const seaward = (side: number) => (point: Point) =>
    !ownerAt(
      point.x + (SIDES[side].x * size) / 6,
      point.y + (SIDES[side].y * size) / 6,
    );
  return [1, 2, 3, 4]
    .flatMap(side => {
      const shore = isSpeck({ size }) ? [anchor] : points.filter(seaward(side));
      const all = shore.map(point => measure(code, point, side));
      return all.length ? [best(all, score)] : [];
    })
    .sort((a, b) => score(b) - score(a));
}

export function spotsFor(code: string, anchor: Point, size: number): Spot[] {
  const points = isSpeck({ size }) ? [anchor] : pointsOn(code);
  const short = (value: number) => +value.toPrecision(2);
  return [
    ...spotsOnLand(code, anchor, size, points),
    ...(size < OFF_SHORE_BELOW
      ? spotsOffShore(code, anchor, size, points)
      : []),
  ]
    .filter(
      (each, index, all) =>
        each.room > 0 &&
        index ===
          all.findIndex(
            other => other.side === each.side && distance(other, each) === 0,
          ),
    )
    .map(({ x, y, side, rooms, insides }) => [
      +x.toFixed(2),
      +y.toFixed(2),
      side,
      short(rooms[0]),
      short(rooms[1]),
      short(insides[0]),
      short(insides[1]),
    ]);
}
