import type { Position } from 'geojson';
import { planarRingArea } from 'topojson-simplify';
import { union, type Box } from '../../src/domain/map/geometry';
import { GRID } from '../../src/domain/map/pathData';

/** In map units, for a line in grid steps. */
export function boxOf(line: Position[]): Box {
  return union(line.map(([x, y]) => [x / GRID, y / GRID, x / GRID, y / GRID]));
}

/** In square map units, for a closed ring in grid steps. */
export function areaOf(ring: Position[]) {
  return planarRingArea(ring as [number, number][]) / GRID ** 2;
}
