import { closedAfterTest, eventually, KEY, setUp } from './support/harness';
import { QUESTION } from './support/requests';
import {
  completes,
  holds,
  replies,
  sends,
  stallsMidBody,
  startTestProvider,
} from './support/testProvider';

const PRIVATE = `Account 42 cannot use ${KEY}`;
const failure = { error: { message: PRIVATE, code: PRIVATE } };
const FIXED_ERROR = { error: 'The model could not answer.' };

test.each([
  ['a 400', sends(400, failure), 'HTTP 400'],
  ['a 401', sends(401, failure), 'HTTP 401'],
  ['a 429', sends(429, failure), 'HTTP 429'],
  ['a 500', sends(500, failure), 'HTTP 500'],
  ['a 502 page', sends(502, `<p>${PRIVATE}`, 'text/html'), 'HTTP 502'],
  ['a 200 page', sends(200, `<p>${PRIVATE}`, 'text/html'), 'not a completion'],
  ['a 200 with an error', sends(200, failure), 'not a completion'],
  ['a 204', sends(204, ''), 'not a completion'],
  ['broken JSON', sends(200, PRIVATE), 'not a completion'],
  ['no choices', sends(200, { choices: [] }), 'not a completion'],
  ['no content', completes({ content: null }), 'empty'],
  ['blank content', replies(' \n'), 'empty'],
  [
    'an output cap spent on reasoning',
    completes({ content: '' }, 'length'),
    'empty at the output cap',
  ],
  ['only thinking', replies('<think>May, I think.</think>\n'), 'empty'],
  ['unclosed thinking', replies('<think>May, or'), 'empty'],
  ['thinking that the template opened', replies('May.</think>'), 'empty'],
  [
    'thinking up to the output cap',
    completes({ content: '<think>\nOkay, the user' }, 'length'),
    'empty at the output cap',
  ],
  [
    'thinking in its own field alone',
    completes({ content: '', reasoning_content: 'Okay' }, 'length'),
    'empty at the output cap',
  ],
  [
    'a thinking part alone',
    completes({ content: [{ type: 'thinking', thinking: [] }] }),
    'empty',
  ],
  ['only markup', replies('---\n###'), 'empty'],
  ['a refusal', completes({ content: 'No.', refusal: PRIVATE }), 'refusal'],
  [
    'a filtered reply',
    completes({ content: 'It' }, 'content_filter'),
    'refusal',
  ],
  [
    'a reply that ends in an error',
    completes({ content: 'It' }, 'error'),
    'failed while writing',
  ],
  ['a reply that quotes the key', replies(PRIVATE), 'reply holds the key'],
  [
    'the key in bold',
    replies(PRIVATE.replace('test', '**test**')),
    'reply holds the key',
  ],
  ['an answer over 1 MiB', replies('a'.repeat(2 ** 20)), 'ANSWER_TOO_LARGE'],
  [
    'a chunked answer that passes 1 MiB and goes on',
    response => response.write('a'.repeat(2 ** 20 + 1)),
    'ANSWER_TOO_LARGE',
  ],
  ['a dropped connection', response => response.destroy(), expect.any(String)],
  [
    'a connection dropped mid-body',
    response => response.write('{', () => response.destroy()),
    expect.any(String),
  ],
])('%s becomes the fixed error', async (_, behaviour, detail) => {
  const { ask, provider, logs, expectToServe } = await setUp({
    RELAY_MAX_CONCURRENT: '1',
  });
  provider.next(behaviour);
  const { status, body } = await ask();

  expect([status, body]).toEqual([502, FIXED_ERROR]);
  expect(provider.calls).toHaveLength(1);
  expect(logs.at(-1)).toMatchObject({ event: 'provider-failed', detail });
  expect(JSON.stringify(logs)).not.toMatch(/Account|sk-test/);
  await expectToServe();
});

test('a redirect is not followed', async () => {
  const elsewhere = await closedAfterTest(startTestProvider());
  const { ask, provider, expectToServe } = await setUp();
  const Location = `${elsewhere.url}/chat/completions`;
  provider.next(response => response.writeHead(307, { Location }).end());

  expect((await ask()).body).toEqual(FIXED_ERROR);
  expect(elsewhere.calls).toEqual([]);
  await expectToServe();
});

describe.each([
  ['before its headers', holds],
  ['mid-body', stallsMidBody],
])('a provider that stalls %s', (_, behaviour) => {
  test('is given up at the deadline', async () => {
    const { ask, provider, expectToServe } = await setUp({
      RELAY_TIMEOUT_MS: '1000',
      RELAY_MAX_CONCURRENT: '1',
    });
    const call = provider.next(behaviour);

    expect(await ask()).toMatchObject({
      status: 504,
      body: { error: 'The model took too long to answer.' },
    });
    await (
      await call
    ).closed;
    await expectToServe();
  });

  test('is cancelled when the app hangs up', async () => {
    const { ask, provider, logs, expectToServe } = await setUp({
      RELAY_MAX_CONCURRENT: '1',
    });
    const app = new AbortController();
    const asking = ask(QUESTION, { signal: app.signal });
    const call = await provider.next(behaviour);
    app.abort();

    await expect(asking).rejects.toMatchObject({ name: 'AbortError' });
    await eventually(() => expect(call.response.destroyed).toBe(true));
    expect(logs.at(-1).event).toBe('hung-up');
    await expectToServe();
  });
});
