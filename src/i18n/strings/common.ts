import type { Phrases } from '../phrases';

export const common = {
  appName: ['Country Visit Tracker', '旅行足跡', '旅行足迹'],
  back: ['Back', '返回', '返回'],
  close: ['Close', '關閉', '关闭'],
  ok: ['OK', '確定', '确定'],
  cancel: ['Cancel', '取消', '取消'],
  delete: ['Delete', '刪除', '删除'],
  retry: ['Retry', '重試', '重试'],
  all: ['All', '全部', '全部'],
  continent: ['Continent', '洲別', '大洲'],
  saveFailed: [
    "Couldn't save — try again",
    '無法儲存，請再試一次',
    '保存失败，请重试',
  ],
  loadFailed: ["Couldn't load this", '無法載入', '加载失败'],
  addWish: ['Add to wish list', '加入願望清單', '加入心愿单'],
  removeWish: ['Remove from wish list', '從願望清單移除', '从心愿单移除'],
  browseCountries: ['Browse countries', '瀏覽國家/地區', '浏览国家/地区'],
  tooLong: [
    'Too long: the limit is {{limit}} characters',
    '太長了，上限為 {{limit}} 個字元',
    '内容过长，最多 {{limit}} 个字符',
  ],
  notFound: ['Not found', '找不到頁面', '页面不存在'],
  notFoundDetail: [
    'There is no country or page at this address.',
    '這個網址沒有對應的國家/地區或頁面。',
    '该地址没有对应的国家/地区或页面。',
  ],
  goToMap: ['Go to the map', '前往地圖', '前往地图'],
  listSeparator: [', ', '、', '、'],
  date: [
    '{{day}} {{monthName}} {{year}}',
    '{{year}}年{{month}}月{{day}}日',
    '{{year}}年{{month}}月{{day}}日',
  ],
} as const satisfies Phrases;

export const tab = {
  Map: ['Map', '地圖', '地图'],
  Countries: ['Countries', '國家/地區', '国家/地区'],
  Assistant: ['Assistant', '助理', '助手'],
  Stats: ['Stats', '統計', '统计'],
  Profile: ['Profile', '個人', '我的'],
} as const satisfies Phrases;

export const continent = {
  AF: ['Africa', '非洲', '非洲'],
  AS: ['Asia', '亞洲', '亚洲'],
  EU: ['Europe', '歐洲', '欧洲'],
  NA: ['North America', '北美洲', '北美洲'],
  SA: ['South America', '南美洲', '南美洲'],
  OC: ['Oceania', '大洋洲', '大洋洲'],
} as const satisfies Phrases;

export const status = {
  visited: ['Visited', '已造訪', '已去过'],
  wish: ['Wish', '想去', '想去'],
  unexplored: ['Unexplored', '未探索', '未探索'],
} as const satisfies Phrases;
