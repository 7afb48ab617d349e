import type { Phrases } from '../phrases';

export const assistant = {
  newChat: ['New chat', '新對話', '新建对话'],
  history: ['History', '對話紀錄', '历史对话'],
  noHistory: ['No chats yet', '還沒有對話', '还没有对话'],
  noHistoryDetail: [
    'What you ask the assistant is kept here.',
    '你問過助理的問題會保留在這裡。',
    '你问过助手的问题会保存在这里。',
  ],
  deleteChat: [
    'Delete chat: {{title}}',
    '刪除對話：{{title}}',
    '删除对话：{{title}}',
  ],
  deleteTitle: ['Delete this chat?', '要刪除這段對話嗎？', '删除这段对话？'],
  chooseCountry: ['Choose a country', '選擇國家/地區', '选择国家/地区'],
  clearCountry: ['Clear country', '清除國家/地區', '清除国家/地区'],
  topic: ['Topic', '主題', '话题'],
  emptyTitle: ['Ask about your next trip', '問問下一趟旅行', '聊聊下一次旅行'],
  whatIsSent: [
    'Your messages and your visited and wish lists are sent to the assistant. Your notes never are.',
    '你的訊息、已造訪清單和願望清單會傳送給助理，備註絕不會傳送。',
    '你的消息、去过的地方和心愿单会发送给助手，备注绝不会发送。',
  ],
  message: ['Message', '訊息', '消息'],
  placeholder: ['Ask a travel question', '輸入旅遊問題', '输入旅行问题'],
  send: ['Send', '傳送', '发送'],
  typing: ['The assistant is typing', '助理正在輸入', '助手正在输入'],
  visaNote: [
    'Check visa rules with official sources',
    '簽證規定請以官方資訊為準',
    '签证政策请以官方信息为准',
  ],
  failed: [
    "The assistant couldn't answer — try again",
    '助理無法回答，請再試一次',
    '助手暂时无法回答，请重试',
  ],
  offline: [
    'Assistant needs an internet connection',
    '助理需要網路連線',
    '助手需要联网才能使用',
  ],
  notSetUp: [
    'The assistant is not set up in this build',
    '這個版本尚未設定助理',
    '此版本尚未配置助手',
  ],
  limited: [
    'Limit of {{limit}} messages an hour reached. Try again in {{time}}',
    '已達每小時 {{limit}} 則訊息的上限，請於 {{time}} 後再試',
    '已达每小时 {{limit}} 条消息的上限，请在 {{time}} 后重试',
  ],
  relayLimited: [
    'The assistant has reached its limit. Try again in {{time}}',
    '助理已達使用上限，請於 {{time}} 後再試',
    '助手已达到使用上限，请在 {{time}} 后重试',
  ],
} as const satisfies Phrases;

export const topic = {
  bestTime: ['Best time', '最佳時節', '最佳时间'],
  visa: ['Visa', '簽證', '签证'],
  customs: ['Customs', '風俗', '风俗'],
  budget: ['Budget', '預算', '预算'],
  attractions: ['Attractions', '景點', '景点'],
  itinerary: ['Itinerary', '行程', '行程'],
} as const satisfies Phrases;

export const question = {
  bestTime: [
    'Best time to visit {{country}}?',
    '什麼時候最適合去{{country}}？',
    '什么时候去{{country}}最合适？',
  ],
  visa: [
    'Do I need a visa for {{country}}?',
    '去{{country}}需要簽證嗎？',
    '去{{country}}需要签证吗？',
  ],
  customs: [
    'What local customs should I know for {{country}}?',
    '{{country}}有哪些風俗要留意？',
    '{{country}}有哪些风俗需要注意？',
  ],
  budget: [
    'How much should I budget for {{country}}?',
    '去{{country}}旅遊要抓多少預算？',
    '去{{country}}旅行需要多少预算？',
  ],
  attractions: [
    'What are the top sights of {{country}}?',
    '{{country}}有哪些必訪景點？',
    '{{country}}有哪些必去景点？',
  ],
  itinerary: [
    'Plan a one-week trip to {{country}}',
    '幫我規劃{{country}}一週的行程',
    '帮我规划{{country}}一周的行程',
  ],
} as const satisfies Phrases;
