import { setUp } from './support/harness';
import { QUESTION } from './support/requests';
import { holds, replies } from './support/testProvider';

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
  ['no trusted proxy', '', '192.0.2.1', '192.0.2.2', 'one'],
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
