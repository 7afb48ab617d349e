import type { Ring } from './geometry';

/** Path data counts in whole steps, this many to a map unit: a third of a point at 64×. */
export const GRID = 200;

/** The coarse shapes serve up to the first zoom, the medium ones up to the second. */
export const COARSE_UP_TO = 2;
export const MEDIUM_UP_TO = 7;

/** SVG path data for a line of grid points: one absolute move, then relative steps. */
export function writePath(line: readonly (readonly number[])[]) {
  const steps = line
    .slice(1)
    .flatMap(([x, y], previous) => [
      x - line[previous][0],
      y - line[previous][1],
    ]);
  return `M${line[0][0]} ${line[0][1]}l${steps.join(' ')}`.replace(/ -/g, '-');
}

/** The lines of `writePath`, in map units. */
export function readPath(d: string): Ring[] {
  return d
    .split('M')
    .slice(1)
    .map(line => {
      const numbers = line.match(/-?\d+/g)!.map(Number);
      for (let index = 2; index < numbers.length; index++) {
        numbers[index] += numbers[index - 2];
      }
      return numbers.map(steps => steps / GRID);
    });
}
