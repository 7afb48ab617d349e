import { readSettings } from '../settings';
import { closedAfterTest, KEY, setUp } from './support/harness';
import { startTestProvider } from './support/testProvider';

const LEAST = {
  RELAY_PROVIDER_URL: 'http://127.0.0.1:5300/v1',
  RELAY_MODEL: 'test-model',
};

test('the defaults are the safe ones in the manual', () => {
  expect(readSettings(LEAST)).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    timeoutMs: 24_000,
    trustedProxies: 1,
    allowedOrigins: [],
    limits: { hourly: 60, daily: 2000, concurrent: 16, redisUrl: undefined },
  });
});

test('blank settings are missing, and each is named', () => {
  expect(() => readSettings({ RELAY_PROVIDER_URL: ' ' })).toThrow(
    'RELAY_PROVIDER_URL is missing\nRELAY_MODEL is missing',
  );
});

test.each([
  ['RELAY_PROVIDER_URL', 'localhost:5300/v1'],
  ['RELAY_PROVIDER_URL', '127.0.0.1:5300/v1'],
  ['RELAY_PROVIDER_URL', 'http://127.0.0.1:5300/v1/chat/completions'],
  ['RELAY_PROVIDER_URL', 'http://me:secret@127.0.0.1:5300/v1'],
  ['RELAY_PROVIDER_URL', 'http://127.0.0.1:5300/v1?key=secret'],
  ['RELAY_PROVIDER_KEY', 'Bearer secret'],
  ['RELAY_PORT', '70000'],
  ['RELAY_HOURLY_LIMIT', '0'],
  ['RELAY_DAILY_LIMIT', '1,000'],
  ['RELAY_MAX_CONCURRENT', '-1'],
  ['RELAY_TIMEOUT_MS', '30000'],
  ['RELAY_TRUSTED_PROXIES', 'true'],
  ['RELAY_OUTPUT_CAP_FIELD', 'tokens'],
  ['RELAY_REASONING_EFFORT', '3'],
  ['RELAY_ALLOWED_ORIGINS', '*'],
  ['RELAY_ALLOWED_ORIGINS', 'https://*.example'],
  ['RELAY_ALLOWED_ORIGINS', 'https://app.example/page'],
  ['RELAY_REDIS_URL', 'http://:secret@127.0.0.1:5301'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const read = () => readSettings({ ...LEAST, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must be [^\n]+$`));
  expect(read).not.toThrow('secret');
});

test.each([
  ['localhost', '', 1],
  ['127.0.0.2', '', 1],
  ['::1', '', 1],
  ['0.0.0.0', '', 0],
  ['::', '', 0],
  ['192.0.2.1', '', 0],
  ['127.0.0.1.example', '', 0],
  ['127.0.0.1', '0', 0],
  ['0.0.0.0', '2', 2],
])('on %s, with trusted proxies %j, it trusts %i', (host, given, trusted) => {
  const settings = { RELAY_HOST: host, RELAY_TRUSTED_PROXIES: given };
  expect(readSettings({ ...LEAST, ...settings }).trustedProxies).toBe(trusted);
});

test.each([
  ['', ''],
  ['', '/'],
  ['/v1beta/openai', '/'],
])(
  "a provider's base may have the path %j and end in %j",
  async (base, end) => {
    const provider = await closedAfterTest(startTestProvider({ base }));
    const { expectToServe } = await setUp(
      { RELAY_PROVIDER_URL: provider.url + end },
      provider,
    );
    await expectToServe();
    expect(provider.calls[0].path).toBe(`${base}/chat/completions`);
  },
);

test('outer spaces and trailing slashes change nothing', async () => {
  const { provider } = await setUp();
  const { expectToServe } = await setUp(
    {
      RELAY_PROVIDER_URL: ` ${provider.url}// `,
      RELAY_PROVIDER_KEY: `${KEY}\r\n`,
      RELAY_MODEL: ' test-model ',
      RELAY_PORT: ' 0 ',
      RELAY_HOST: '',
      RELAY_REDIS_URL: ' ',
    },
    provider,
  );
  await expectToServe();
  expect(provider.calls[0]).toMatchObject({
    headers: { authorization: `Bearer ${KEY}` },
    body: { model: 'test-model' },
  });
});

test('it listens on loopback, and says when its port is taken', async () => {
  const { relay } = await setUp();
  const { hostname, port } = new URL(relay.url);

  expect(hostname).toBe('127.0.0.1');
  await expect(setUp({ RELAY_PORT: port })).rejects.toThrow(
    /RELAY_PORT.*EADDRINUSE/,
  );
});
