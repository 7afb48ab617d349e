import type { Phrases } from '../phrases';

export const countries = {
  search: ['Search countries', '搜尋國家/地區', '搜索国家/地区'],
  clearSearch: ['Clear search', '清除搜尋', '清空搜索'],
  status: ['Status', '狀態', '状态'],
  noMatch: ['No countries match', '沒有符合的國家/地區', '没有匹配的国家/地区'],
  clearFilters: ['Clear filters', '清除篩選條件', '清除筛选'],
  askAssistant: ['Ask assistant', '詢問助理', '咨询助手'],
  showOnMap: ['Show on map', '在地圖上顯示', '在地图上查看'],
} as const satisfies Phrases;
