import type { Phrases } from '../phrases';

export const stamps = {
  title: ['Stamps', '印章', '印章'],
  none: ['No stamps yet', '還沒有印章', '还没有印章'],
  noneDetail: [
    'Been here? Stamp it with the date of your trip.',
    '來過這裡嗎？蓋個章，記下旅行的日期。',
    '来过这里吗？盖个章，记下出行日期。',
  ],
  add: ['Stamp visit', '蓋章記錄', '盖章打卡'],
  edit: ['Edit stamp', '編輯印章', '编辑印章'],
  date: ['Visit date', '造訪日期', '到访日期'],
  monthPattern: [
    '{{monthName}} {{year}}',
    '{{year}}年{{month}}月',
    '{{year}}年{{month}}月',
  ],
  yearPattern: ['{{year}}', '{{year}}年', '{{year}}年'],
  shortcuts: ['Shortcuts', '快速選取', '快捷选项'],
  useLastDate: [
    'Last used: {{date}}',
    '上次使用：{{date}}',
    '上次使用：{{date}}',
  ],
  note: ['Note', '備註', '备注'],
  notePlaceholder: [
    'Optional: a place, a person, a moment',
    '選填：地點、旅伴、難忘的一刻',
    '选填：地点、同伴、难忘的瞬间',
  ],
  save: ['Save', '儲存', '保存'],
  stamped: ['Stamped!', '蓋章完成！', '盖章成功！'],
  moved: [
    'Moved from wish list to visited',
    '已從願望清單移至已造訪',
    '已从心愿单移至已去过',
  ],
  future: [
    "The date can't be later than today",
    '日期不能晚於今天',
    '日期不能晚于今天',
  ],
  tooEarly: [
    "The date can't be before 1900",
    '日期不能早於 1900 年',
    '日期不能早于 1900 年',
  ],
  notADate: [
    'Enter a full, real date',
    '請輸入完整且有效的日期',
    '请输入完整有效的日期',
  ],
  delete: ['Delete stamp', '刪除印章', '删除印章'],
  deleteTitle: ['Delete this stamp?', '要刪除這個印章嗎？', '删除这枚印章？'],
  deleteDetail: [
    "The visit on {{date}} and its note can't be brought back.",
    '{{date}}的造訪紀錄與備註將無法復原。',
    '{{date}}的到访记录和备注将无法恢复。',
  ],
  deleted: ['Stamp deleted', '已刪除印章', '印章已删除'],
  discardTitle: ['Discard your changes?', '要捨棄變更嗎？', '放弃修改？'],
  discardDetail: [
    "What you entered hasn't been saved.",
    '你輸入的內容尚未儲存。',
    '你填写的内容还没有保存。',
  ],
  discard: ['Discard', '捨棄', '放弃'],
  keepEditing: ['Keep editing', '繼續編輯', '继续编辑'],
} as const satisfies Phrases;

export const trip = {
  start: ['Stamp countries', '一次蓋多個章', '批量盖章'],
  prompt: [
    'Tap the countries of one trip',
    '點選同一趟旅程的國家/地區',
    '点选同一次旅行的国家/地区',
  ],
  selected: ['{{total}} selected', '已選取 {{total}} 個', '已选 {{total}} 个'],
  continue: ['Continue', '繼續', '继续'],
} as const satisfies Phrases;

export const journal = {
  title: ['All stamps', '所有印章', '全部印章'],
} as const satisfies Phrases;
