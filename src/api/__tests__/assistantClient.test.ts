import { createRelayClient } from '../relayClient';

const request = {
  country: null,
  topic: null,
  messages: [],
  language: 'en',
  visited: [],
  wish: [],
};
const answering = (body, status = 200) =>
  jest.fn(async () => new Response(body, { status }));

test.each([
  'https://r.test/x',
  'https://r.test/x/',
  'https://r.test/x/assistant',
])('the address %s reaches the one path', async address => {
  const post = answering('{"text":"Hi"}');
  expect(await createRelayClient(address, post).send(request)).toEqual({
    text: 'Hi',
  });
  expect(post.mock.calls[0][0]).toBe('https://r.test/x/assistant');
});

test.each([
  ['{"error":"No"}', 429],
  ['{"text":"Hi"}', 500],
  ['{"text":" "}', 200],
  ['{"text":5}', 200],
  ['null', 200],
  ['<html>Hotel Wi-Fi</html>', 200],
])('%s with status %i is no reply', async (body, status) => {
  await expect(
    createRelayClient('https://r.test', answering(body, status)).send(request),
  ).rejects.toBeDefined();
});

test.each([
  [429, '120', 120],
  [429, 'Thu, 01 Jan 2026 00:01:00 GMT', 60],
  [429, '99999999', 86_400],
  [429, 'soon', undefined],
  [429, '0', undefined],
  [503, '120', undefined],
])(
  'status %i with Retry-After %j asks to wait %s s',
  async (status, value, seconds) => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2026, 0));
    const headers = { 'Retry-After': value };
    const post = async () => new Response('<p>Slow down', { status, headers });
    const error = await createRelayClient('https://r.test', post)
      .send(request)
      .catch(refusal => refusal);
    clock.mockRestore();
    expect([error.message, error.seconds]).toEqual([
      expect.any(String),
      seconds,
    ]);
  },
);

test('an overlong reply is cut to 4,000 code points', async () => {
  const post = answering(JSON.stringify({ text: '😀'.repeat(5000) }));
  const { text } = await createRelayClient('https://r.test', post).send(
    request,
  );
  expect(text).toBe(`${'😀'.repeat(3999)}…`);
});

describe('the client that a phone build gets', () => {
  function clientOf(build, relayAddress) {
    let client;
    global.__DEV__ = build === 'debug';
    jest.isolateModules(() => {
      require('../buildSettings').buildSettings.relayAddress = relayAddress;
      client = require('../assistantClient').assistantClient;
    });
    global.__DEV__ = true;
    return client;
  }

  test.each(['', 'http://r.test'])(
    'a release with the address %j has none',
    address => {
      expect(clientOf('release', address)).toBeNull();
    },
  );

  test.each([
    ['release', 'https://r.test'],
    ['debug', 'http://r.test'],
  ])('a %s build uses %s', async (build, address) => {
    global.fetch = answering('{"text":"From the relay"}');
    expect(await clientOf(build, address).send(request)).toEqual({
      text: 'From the relay',
    });
  });

  test('a debug build with no address has the stand-in, which says so', async () => {
    expect((await clientOf('debug', '').send(request)).text).toMatch(/sample/);
  });
});
