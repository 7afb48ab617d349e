import type { Phrases } from '../phrases';

export const profile = {
  empty: [
    'Your journey starts with the first stamp',
    '你的旅程從第一個印章開始',
    '你的旅程从第一枚印章开始',
  ],
  recent: ['Recent stamps', '最近的印章', '最近的印章'],
  timeline: ['Timeline', '時間軸', '时间线'],
  newCountries_one: [
    '{{count}} new country',
    '新增 {{count}} 個國家/地區',
    '新增 {{count}} 个国家/地区',
  ],
  newCountries_other: [
    '{{count}} new countries',
    '新增 {{count}} 個國家/地區',
    '新增 {{count}} 个国家/地区',
  ],
  settings: ['Settings', '設定', '设置'],
  theme: ['Theme', '主題', '主题'],
  language: ['Language', '語言', '语言'],
  system: ['System', '跟隨系統', '跟随系统'],
  light: ['Light', '淺色', '浅色'],
  dark: ['Dark', '深色', '深色'],
  onDevice: [
    'Your travel data lives only on this device.',
    '你的旅行資料只儲存在這部裝置上。',
    '你的旅行数据仅保存在本设备上。',
  ],
  erase: ['Erase all data', '清除所有資料', '清除所有数据'],
  eraseTitle: ['Erase all data?', '要清除所有資料嗎？', '清除所有数据？'],
  eraseDetail: [
    'Every stamp, wish and chat will be deleted, and settings reset.',
    '所有印章、願望清單和對話都會刪除，設定也會重設。',
    '所有印章、心愿单和对话都将被删除，设置也会重置。',
  ],
  eraseContinue: ['Continue', '繼續', '继续'],
  eraseAgainTitle: ['Are you sure?', '確定要清除嗎？', '确定要清除吗？'],
  eraseAgainDetail: [
    'Only a backup that you have saved can bring it back.',
    '清除後，只能用你自行儲存的備份還原。',
    '清除后，只能通过你自己保存的备份恢复。',
  ],
  eraseConfirm: ['Erase everything', '全部清除', '全部清除'],
  erased: ['All data erased', '已清除所有資料', '所有数据已清除'],
} as const satisfies Phrases;

export const credits = {
  title: ['Credits', '資料來源與授權', '来源与许可'],
  shapes: ['Map shapes', '地圖輪廓', '地图轮廓'],
  names: ['Country names', '國家/地區名稱', '国家/地区名称'],
  font: ['Font', '字型', '字体'],
  icons: ['Icons', '圖示', '图标'],
  borders: [
    'Borders and names follow these sources and take no side in any dispute.',
    '邊界與名稱沿用上述資料來源，不代表對任何爭議的立場。',
    '边界与名称沿用上述数据来源，不代表对任何争议的立场。',
  ],
} as const satisfies Phrases;
