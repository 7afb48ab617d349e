import { setUp } from './support/harness';
import { completes, replies } from './support/testProvider';

const ANSWER = 'Go in May.';
const THOUGHT = 'Okay, the user asks about **Peru**.\n\nDry season, so…';

async function shown(behaviour) {
  const { ask, provider } = await setUp();
  provider.next(behaviour);
  return (await ask()).body.text;
}

test.each([
  [
    'llama.cpp, thinking in its own field',
    { content: ANSWER, reasoning_content: THOUGHT },
  ],
  [
    'llama.cpp, thinking left in the content',
    { content: `<think>\n${THOUGHT}\n</think>\n\n${ANSWER}` },
  ],
  [
    'a template that opens the thinking itself',
    { content: `${THOUGHT}\n</think>\n\n${ANSWER}` },
  ],
  ['thinking turned off', { content: `<think>\n\n</think>\n\n${ANSWER}` }],
  [
    'thinking before and, unclosed, after',
    { content: `<think>${THOUGHT}</think>${ANSWER}<think>${THOUGHT}` },
  ],
  ['bracketed thinking', { content: `[THINK]${THOUGHT}[/THINK]${ANSWER}` }],
  ['a thought tag', { content: `<thought>${THOUGHT}</thought>${ANSWER}` }],
  ['Ollama', { content: ANSWER, reasoning: THOUGHT, refusal: undefined }],
  ['OpenAI', { content: ANSWER, refusal: null, annotations: [] }],
  [
    'Mistral, as a list of parts',
    {
      tool_calls: null,
      content: [
        { type: 'thinking', thinking: [{ type: 'text', text: THOUGHT }] },
        { type: 'text', text: 'Go in ' },
        { type: 'reference', reference_ids: [1] },
        { type: 'text', text: 'May.' },
      ],
    },
  ],
  [
    'a part of another type that has text',
    {
      content: [
        { type: 'reasoning', text: THOUGHT },
        { type: 'text', text: ANSWER },
      ],
    },
  ],
])('only the answer is shown from %s', async (_, message) => {
  expect(await shown(completes(message))).toBe(ANSWER);
});

test.each([
  [
    'headings, emphasis and rules',
    '### Best time\n**May** is *dry*, and `cold`.\n\n---\n> Book early',
    'Best time\n\nMay is dry, and cold.\n\nBook early',
  ],
  [
    'nested lists',
    'Plan:\n1. **Lima**\n   - Eat\n   - Walk\n     far\n\n2. Cusco\n\n* Fly home',
    'Plan:\n\n1. Lima\n  • Eat\n  • Walk\n    far\n2. Cusco\n\n• Fly home',
  ],
  ['a list that goes on', '9) Puno\n10) Lima', '9) Puno\n10) Lima'],
  [
    'a list indented too little or too much',
    '1. Lima\n  - Eat\n2. Cusco\n\n        **Rest**',
    '1. Lima\n\n• Eat\n\n2. Cusco\n  Rest',
  ],
  [
    'a table',
    '| Item | Cost |\n|---|--:|\n| **Bed** | $30<br>or $40 |\n\nEnjoy',
    'Item · Cost\nBed · $30\nor $40\n\nEnjoy',
  ],
  [
    'links',
    '[Visas](https://a.test/v), <https://b.test>, [https://c.test](https://c.test)',
    'Visas (https://a.test/v), https://b.test, https://c.test',
  ],
  ['a fence', '```text\nDay 1: Lima\n```', 'Day 1: Lima'],
  [
    'Chinese bold beside punctuation',
    '- **簽證：**免簽，持**「護照」**入境',
    '• 簽證：免簽，持「護照」入境',
  ],
  [
    'other Chinese emphasis beside punctuation',
    '***重要：***带现金，__注意：__带护照',
    '重要：带现金，注意：带护照',
  ],
  [
    'headings that lack their space',
    '##签证\n免签\n###1. Lima',
    '签证\n\n免签\n\n1. Lima',
  ],
  [
    'a fence of Markdown',
    'Plan:\n```markdown\n## Day 1\n- **Kyoto**\n```',
    'Plan:\n\nDay 1\n\n• Kyoto',
  ],
  ['bold that never closes', 'Go in **May', 'Go in May'],
  ['entities and escapes', 'B&amp;B for \\$20', 'B&B for $20'],
  ['a product', '2*50*3 soles', '2×50×3 soles'],
])('Markdown with %s becomes plain text', async (_, markdown, text) => {
  expect(await shown(replies(markdown))).toBe(text);
});

test.each([
  'Day 1: Lima\nDay 2: Cusco\n\nA 4* or 5* hotel costs $50 * 3, ~$150.',
  '-5 °C to 10~15 °C, for <18s & over-65s. #1 tip: write <your name>.',
  'See https://a.test/entry_rules_2027?a=1&b=2',
  '[Note]: cash',
  'A 3*** hotel, or a 3*** inn. Name: ______ Room: __',
  '#1 is Fuji.\n#travel',
  '1.5 million visit.\n\n2027. A good year.',
])('plain text stays as it is: %j', async text => {
  expect(await shown(replies(text))).toBe(text);
});
