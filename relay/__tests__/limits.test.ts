import { closedAfterTest, setUp } from './support/harness';
import { QUESTION } from './support/requests';
import {
  holds,
  replies,
  sends,
  startTestProvider,
} from './support/testProvider';

const from = address => ({ headers: { 'X-Forwarded-For': address } });

afterEach(() => jest.restoreAllMocks());

function moveClockOn(hours) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + hours * 3600_000);
}

test('a client has 60 requests an hour', async () => {
  const { ask, provider, expectToServe } = await setUp();
  for (let count = 0; count < 60; count++) {
    await expectToServe();
  }
  const { status, body, headers } = await ask();

  expect([status, body.error]).toEqual([429, expect.stringContaining('hour')]);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(3000);
  expect(provider.calls).toHaveLength(60);
  moveClockOn(1);
  await expectToServe();
});

test('the daily total is shared by all clients and lasts a day', async () => {
  const { ask, expectToServe } = await setUp({
    RELAY_DAILY_LIMIT: '1',
    RELAY_TRUSTED_PROXIES: '1',
    RELAY_MAX_CONCURRENT: '1',
  });
  expect((await ask(QUESTION, from('192.0.2.1'))).status).toBe(200);
  moveClockOn(23);
  expect(await ask(QUESTION, from('192.0.2.2'))).toMatchObject({
    status: 429,
    body: { error: 'The relay has reached its daily limit.' },
  });
  moveClockOn(1);
  await expectToServe();
});

test('refused requests leave the daily total alone', async () => {
  const { ask, expectToServe } = await setUp({
    RELAY_DAILY_LIMIT: '1',
    RELAY_HOURLY_LIMIT: '1',
    RELAY_TRUSTED_PROXIES: '1',
  });
  expect((await ask('{}', from('192.0.2.1'))).status).toBe(400);
  expect((await ask(QUESTION, from('192.0.2.1'))).status).toBe(429);
  await expectToServe();
});

const failure = { error: { code: 503, message: 'Loading model' } };

test.each([
  ...[307, 400, 401, 402, 404, 429, 500, 502, 503, 529].map(status => [
    `a ${status}`,
    sends(status, failure),
    200,
  ]),
  ['a gateway timeout', sends(504, failure), 429],
  ['a reply that is all thinking', replies('<think>Hm'), 429],
  ['a connection dropped mid-call', response => response.destroy(), 429],
  ['a timeout', holds, 429],
])(
  'the day counts %s only if it may be billed',
  async (_, behaviour, status) => {
    const { ask, provider } = await setUp({
      RELAY_DAILY_LIMIT: '1',
      RELAY_TIMEOUT_MS: '1000',
    });
    provider.next(behaviour);
    expect((await ask()).status).toBeGreaterThan(500);
    expect((await ask()).status).toBe(status);
    expect((await ask()).status).toBe(429);
  },
);

test('an outage leaves the day whole for when the provider is back', async () => {
  const { ask, provider, expectToServe } = await setUp({
    RELAY_DAILY_LIMIT: '1',
  });
  await provider.close();
  for (let tries = 0; tries < 3; tries++) {
    expect((await ask()).status).toBe(502);
  }
  const port = Number(new URL(provider.url).port);
  await closedAfterTest(startTestProvider({ port }));
  await expectToServe();
  expect((await ask()).status).toBe(429);
});

test('a failed TLS handshake costs nothing', async () => {
  const provider = await closedAfterTest(startTestProvider());
  const { ask } = await setUp({
    RELAY_DAILY_LIMIT: '1',
    RELAY_PROVIDER_URL: provider.url.replace('http:', 'https:'),
  });
  expect([(await ask()).status, (await ask()).status]).toEqual([502, 502]);
});

test('a call is given back though others were refused meanwhile', async () => {
  const { ask, provider, expectToServe } = await setUp({
    RELAY_DAILY_LIMIT: '1',
  });
  const asking = ask();
  const call = await provider.next(holds);
  expect((await ask()).status).toBe(429);
  sends(503, failure)(call.response);
  await asking;
  await expectToServe();
});

test("yesterday's call adds nothing to today's total", async () => {
  const { ask, provider, expectToServe } = await setUp({
    RELAY_DAILY_LIMIT: '1',
  });
  const asking = ask();
  const call = await provider.next(holds);
  moveClockOn(24);
  sends(503, failure)(call.response);
  await asking;
  await expectToServe();
  expect((await ask()).status).toBe(429);
});

test('past the concurrency cap a request is refused, not queued or charged', async () => {
  const { ask, provider, expectToServe } = await setUp({
    RELAY_MAX_CONCURRENT: '2',
    RELAY_DAILY_LIMIT: '3',
  });
  const asking = [ask(), ask()];
  const held = await Promise.all(asking.map(() => provider.next(holds)));

  expect(await ask()).toMatchObject({
    status: 503,
    body: { error: 'The relay is busy.' },
  });
  held.forEach(call => replies('Done.')(call.response));
  const answers = await Promise.all(asking);
  expect(answers.map(answer => answer.body.text)).toEqual(['Done.', 'Done.']);
  await expectToServe();
});

// These addresses are only header text: nothing connects to them.
test.each([
  ['the default on loopback', '', '192.0.2.1', '192.0.2.2', 'two'],
  [
    'the default and a made-up entry',
    '',
    '192.0.2.8, 192.0.2.1',
    '192.0.2.9, 192.0.2.1',
    'one',
  ],
  ['no trusted proxy', '0', '192.0.2.1', '192.0.2.2', 'one'],
  ['two addresses', '1', '192.0.2.1', '192.0.2.2', 'two'],
  ['a made-up first entry', '1', 'a, 192.0.2.1', '192.0.2.9, 192.0.2.1', 'one'],
  ['two proxies', '2', '192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9', 'two'],
  ['too few entries', '2', '192.0.2.1', '192.0.2.2', 'one'],
  ['entries that are no address', '1', 'unknown', 'hidden', 'one'],
  ['two ports', '1', '192.0.2.1:5000', '192.0.2.1:5001', 'one'],
  ['two addresses with ports', '1', '192.0.2.1:50', '192.0.2.2:50', 'two'],
  ['one IPv6 /64', '1', '2001:db8::1', '[2001:DB8:0:0:f::2]:443', 'one'],
  ['two IPv6 /64s', '1', '2001:db8:0:1::1', '2001:db8:0:2::1', 'two'],
  ['IPv4 written as IPv6', '1', '::ffff:192.0.2.1', '192.0.2.1', 'one'],
  ['two IPv4 as IPv6', '1', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 'two'],
])('forwarded-for with %s', async (_, proxies, first, second, clients) => {
  const { ask } = await setUp({
    RELAY_HOURLY_LIMIT: '1',
    RELAY_TRUSTED_PROXIES: proxies,
  });
  expect((await ask(QUESTION, from(first))).status).toBe(200);
  expect((await ask(QUESTION, from(second))).status).toBe(
    clients === 'one' ? 429 : 200,
  );
});
