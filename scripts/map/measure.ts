import type { Position } from 'geojson';
import { planarRingArea } from 'topojson-simplify';
import { union, type Box } from '../../src/domain/map/geometry';
import { GRID } from '../../src/domain/map/pathData';

/** In map units, rounded outwards to a tenth, for a line in grid steps. */
export function boxOf(line: Position[]): Box {
  const down = (steps: number) => Math.floor((steps * 10) / GRID) / 10;
  const up = (steps: number) => Math.ceil((steps * 10) / GRID) / 10;
  return union(line.map(([x, y]) => [down(x), down(y), up(x), up(y)]));
}

/** In square map units, for a closed ring in grid steps. */
export function areaOf(ring: Position[]) {
  return planarRingArea(ring as [number, number][]) / GRID ** 2;
}
