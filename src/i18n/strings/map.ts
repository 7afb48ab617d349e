import type { Phrases } from '../phrases';

export const map = {
  surpriseMe: ['Surprise me', '給我驚喜', '给我惊喜'],
} as const satisfies Phrases;
