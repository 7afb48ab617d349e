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
  monthAlone: ['{{monthName}}', '{{month}}月', '{{month}}月'],
  precision: ['Known to the', '記得多詳細', '精确到'],
  day: ['Day', '日期', '日期'],
  month: ['Month', '月份', '月份'],
  year: ['Year', '年份', '年份'],
  monthField: ['Month of visit', '造訪月份', '到访月份'],
  yearField: ['Year of visit', '造訪年份', '到访年份'],
  notAYear: [
    'Enter the year in four digits',
    '請輸入四位數的西元年',
    '请输入四位数年份',
  ],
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
  earned: [
    '{{visited}} of {{total}} countries · {{percent}}',
    '已造訪 {{visited}} / {{total}} 個國家/地區 · {{percent}}',
    '已去过 {{visited}} / {{total}} 个国家/地区 · {{percent}}',
  ],
  cannotClose: [
    'This closes as soon as the save is done',
    '儲存完成後就會自動關閉',
    '保存完成后会自动关闭',
  ],
  move: ['Move to another country', '移至其他國家/地區', '移到其他国家/地区'],
  willMove: [
    'Saving moves this stamp from {{from}} to {{to}}.',
    '儲存後，這個印章會從{{from}}移至{{to}}。',
    '保存后，这枚印章将从{{from}}移到{{to}}。',
  ],
  movedTo: ['Stamp moved to {{to}}', '印章已移至{{to}}', '印章已移到{{to}}'],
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
    "This visit ({{date}}) and its note can't be brought back.",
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
  select: ['Select', '選取', '选择'],
  selectLabel: [
    'Select countries to stamp',
    '選取要蓋章的國家/地區',
    '选择要盖章的国家/地区',
  ],
  title: [
    'Stamp {{total}} countries',
    '為 {{total}} 個國家/地區蓋章',
    '为 {{total}} 个国家/地区盖章',
  ],
  saveAndNext: [
    'Save and add another trip',
    '儲存並記錄下一趟',
    '保存并添加下一次旅行',
  ],
} as const satisfies Phrases;

export const journal = {
  title: ['All stamps', '所有印章', '全部印章'],
  noneInYear: [
    'No stamps in {{year}}',
    '{{year}} 年沒有印章',
    '{{year}} 年没有印章',
  ],
  openYear: [
    "Opens this year's stamps",
    '開啟這一年的印章',
    '查看这一年的印章',
  ],
} as const satisfies Phrases;
