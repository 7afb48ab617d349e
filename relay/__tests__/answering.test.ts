import { LANGUAGES, TOPICS } from '../../src/api/contract';
import { COUNTRIES } from '../../src/domain/catalogue';
import { KEY, setUp, startUpload } from './support/harness';
import { largestRequest, QUESTION } from './support/requests';
import { completes, replies, TEST_REPLY } from './support/testProvider';

const instructionsIn = call => call.body.messages[0].content;

test('a question goes to the model, and only its text comes back', async () => {
  const { ask, provider } = await setUp();
  const { status, body } = await ask();

  expect([status, body]).toEqual([200, { text: TEST_REPLY }]);
  expect(provider.calls).toHaveLength(1);
  expect(provider.calls[0].headers.authorization).toBe(`Bearer ${KEY}`);
  expect(provider.calls[0].body).toEqual({
    model: 'test-model',
    max_tokens: 1024,
    messages: [
      { role: 'system', content: expect.any(String) },
      { role: 'user', content: 'Best time to visit Peru?' },
    ],
  });
});

test('the prompt holds the country, the topic, both lists and the rules', async () => {
  const { ask, provider } = await setUp();
  await ask();

  const instructions = instructionsIn(provider.calls[0]);
  expect(instructions).toContain('asking about Peru');
  expect(instructions).toContain('the best time to visit');
  expect(instructions).toContain('Countries visited: France.');
  expect(instructions).toContain('Wish list: Japan.');
  expect(instructions).toContain('plain text');
  expect(instructions).toContain('Answer in English');
  expect(instructions).not.toContain(QUESTION.messages[0].text);
});

test('with no country, topic or lists, it still asks which passport', async () => {
  const { ask, provider } = await setUp();
  await ask({ ...QUESTION, country: null, topic: null, visited: [], wish: [] });

  const instructions = instructionsIn(provider.calls[0]);
  expect(instructions).not.toMatch(/null|undefined|asking about|Focus on/);
  expect(instructions).toMatch(/passport.*ask which, and do not guess/);
});

test('each topic and language has a prompt of its own', async () => {
  const { ask, provider } = await setUp();
  for (const topic of TOPICS) {
    for (const language of LANGUAGES) {
      await ask({ ...QUESTION, topic, language });
    }
  }
  const prompts = provider.calls.map(instructionsIn);
  expect(new Set(prompts).size).toBe(18);
  expect(prompts[1]).toContain('Answer in Traditional Chinese');
  expect(prompts[2]).toContain('Answer in Simplified Chinese');
});

test('every name in the catalogue is accepted', async () => {
  const { ask, provider } = await setUp({ RELAY_HOURLY_LIMIT: '199' });
  for (const { names } of COUNTRIES) {
    await ask({ ...QUESTION, country: names.en });
  }
  expect(provider.calls).toHaveLength(199);
});

test('turns reach the model alternating, starting with the user', async () => {
  const { ask, provider } = await setUp();
  const messages = [
    { role: 'assistant', text: 'Go in May.' },
    { role: 'user', text: 'And Chile?' },
    { role: 'user', text: 'Or Bolivia?' },
  ];
  await ask({ ...QUESTION, messages });

  expect(provider.calls[0].body.messages.slice(1)).toEqual([
    { role: 'user', content: '(Earlier messages are left out.)' },
    { role: 'assistant', content: 'Go in May.' },
    { role: 'user', content: 'And Chile?\n\nOr Bolivia?' },
  ]);
});

test.each([
  ['four-byte characters', '𠮷'],
  ['characters that JSON writes as six bytes', '\u0001'],
])('the largest request, of %s, arrives whole', async (_, character) => {
  const { ask, provider } = await setUp();
  const request = largestRequest(character);

  expect((await ask(request)).status).toBe(200);
  const sent = provider.calls[0].body.messages.slice(-10);
  expect(sent.map(turn => turn.content)).toEqual(
    request.messages.map(message => message.text),
  );
});

test('a chunked body may split a character', async () => {
  const { relay, provider } = await setUp();
  const messages = [{ role: 'user', text: '秘魯' }];
  const bytes = Buffer.from(JSON.stringify({ ...QUESTION, messages }));
  const middle = bytes.indexOf('秘') + 1;
  const { upload, status } = startUpload(relay.url);
  upload.write(bytes.subarray(0, middle));
  upload.end(bytes.subarray(middle));

  expect(await status).toBe(200);
  expect(provider.calls[0].body.messages[1].content).toBe('秘魯');
});

test.each([
  ['is trimmed', replies('\n Go in May. \n'), 'Go in May.'],
  ['of 4,000 emoji is whole', replies('😀'.repeat(4000)), '😀'.repeat(4000)],
  [
    'that is longer is cut between flags',
    replies('🇵🇪'.repeat(2500)),
    `${'🇵🇪'.repeat(1999)}…`,
  ],
  [
    'stopped by the output cap shows that it was',
    completes({ content: 'Go in' }, 'length'),
    'Go in…',
  ],
])('a reply %s', async (_, behaviour, text) => {
  const { ask, provider } = await setUp();
  provider.next(behaviour);
  expect((await ask()).body).toEqual({ text });
});

test('the output cap goes in the field that the operator names', async () => {
  const { ask, provider } = await setUp({
    RELAY_MAX_OUTPUT_TOKENS: '300',
    RELAY_OUTPUT_CAP_FIELD: 'max_completion_tokens',
  });
  await ask();
  expect(provider.calls[0].body.max_completion_tokens).toBe(300);
  expect(provider.calls[0].body).not.toHaveProperty('max_tokens');
});

test('the reasoning effort is sent when the operator sets one', async () => {
  const { ask, provider } = await setUp({ RELAY_REASONING_EFFORT: 'none' });
  await ask();
  expect(provider.calls[0].body.reasoning_effort).toBe('none');
});

test('a provider that needs no key is sent none', async () => {
  const { expectToServe, provider } = await setUp({ RELAY_PROVIDER_KEY: '' });
  await expectToServe();
  expect(provider.calls[0].headers).not.toHaveProperty('authorization');
});

test('a stand-in key that is a common word blocks no reply', async () => {
  const { expectToServe } = await setUp({ RELAY_PROVIDER_KEY: 'dry' });
  await expectToServe();
});
