import type { Phrases } from '../phrases';

export const map = {
  surpriseMe: ['Surprise me', '給我驚喜', '给我惊喜'],
  world: ['World', '世界', '世界'],
  regions: ['Go to a region', '前往區域', '前往区域'],
  outOf: [
    ' / {{total}} countries',
    ' / {{total}} 個國家/地區',
    ' / {{total}} 个国家/地区',
  ],
  progress: ['Countries visited', '已造訪的國家/地區', '去过的国家/地区'],
  legend: ['Legend', '圖例', '图例'],
  other: ['Other land', '其他陸地', '其他陆地'],
  hint: [
    'Tap a country to stamp it',
    '點一下國家/地區即可蓋章',
    '点按国家/地区即可盖章',
  ],
  zoomIn: ['Zoom in', '放大', '放大'],
  zoomOut: ['Zoom out', '縮小', '缩小'],
  north: ['Move north', '向北移動', '向北移动'],
  south: ['Move south', '向南移動', '向南移动'],
  east: ['Move east', '向東移動', '向东移动'],
  west: ['Move west', '向西移動', '向西移动'],
  list: ['Show as a list', '以清單顯示', '以列表显示'],
  summary: [
    'World map: {{visited}} of {{total}} countries visited, {{wish}} on the wish list',
    '世界地圖：{{total}} 個國家/地區中已造訪 {{visited}} 個，願望清單有 {{wish}} 個',
    '世界地图：{{total}} 个国家/地区中去过 {{visited}} 个，心愿单里有 {{wish}} 个',
  ],
  visitedSummary: [
    'Map of visited countries: {{visited}} of {{total}}',
    '已造訪國家/地區的地圖：{{total}} 個中的 {{visited}} 個',
    '去过的国家/地区地图：{{total}} 个中的 {{visited}} 个',
  ],
  otherLand: [
    '{{name}} is not one of the {{total}} countries',
    '{{name}}不在這 {{total}} 個國家/地區之列',
    '{{name}}不在这 {{total}} 个国家/地区之中',
  ],
} as const satisfies Phrases;
