import { distance, type Point } from '../../../domain/map/geometry';

/** The fingers on the map, taken together. */
export interface Grip extends Point {
  fingers: number;
  /** Between the first two fingers, or 0. */
  span: number;
}

export function gripOf(touches: readonly Point[]): Grip {
  'worklet';
  const first = touches[0] ?? { x: 0, y: 0 };
  const second = touches[1] ?? first;
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    fingers: touches.length,
    span: distance(first, second),
  };
}
