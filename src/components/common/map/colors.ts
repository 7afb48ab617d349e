import type { Land } from '../../../domain/map/lands';
import type { ColorName } from '../../../theme/palette';

export const FILL = {
  other: 'mapOtherLand',
  unexplored: 'mapUnexplored',
  wish: 'accent',
  visited: 'primary',
  selected: 'mapSelected',
} as const satisfies Record<string, ColorName>;

/** A country's status, `selected` while it is picked for a trip, or `other` for land that is not one of the 199. */
export type Tone = keyof typeof FILL;

/** Holds each country that is not plainly unexplored. */
export type Marks = ReadonlyMap<string, Tone>;

export const toneOf = (land: Land, marks: Marks): Tone =>
  land.isCountry ? (marks.get(land.code) ?? 'unexplored') : 'other';
