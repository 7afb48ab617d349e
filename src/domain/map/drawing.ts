import { cellAt } from './cells';
import { clipBorders, clipRings } from './clip';
import type { Box, Ring } from './geometry';
import type { Land } from './lands';
import { depthOf, zoomOf } from './levels';
import { boxOfSquare, cutBox, onFirstLap, tierAt } from './tiers';

/** SVG path data for one tile, in the steps of its tier. */
export interface Drawing {
  level: number;
  /** The tile's own square. The paths run a little beyond it. */
  box: Box;
  stepsToAPoint: number;
  shapes: { land: Land; d: string }[];
  lakes: string;
  borders: string;
}

/** Points. A vertex this near to the one before adds nothing to see. */
const LEAST_STEP = 0.75;
/** Points from the middle of an islet to its corners. */
const ISLET_RADIUS = 1.3;

function writeLine(line: Ring, leastStep: number) {
  const steps: number[] = [];
  let x = line[0];
  let y = line[1];
  for (let index = 2, last = line.length - 2; index <= last; index += 2) {
    const dx = line[index] - x;
    const dy = line[index + 1] - y;
    if (dx * dx + dy * dy >= leastStep * leastStep || index === last) {
      steps.push(dx, dy);
      x += dx;
      y += dy;
    }
  }
  return `M${line[0]} ${line[1]}l${steps.join(' ')}`;
}

const writeIslet = ([x, y]: Ring, r: number) =>
  `M${x} ${y - r}l${r} ${r} ${-r} ${r} ${-r} ${-r}`;

export function drawTile(level: number, column: number, row: number): Drawing {
  const square = onFirstLap({ depth: depthOf(level), column, row });
  const tier = tierAt(square.depth);
  const tilesToACell = 2 ** (square.depth - tier.depth);
  const cell = cellAt({
    depth: tier.depth,
    column: Math.floor(square.column / tilesToACell),
    row: Math.floor(row / tilesToACell),
  });
  const cut = cutBox(square, tier);
  const stepsToAPoint = tier.grid / zoomOf(level);
  const leastStep = LEAST_STEP * stepsToAPoint;
  const writeRing = (ring: Ring) =>
    ring.length === 2
      ? `${writeIslet(ring, Math.ceil(ISLET_RADIUS * stepsToAPoint))}z`
      : `${writeLine(ring, leastStep)}z`;
  const [left, top, right, bottom] = boxOfSquare(square).map(
    side => side * tier.grid,
  );

  return {
    level,
    box: [left, top, right, bottom],
    stepsToAPoint,
    shapes: cell.lands
      .map(({ land, rings }) => ({
        land,
        d: clipRings(rings, cut).map(writeRing).join(''),
      }))
      .filter(({ d }) => d !== ''),
    lakes: clipRings(cell.lakes, cut).map(writeRing).join(''),
    borders: clipBorders(cell.borders, cut)
      .map(line => writeLine(line, leastStep))
      .join(''),
  };
}
