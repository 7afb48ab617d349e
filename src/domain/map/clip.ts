// Cuts lines to a box: into cells when the map is generated, and a cell into tiles when it is drawn.
import {
  boundsOf,
  contains,
  overlaps,
  signedArea,
  type Box,
  type Ring,
} from './geometry';

export interface Line {
  points: Ring;
  box: Box;
}

export const lineOf = (points: Ring): Line => ({
  points,
  box: boundsOf(points),
});

/** One pass of Sutherland and Hodgman's method. Sides are numbered as in a Box. */
function clipToSide(ring: Ring, side: number, limit: number) {
  const axis = side % 2;
  const inwards = side < 2 ? 1 : -1;
  const kept: number[] = [];
  for (
    let to = 0, from = ring.length - 2;
    to < ring.length;
    from = to, to += 2
  ) {
    const fromDepth = (ring[from + axis] - limit) * inwards;
    const toDepth = (ring[to + axis] - limit) * inwards;
    if (fromDepth < 0 !== toDepth < 0) {
      const share = fromDepth / (fromDepth - toDepth);
      kept.push(
        Math.round(ring[from] + (ring[to] - ring[from]) * share),
        Math.round(ring[from + 1] + (ring[to + 1] - ring[from + 1]) * share),
      );
    }
    if (toDepth >= 0) {
      kept.push(ring[to], ring[to + 1]);
    }
  }
  return kept;
}

function cutRing({ points, box }: Line, to: Box): Ring[] {
  const ring = to.reduce(
    (rest, limit, side) =>
      (side < 2 ? box[side] < limit : box[side] > limit)
        ? clipToSide(rest, side, limit)
        : rest,
    points,
  );
  // A ring that only curls around the box leaves a trace along its sides.
  return signedArea(ring) === 0 ? [] : [ring];
}

/** The runs of segments that come near the box. Their ends may lie outside it. */
function cutBorder({ points }: Line, [left, top, right, bottom]: Box): Ring[] {
  const runs: Ring[] = [];
  let start = 0;
  for (let to = 2; to <= points.length; to += 2) {
    const x0 = points[to - 2];
    const y0 = points[to - 1];
    const x1 = points[to];
    const y1 = points[to + 1];
    if (
      to === points.length ||
      (x0 < left && x1 < left) ||
      (x0 > right && x1 > right) ||
      (y0 < top && y1 < top) ||
      (y0 > bottom && y1 > bottom)
    ) {
      if (to - start > 2) {
        runs.push(points.slice(start, to));
      }
      start = to;
    }
  }
  return runs;
}

const clipWith = (cut: typeof cutRing) => (lines: readonly Line[], to: Box) =>
  lines
    .filter(line => overlaps(line.box, to))
    .flatMap(line => (contains(to, line.box) ? [line.points] : cut(line, to)));

export const clipRings = clipWith(cutRing);
export const clipBorders = clipWith(cutBorder);
