import { setUp, startUpload, UPLOADS } from './support/harness';
import { QUESTION } from './support/requests';

const [asked] = QUESTION.messages;
const having = fields => ({ ...QUESTION, ...fields });
const saying = fields => having({ messages: [{ ...asked, ...fields }] });
const ofSize = bytes => JSON.stringify(QUESTION).padEnd(bytes);
const BODY_LIMIT = 256 * 1024;

test.each([
  ['an empty body', '', 'body: must be valid JSON'],
  ['broken JSON', '{"country": "Peru"', 'body: must be valid JSON'],
  ['null', 'null', 'body:'],
  ['deep nesting', '['.repeat(1e5) + ']'.repeat(1e5), 'body:'],
  ['a missing field', having({ wish: undefined }), 'wish:'],
  ['an extra field', having({ model: 'dearer' }), '"model"'],
  ['a very long field name', having({ ['x'.repeat(1e4)]: 1 }), 'body:'],
  ['an unknown country', having({ country: 'Atlantis' }), 'country:'],
  ['a code as the country', having({ country: 'PE' }), 'country:'],
  ['an unknown topic', having({ topic: 'homework' }), 'topic:'],
  ['an unknown language', having({ language: 'fr' }), 'language:'],
  ['an unknown code', having({ visited: ['FR', 'XX'] }), 'visited.1:'],
  ['a lower-case code', having({ wish: ['jp'] }), 'wish.0:'],
  ['a repeated code', having({ wish: ['JP', 'JP'] }), 'must not repeat'],
  ['a huge list', having({ wish: Array(1e5).fill(0) }), '0 to 199 items'],
  ['no messages', having({ messages: [] }), '1 to 10 items'],
  ['11 messages', having({ messages: Array(11).fill(asked) }), '1 to 10 items'],
  ['a system message', saying({ role: 'system' }), 'messages.0.role:'],
  ['no question at the end', saying({ role: 'assistant' }), 'must end with'],
  ['a message with an id', saying({ id: '1' }), '"id"'],
  ['a blank message', saying({ text: ' \n' }), 'must not be blank'],
  ['a number as text', saying({ text: 7 }), 'messages.0.text:'],
  ['4,001 characters', saying({ text: 'a'.repeat(4001) }), 'at most 4000'],
])('%s is refused with its cause', async (_, request, cause) => {
  const { ask, provider, expectToServe } = await setUp();
  const { status, body } = await ask(request);

  expect(status).toBe(400);
  expect(body).toEqual({ error: expect.stringContaining(cause) });
  expect(body.error.length).toBeLessThanOrEqual(200);
  expect(provider.calls).toEqual([]);
  await expectToServe();
});

test.each([
  ['text/plain', 415],
  ['application/x-www-form-urlencoded', 415],
  ['text/plain; application/json', 415],
  ['application/jsonp', 415],
  ['Application/JSON; charset=utf-8', 200],
])('a body typed %s gets %i', async (type, status) => {
  const { ask, expectToServe } = await setUp();
  const headers = { 'Content-Type': type };
  expect((await ask(QUESTION, { headers })).status).toBe(status);
  await expectToServe();
});

test('a body may be 256 KiB and no more', async () => {
  const { ask } = await setUp();
  expect((await ask(ofSize(BODY_LIMIT))).status).toBe(200);
  expect(await ask(ofSize(BODY_LIMIT + 1))).toMatchObject({
    status: 413,
    body: { error: 'The body is larger than 256 KiB.' },
  });
  expect((await ask()).status).toBe(200);
});

test.each([
  ['declared', { 'Content-Length': 1e9 }, '{'],
  ['chunked', {}, ofSize(BODY_LIMIT + 1)],
])('a large %s body is refused before it ends', async (_, headers, start) => {
  const { relay, expectToServe } = await setUp();
  const { upload, status } = startUpload(relay.url, headers);
  upload.write(start);

  expect(await status).toBe(413);
  await expectToServe();
});

test.each(UPLOADS)(
  'a %s upload that stalls is given up',
  async (_, headers) => {
    const { relay, expectToServe } = await setUp({ RELAY_TIMEOUT_MS: '1000' });
    const { upload, status } = startUpload(relay.url, headers);
    upload.write('{');

    expect(await status).toBe(408);
    await expectToServe();
  },
);

test.each([
  ['/assistant', 405, 'Use POST.'],
  ['/v1/models', 404, 'There is no such route.'],
])('GET %s gets %i', async (route, status, error) => {
  const { relay, expectToServe } = await setUp();
  const response = await fetch(relay.url + route);

  expect([response.status, await response.json()]).toEqual([status, { error }]);
  await expectToServe();
});
