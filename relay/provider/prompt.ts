import type { AssistantRequest } from '../../src/api/contract';
import { getCountry } from '../../src/domain/catalogue';

export interface Turn {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

const RULES = [
  'You are the travel assistant in an app where people record the countries they have visited.',
  'Give practical travel advice. If asked for anything else, say briefly that you only help with travel.',
  'Write plain text with no Markdown, HTML or tables, in at most 300 words.',
  'Visa and entry rules depend on the passport. Unless the traveller has said which passport they hold, ask which, and do not guess it from their language or their travels.',
  'Say so when you are unsure, or when prices and rules may have changed.',
];

const LANGUAGE_NAMES: Record<AssistantRequest['language'], string> = {
  en: 'English',
  'zh-Hant': 'Traditional Chinese (繁體中文)',
  'zh-Hans': 'Simplified Chinese (简体中文)',
};

const TOPIC_BRIEFS: Record<NonNullable<AssistantRequest['topic']>, string> = {
  bestTime: 'the best time to visit: seasons, weather, crowds and festivals',
  visa: 'visa and entry requirements',
  customs: 'local customs and etiquette',
  budget: 'budget tips and typical daily costs',
  attractions: 'the attractions most worth seeing',
  itinerary: 'a day-by-day itinerary',
};

// Names, because models misread codes such as NA, GE and CH.
const namesOf = (codes: string[]) =>
  codes.map(code => getCountry(code).names.en).join('; ') || 'none';

/** Built from checked values only: no text of the client's becomes an instruction. */
function instructionsFor(request: AssistantRequest) {
  const { country, topic, language, visited, wish } = request;
  return [
    ...RULES,
    country && `The traveller is asking about ${country}.`,
    topic && `Focus on ${TOPIC_BRIEFS[topic]}.`,
    `Countries visited: ${namesOf(visited)}.`,
    `Wish list: ${namesOf(wish)}.`,
    'Draw on these two lists where they help, without reciting them.',
    `Answer in ${LANGUAGE_NAMES[language]}.`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Many chat templates reject turns that do not alternate, starting with the user's. */
function alternatingTurns(messages: AssistantRequest['messages']) {
  const turns: Turn[] = [];
  if (messages[0].role === 'assistant') {
    turns.push({ role: 'user', content: '(Earlier messages are left out.)' });
  }
  for (const { role, text } of messages) {
    const last = turns.at(-1);
    if (last?.role === role) {
      last.content += `\n\n${text}`;
    } else {
      turns.push({ role, content: text });
    }
  }
  return turns;
}

export function promptFor(request: AssistantRequest): Turn[] {
  return [
    { role: 'system', content: instructionsFor(request) },
    ...alternatingTurns(request.messages),
  ];
}
