// The shapes are stored five times over, each tier finer than the last and cut into smaller cells.
import type { Box } from './geometry';
import { WORLD_HEIGHT, WORLD_WIDTH } from './projection';

/** A square of the grid that has two columns at depth 0, and twice as many at each depth after. */
export interface Square {
  depth: number;
  column: number;
  row: number;
}

export interface Tier {
  /** Of its cells. It serves the tiles from this depth to the next tier's. */
  depth: number;
  /** It has all the detail that shows at this zoom. */
  zoom: number;
  /** Its coordinates are whole steps, this many to a map unit. */
  grid: number;
}

export const TIERS: readonly Tier[] = [
  { depth: 0, zoom: 1, grid: 4 },
  { depth: 1, zoom: 2, grid: 8 },
  { depth: 2, zoom: 4, grid: 12 },
  { depth: 3, zoom: 16, grid: 48 },
  { depth: 5, zoom: 128, grid: 320 },
];
export const FINEST = TIERS[TIERS.length - 1];

export const tierAt = (depth: number) =>
  TIERS.filter(tier => tier.depth <= depth).pop()!;

export const columnsAt = (depth: number) => 2 << depth; // eslint-disable-line no-bitwise
/** Map units. */
export const sideAt = (depth: number) => WORLD_WIDTH / columnsAt(depth);
const rowsAt = (depth: number) => Math.ceil(WORLD_HEIGHT / sideAt(depth));

/** Map units. */
export function boxOfSquare({ depth, column, row }: Square): Box {
  const side = sideAt(depth);
  return [column * side, row * side, (column + 1) * side, (row + 1) * side];
}

/** Columns run on from lap to lap; rows end at the poles. */
export function squaresIn(box: Box, depth: number) {
  const side = sideAt(depth);
  const lastRow = Math.min(rowsAt(depth) - 1, box[3] / side);
  const squares: Square[] = [];
  for (
    let row = Math.max(0, Math.floor(box[1] / side));
    row <= lastRow;
    row++
  ) {
    for (
      let column = Math.floor(box[0] / side);
      column <= box[2] / side;
      column++
    ) {
      squares.push({ depth, column, row });
    }
  }
  return squares;
}

export function onFirstLap({ depth, column, row }: Square): Square {
  const columns = columnsAt(depth);
  return { depth, column: ((column % columns) + columns) % columns, row };
}

/** Of a square's side: at least 4 pt as drawn, so that no cut edge is ever in sight. */
const CUT_MARGIN = 0.03;

/** Where shapes are cut for a square, in a tier's steps. */
export function cutBox(square: Square, { grid }: Tier): Box {
  const [left, top, right, bottom] = boxOfSquare(square);
  const margin = (right - left) * CUT_MARGIN;
  return [
    Math.floor((left - margin) * grid),
    Math.floor((top - margin) * grid),
    Math.ceil((right + margin) * grid),
    Math.ceil((bottom + margin) * grid),
  ];
}
