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
  corruptSave: ['Save the damaged file', '儲存損毀的檔案', '保存损坏的文件'],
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
  newerSave: ['Save a copy of the file', '儲存檔案副本', '保存文件副本'],
  fileSaved: ['File saved', '已儲存檔案', '文件已保存'],
  afresh: ['Start afresh', '重新開始', '重新开始'],
  afreshTitle: ['Start afresh?', '要重新開始嗎？', '重新开始？'],
  afreshConfirm: [
    'Delete and start afresh',
    '刪除並重新開始',
    '删除并重新开始',
  ],
  restoreConfirm: ['Delete and restore', '刪除並還原', '删除并恢复'],
  deletesFile: [
    "The file that can't be opened will be deleted for good. Save it first if you may want it recovered.",
    '無法開啟的檔案將永久刪除。如果日後想救回資料，請先儲存該檔案。',
    '无法打开的文件将被永久删除。如果以后想找回数据，请先保存该文件。',
  ],
  crash: ['Something went wrong', '發生錯誤', '出错了'],
  crashDetail: [
    "This screen couldn't be shown. Your travel data is still stored.",
    '無法顯示這個畫面。你的旅行資料仍完整保存。',
    '无法显示此页面。你的旅行数据仍然保存着。',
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

export const backup = {
  save: ['Save a backup', '儲存備份', '保存备份'],
  saved: ['Backup saved', '已儲存備份', '备份已保存'],
  leftOut_one: [
    "{{count}} stored entry couldn't be read, and is not in it.",
    '有 {{count}} 筆資料無法讀取，未包含在備份中。',
    '有 {{count}} 条数据无法读取，未包含在备份中。',
  ],
  leftOut_other: [
    "{{count}} stored entries couldn't be read, and are not in it.",
    '有 {{count}} 筆資料無法讀取，未包含在備份中。',
    '有 {{count}} 条数据无法读取，未包含在备份中。',
  ],
  restore: ['Restore a backup', '還原備份', '恢复备份'],
  restoreOffer: [
    'Have a backup? Restore it',
    '有備份嗎？立即還原',
    '已有备份？立即恢复',
  ],
  restoreTitle: ['Restore this backup?', '要還原這份備份嗎？', '恢复此备份？'],
  restoreConfirm: ['Restore', '還原', '恢复'],
  restored: ['Backup restored', '已還原備份', '备份已恢复'],
  held: ['It holds {{list}}.', '備份內含 {{list}}。', '备份包含 {{list}}。'],
  added: ['Restoring adds {{list}}.', '將新增 {{list}}。', '将添加 {{list}}。'],
  updated: ['It updates {{list}}.', '將更新 {{list}}。', '将更新 {{list}}。'],
  keepsYours: [
    'Nothing is deleted.',
    '不會刪除任何資料。',
    '不会删除任何数据。',
  ],
  nothingNew: ['Nothing to add', '沒有可新增的內容', '没有可添加的内容'],
  allHere: [
    'You already have all of it.',
    '這些內容都已在這部裝置上。',
    '这些内容本设备上都已有。',
  ],
  stamps_one: ['{{count}} stamp', '{{count}} 個印章', '{{count}} 枚印章'],
  stamps_other: ['{{count}} stamps', '{{count}} 個印章', '{{count}} 枚印章'],
  wishes_one: ['{{count}} wish', '{{count}} 個願望', '{{count}} 个心愿'],
  wishes_other: ['{{count}} wishes', '{{count}} 個願望', '{{count}} 个心愿'],
  chats_one: ['{{count}} chat', '{{count}} 段對話', '{{count}} 个对话'],
  chats_other: ['{{count}} chats', '{{count}} 段對話', '{{count}} 个对话'],
  settings_one: ['{{count}} setting', '{{count}} 項設定', '{{count}} 项设置'],
  settings_other: [
    '{{count}} settings',
    '{{count}} 項設定',
    '{{count}} 项设置',
  ],

  refused: [
    "This file can't be restored",
    '無法還原這個檔案',
    '无法恢复此文件',
  ],
  unchanged: [
    'Nothing has been changed.',
    '資料沒有任何更動。',
    '数据未作任何改动。',
  ],
  unreadable: [
    "It couldn't be opened. Save it to this device, and choose it again.",
    '無法開啟檔案。請先存到這部裝置，再重新選擇。',
    '无法打开文件。请先保存到本设备，再重新选择。',
  ],
  tooLarge: [
    'It is larger than {{limit}} MB.',
    '檔案超過 {{limit}} MB。',
    '文件大于 {{limit}} MB。',
  ],
  empty: ['It is empty.', '檔案是空的。', '文件为空。'],
  notUtf8: [
    'Its text is not in UTF-8. Save it as UTF-8, or choose the original.',
    '檔案不是 UTF-8 編碼。請另存為 UTF-8，或選擇原始檔案。',
    '文件不是 UTF-8 编码。请另存为 UTF-8，或选择原文件。',
  ],
  cutOff: [
    'It is cut off, or its JSON is damaged. Try another copy.',
    '檔案不完整，或 JSON 格式已損毀。請改用其他副本。',
    '文件不完整，或 JSON 格式已损坏。请换一份副本。',
  ],
  foreign: [
    'It is not a backup from this app.',
    '這不是本 App 的備份檔。',
    '这不是本应用的备份文件。',
  ],
  newer: [
    'It is from a newer version. Update the app first.',
    '備份來自較新的版本，請先更新 App。',
    '备份来自更新的版本，请先更新应用。',
  ],
  missingValue: [
    '{{place}} is missing.',
    '缺少 {{place}}。',
    '缺少 {{place}}。',
  ],
  badValue: [
    '{{place}} has a value that is not allowed: {{value}}',
    '{{place}} 的值無效：{{value}}',
    '{{place}} 的值无效：{{value}}',
  ],
  repeated: [
    '{{place}} repeats an earlier entry: {{value}}',
    '{{place}} 與前面的項目重複：{{value}}',
    '{{place}} 与前面的条目重复：{{value}}',
  ],
} as const satisfies Phrases;
