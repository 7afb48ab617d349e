import type { Phrases } from '../phrases';

export const stats = {
  ofTheWorld: ['of the world', '全球進度', '全球进度'],
  empty: [
    'Stamp your first country',
    '蓋下你的第一個印章',
    '盖下你的第一枚印章',
  ],
} as const satisfies Phrases;
