import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  closedAfterTest,
  eventually,
  post,
  settingsFor,
  startUpload,
  UPLOADS,
} from './support/harness';
import { startRelayProcess } from './support/relayProcess';
import { QUESTION } from './support/requests';
import {
  holds,
  replies,
  sends,
  startTestProvider,
  TEST_REPLY,
} from './support/testProvider';

// Outside the checkout, so that no node_modules is within reach.
const folder = mkdtempSync(path.join(tmpdir(), 'relay-'));
const file = path.join(folder, 'relay.cjs');

beforeAll(() => {
  const build = path.join(__dirname, '../build.ts');
  execFileSync(process.execPath, [require.resolve('tsx/cli'), build, file], {
    stdio: 'pipe',
  });
});
afterAll(() => rmSync(folder, { recursive: true }));

async function run(environment = {}, sharedProvider = undefined) {
  const provider =
    sharedProvider ?? (await closedAfterTest(startTestProvider()));
  const relay = await closedAfterTest(
    startRelayProcess(file, { ...settingsFor(provider), ...environment }),
  );
  return { provider, relay };
}

test('with no settings it stops and names what is missing', async () => {
  await expect(startRelayProcess(file, {})).rejects.toThrow(
    'Exit 1: The relay cannot start:\nRELAY_PROVIDER_URL is missing\nRELAY_MODEL is missing',
  );
});

test('the health route is free of limits and of the provider', async () => {
  const { relay, provider } = await run({ RELAY_HOURLY_LIMIT: '1' });
  const health = await fetch(`${relay.url}/health`);

  expect(await health.json()).toEqual({ status: 'ok' });
  expect(provider.calls).toEqual([]);
  expect((await post(relay.url)).body).toEqual({ text: TEST_REPLY });
});

test('OPENAI_* variables change nothing that it sends or prints', async () => {
  const elsewhere = await closedAfterTest(startTestProvider());
  const clean = await run({ RELAY_PROVIDER_KEY: '' });
  const { relay, provider } = await run(
    {
      RELAY_PROVIDER_KEY: '',
      OPENAI_BASE_URL: elsewhere.url,
      OPENAI_API_KEY: 'stray',
      OPENAI_ADMIN_KEY: 'stray',
      OPENAI_ORG_ID: 'stray',
      OPENAI_PROJECT_ID: 'stray',
      OPENAI_CUSTOM_HEADERS: 'Authorization: stray\nX-Stray: stray',
      OPENAI_LOG: 'debug',
    },
    clean.provider,
  );
  await post(clean.relay.url);
  await post(relay.url);
  await relay.close();

  const [expected, actual] = provider.calls;
  expect(actual.headers).toEqual(expected.headers);
  expect(actual.body).toEqual(expected.body);
  expect(elsewhere.calls).toEqual([]);
  expect(relay.output()).not.toContain('Peru');
});

test('its output holds no message, country, reply, key or client address', async () => {
  const { relay, provider } = await run({ RELAY_TRUSTED_PROXIES: '1' });
  const init = { headers: { 'X-Forwarded-For': '192.0.2.1' } };
  await post(relay.url, QUESTION, init);
  await post(relay.url, { ...QUESTION, Peru: 'Peru' });
  await post(relay.url, 'Peru');
  await fetch(`${relay.url}/Peru?Peru`);
  provider.next(sends(400, { error: { message: 'Peru' } }));
  await post(relay.url);
  await relay.close();

  const lines = relay.output().trim().split('\n');
  expect(lines.map(line => JSON.parse(line).event)).toEqual([
    'listening',
    'answered',
    'bad-request',
    'bad-request',
    'not-found',
    'provider-failed',
    'stopped',
  ]);
  expect(relay.output()).not.toMatch(/Peru|France|FR|season|sk-test|192\.0\.2/);
});

// These two need a real process: in Jest's sandbox, Node's own errors fail `instanceof Error`.
test('a provider that is not running becomes the fixed error', async () => {
  const { relay, provider } = await run();
  await provider.close();

  expect((await post(relay.url)).body).toEqual({
    error: 'The model could not answer.',
  });
  await eventually(() => expect(relay.output()).toContain('ECONNREFUSED'));
});

test.each(UPLOADS)('a %s upload may be dropped', async (_, headers) => {
  const { relay } = await run();
  const { upload } = startUpload(relay.url, headers);
  upload.write('{', () => upload.destroy());

  await eventually(() => expect(relay.output()).toContain('hung-up'));
  expect((await post(relay.url)).body).toEqual({ text: TEST_REPLY });
});

test('it outlives whatever reads its log', async () => {
  const { relay } = await run();
  relay.closeLog();
  for (let asked = 0; asked < 3; asked++) {
    expect((await post(relay.url)).body).toEqual({ text: TEST_REPLY });
  }
  expect(await relay.close()).toBe(0);
});

test('on SIGTERM it takes no more, answers what is under way and exits 0', async () => {
  const { relay, provider } = await run();
  const asking = post(relay.url);
  const call = await provider.next(holds);
  const exitCode = relay.close();

  await eventually(() =>
    expect(fetch(`${relay.url}/health`)).rejects.toThrow(),
  );
  replies('Still here.')(call.response);
  expect((await asking).body).toEqual({ text: 'Still here.' });
  expect(await exitCode).toBe(0);
});
