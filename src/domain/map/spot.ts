/** Where a name lies from its spot, in halves of its own size: on it, below, above, right and left. */
export const SIDES = [
  { x: 0, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];

/** Height over width, of a long name on one line and of a short or two-line one. */
export const LONG = 0.22;
export const SQUAT = 0.55;

/**
 * A place for a land's name, with the widest that a name may be there without seeming to name a
 * neighbour, and the widest that stays on the land itself.
 */
export type Spot = readonly [
  x: number,
  y: number,
  side: number,
  longRoom: number,
  squatRoom: number,
  longInside: number,
  squatInside: number,
];
