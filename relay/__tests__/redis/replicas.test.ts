import { connectRedisStore } from '../../limits/redisStore';
import { closedAfterTest, eventually, setUp } from '../support/harness';
import { startRedis } from '../support/redisServer';
import { holds, replies, sends } from '../support/testProvider';

async function twoReplicas(settings = {}) {
  const redis = await closedAfterTest(startRedis());
  const shared = { RELAY_REDIS_URL: redis.url, ...settings };
  const one = await setUp(shared);
  const two = await setUp(shared, one.provider);
  return { redis, shared, one, two, provider: one.provider };
}

const healthOf = async ({ relay }) =>
  (await fetch(`${relay.url}/health`)).status;

test.each([
  ['RELAY_HOURLY_LIMIT', 'this hour'],
  ['RELAY_DAILY_LIMIT', 'daily limit'],
])('%s holds exactly over a burst at both replicas', async (limit, words) => {
  const { one, two, provider } = await twoReplicas({
    [limit]: '15',
    RELAY_MAX_CONCURRENT: '40',
  });
  const answers = await Promise.all(
    Array.from({ length: 40 }, (_, index) => [one, two][index % 2].ask()),
  );

  expect(provider.calls).toHaveLength(15);
  const refused = answers.filter(answer => answer.body.error?.includes(words));
  expect(refused.map(answer => answer.status)).toEqual(Array(25).fill(429));
});

test('a call that one replica gives back, the other can make', async () => {
  const { one, two, provider } = await twoReplicas({ RELAY_DAILY_LIMIT: '1' });
  provider.next(sends(503, {}));
  expect((await one.ask()).status).toBe(502);
  await two.expectToServe();
  expect((await one.ask()).status).toBe(429);
});

test('the concurrency cap is shared', async () => {
  const { one, two, provider } = await twoReplicas({
    RELAY_MAX_CONCURRENT: '1',
  });
  const asking = one.ask();
  const call = await provider.next(holds);

  expect((await two.ask()).body).toEqual({ error: 'The relay is busy.' });
  replies('Done.')(call.response);
  await asking;
  await two.expectToServe();
});

test('a slot that a dead replica held comes free', async () => {
  const { redis, two } = await twoReplicas({
    RELAY_MAX_CONCURRENT: '1',
    RELAY_HOURLY_LIMIT: '1000',
  });
  const doomed = await connectRedisStore(redis.url, 1000, () => {});
  await doomed.takeSlot(1);
  doomed.close();

  expect((await two.ask()).status).toBe(503);
  await eventually(two.expectToServe);
});

test('counts outlive a restart of the relay', async () => {
  const { one, shared } = await twoReplicas({ RELAY_HOURLY_LIMIT: '1' });
  await one.expectToServe();
  await one.relay.close();

  const restarted = await setUp(shared);
  expect((await restarted.ask()).status).toBe(429);
});

test('while Redis is down nothing is spent, and service returns with it', async () => {
  const { redis, one, two, provider } = await twoReplicas();
  expect(await healthOf(one)).toBe(200);
  await redis.close();

  expect(await one.ask()).toMatchObject({
    status: 503,
    body: { error: 'The relay cannot check its limits.' },
  });
  expect(await healthOf(two)).toBe(503);
  expect(provider.calls).toEqual([]);

  await closedAfterTest(startRedis(redis.port));
  await eventually(one.expectToServe);
  await eventually(two.expectToServe);
  expect(JSON.stringify(one.logs)).not.toContain('secret');
});

test('a Redis that stops answering counts as down', async () => {
  const { redis, one, provider } = await twoReplicas();
  redis.freeze();
  expect((await one.ask()).status).toBe(503);
  expect(provider.calls).toEqual([]);

  redis.thaw();
  await eventually(one.expectToServe);
});

test('a reply that is paid for is delivered though Redis has gone', async () => {
  const { redis, one, provider } = await twoReplicas();
  const asking = one.ask();
  const call = await provider.next(holds);
  await redis.close();
  replies('Done.')(call.response);

  expect((await asking).body).toEqual({ text: 'Done.' });
});

test('the relay does not start on a Redis that it cannot use', async () => {
  const redis = await closedAfterTest(startRedis());
  await expect(
    setUp({ RELAY_REDIS_URL: redis.url.replace('secret', 'wrong') }),
  ).rejects.toThrow('RELAY_REDIS_URL cannot be used');

  await redis.close();
  await expect(setUp({ RELAY_REDIS_URL: redis.url })).rejects.toThrow(
    'RELAY_REDIS_URL cannot be used (ECONNREFUSED)',
  );
});
