import type { Ring } from './geometry';

/** Path data counts in whole steps, this many to a map unit: a third of a point at 64×. */
export const GRID = 200;

/** The coarse shapes, which are stored as path data, serve up to this zoom. */
export const COARSE_UP_TO = 2;
/** The zoom up to which each finer level serves. */
export const LEVELS = [4, 12, Infinity];
export const FINEST = LEVELS.length - 1;

export const levelAt = (zoom: number) => LEVELS.findIndex(upTo => zoom <= upTo);

/** SVG path data for grid points: one absolute move, then relative steps. */
export function writePath(line: Ring) {
  const steps: number[] = [];
  for (let index = 2; index < line.length; index++) {
    steps.push(line[index] - line[index - 2]);
  }
  return `M${line[0]} ${line[1]}l${steps.join(' ')}`;
}
