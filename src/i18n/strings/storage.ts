import type { Phrases } from '../phrases';

export const storage = {
  opening: ['Opening your journal…', '正在開啟旅行紀錄…', '正在打开旅行记录…'],
  stillSaving: ['Still saving…', '仍在儲存中…', '仍在保存…'],
  savedNotShown: [
    "Saved, but the screen couldn't be updated",
    '已儲存，但無法更新畫面',
    '已保存，但页面未能刷新',
  ],
  corrupt: ['Your travel data is damaged', '旅行資料已損毀', '旅行数据已损坏'],
  corruptDetail: [
    "The file can't be read. It has been left exactly as it is.",
    '無法讀取檔案。檔案維持原狀，沒有任何更動。',
    '无法读取文件。文件已原样保留，未作任何改动。',
  ],
  newer: [
    'Your travel data is from a newer version',
    '旅行資料來自較新的版本',
    '旅行数据来自更新的版本',
  ],
  newerDetail: [
    'Update the app to open it. Nothing has been changed.',
    '請更新 App 後再開啟。資料沒有任何更動。',
    '请更新应用后再打开。数据未作任何改动。',
  ],
  busy: ['Open in another tab', '已在其他分頁開啟', '已在其他标签页打开'],
  busyDetail: [
    'Close the other tab, then retry. Only one tab at a time can keep your stamps safe.',
    '請關閉另一個分頁後重試。為了保護你的印章，一次只能使用一個分頁。',
    '请关闭另一个标签页后重试。为保护你的印章，同一时间只能使用一个标签页。',
  ],
  download: ["The app couldn't be downloaded", '無法下載 App', '应用下载失败'],
  downloadDetail: [
    'Check your connection, then retry. Your travel data is safe.',
    '請檢查網路連線後重試。你的旅行資料不受影響。',
    '请检查网络后重试。你的旅行数据不受影响。',
  ],
  unavailable: [
    "Your travel data couldn't be opened",
    '無法開啟旅行資料',
    '无法打开旅行数据',
  ],
  unavailableDetail: [
    "This device's storage is full or not available. Nothing has been changed.",
    '裝置的儲存空間已滿或無法使用。資料沒有任何更動。',
    '设备存储空间已满或不可用。数据未作任何改动。',
  ],
} as const satisfies Phrases;
