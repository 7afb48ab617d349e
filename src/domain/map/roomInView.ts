// For a land that fills much of the view while all of its spots lie outside it.
import { toMap, type Camera } from './camera';
import type { Stage } from './framing';
import { clamp, distance, type Point } from './geometry';
import type { SetName } from './labelText';
import type { Land } from './lands';
import { landHolding, tierDrawnAt } from './shapesAt';

/** Points across. A smaller land's own spots are near enough to any part of it. */
const LEAST_SIZE = 60;
const COLUMNS = 6;
const ROWS = 7;
/** How many of its places a land is offered. */
const TRIES = 4;

/** Gives a land's places for a name, near the middle of its part of the view. Those wholly on it come first. */
export function findRoomInView(camera: Camera, stage: Stage) {
  const { zoom } = camera;
  const [left, top, right, bottom] = stage.clear;
  const holderOf = (point: Point) => landHolding(point, tierDrawnAt(zoom));
  let samples: { at: Point; holder?: Land }[] | undefined;
  const takeSamples = () =>
    Array.from({ length: COLUMNS * ROWS }, (_, index) => {
      const at = toMap(camera, stage, {
        x: left + ((right - left) * ((index % COLUMNS) + 0.5)) / COLUMNS,
        y: top + ((bottom - top) * (Math.floor(index / COLUMNS) + 0.5)) / ROWS,
      });
      return { at, holder: holderOf(at) };
    });

  return (land: Land, { width, height }: SetName) => {
    if (land.size * zoom < LEAST_SIZE) {
      return [];
    }
    const own = (samples ??= takeSamples())
      .filter(({ holder }) => holder === land)
      .map(({ at }) => at);
    const mean = (axis: 'x' | 'y') =>
      own.reduce((sum, at) => sum + at[axis], 0) / own.length;
    const middle = { x: mean('x'), y: mean('y') };
    // Drawn in from the edge, where a sample alone leaves no room for half a name.
    const reach = ((right - left - width) / 2 - 4) / zoom;
    const centre = toMap(camera, stage, { x: (left + right) / 2, y: 0 }).x;
    return own
      .sort((a, b) => distance(a, middle) - distance(b, middle))
      .slice(0, TRIES)
      .flatMap(({ x: sampled, y }) => {
        const x = clamp(sampled, centre - reach, centre + reach);
        const corners = [-1, 1].flatMap(across =>
          [-1, 1].map(down =>
            holderOf({
              x: x + (across * width) / 2 / zoom,
              y: y + (down * height) / 2 / zoom,
            }),
          ),
        );
        const strays = corners.filter(holder => holder && holder !== land);
        return strays.length > 1
          ? []
          : [
              {
                at: { x, y },
                inside: corners.every(holder => holder === land),
              },
            ];
      })
      .sort((a, b) => +b.inside - +a.inside);
  };
}
