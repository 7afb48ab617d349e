import type { Phrases } from '../phrases';

export const picker = {
  title: ['Where to next?', '下一站去哪裡？', '下一站去哪儿？'],
  any: ['Any', '不限', '不限'],
  excludeVisited: ['Exclude visited', '排除已造訪', '排除已去过'],
  picking: ['Picking a country', '正在挑選', '正在挑选'],
  pickAgain: ['Pick again', '再抽一次', '换一个'],
  details: ['Details', '詳細資訊', '查看详情'],
  allStamped: [
    'Every country here is stamped — change the filter',
    '這裡的國家/地區都蓋過章了，請調整篩選條件',
    '这里的国家/地区都已盖章，请更改筛选条件',
  ],
} as const satisfies Phrases;
