import { distance, type Point } from '../../../domain/map/geometry';

/** The fingers on the map, taken together: their middle, their number and their spread. */
export interface Grip extends Point {
  count: number;
  /** The mean distance from the middle, which is 0 for one finger. */
  span: number;
}

export function gripOf(touches: readonly Point[]): Grip {
  'worklet';
  const count = touches.length;
  const grip = { x: 0, y: 0, count, span: 0 };
  for (const touch of touches) {
    grip.x += touch.x / count;
    grip.y += touch.y / count;
  }
  for (const touch of touches) {
    grip.span += distance(touch, grip) / count;
  }
  return grip;
}
