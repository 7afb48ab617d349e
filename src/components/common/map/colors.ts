import type { Land } from '../../../domain/map/lands';
import { statusOf, type Statuses } from '../../../domain/status';
import type { ColorName } from '../../../theme/palette';

export const FILL = {
  visited: 'primary',
  wish: 'accent',
  unexplored: 'mapUnexplored',
  other: 'mapOtherLand',
} as const satisfies Record<string, ColorName>;

/** A country's status, or `other` for land that is not one of the 199. */
export type Tone = keyof typeof FILL;

export const toneOf = (land: Land, statuses: Statuses): Tone =>
  land.isCountry ? statusOf(statuses, land.code) : 'other';
