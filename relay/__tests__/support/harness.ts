import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { startRelay } from '../../start';
import { QUESTION } from './requests';
import { startTestProvider, TEST_REPLY } from './testProvider';

export const KEY = 'sk-test-0123456789abcdef';
const JSON_TYPE = { 'Content-Type': 'application/json' };

const cleanups = [];
afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

export async function closedAfterTest(starting) {
  const server = await starting;
  let closing;
  const close = () => (closing ??= server.close());
  cleanups.push(close);
  return { ...server, close };
}

export const settingsFor = provider => ({
  RELAY_PROVIDER_URL: provider.url,
  RELAY_PROVIDER_KEY: KEY,
  RELAY_MODEL: 'test-model',
  RELAY_PORT: '0',
});

export async function post(url, body = QUESTION, init = {}) {
  const response = await fetch(`${url}/assistant`, {
    method: 'POST',
    body: typeof body === 'string' ? body : JSON.stringify(body),
    ...init,
    headers: { ...JSON_TYPE, ...init.headers },
  });
  const { status, headers } = response;
  return { status, headers, body: await response.json() };
}

/** A relay in front of a test provider, both stopped after the test. */
export async function setUp(settings = {}, sharedProvider = undefined) {
  const provider =
    sharedProvider ?? (await closedAfterTest(startTestProvider()));
  const logs = [];
  const relay = await closedAfterTest(
    startRelay({ ...settingsFor(provider), ...settings }, entry =>
      logs.push(entry),
    ),
  );
  const ask = (body, init) => post(relay.url, body, init);
  const expectToServe = async () =>
    expect(await ask()).toMatchObject({
      status: 200,
      body: { text: TEST_REPLY },
    });
  return { provider, relay, logs, ask, expectToServe };
}

export const UPLOADS = [
  ['declared', { 'Content-Length': 100 }],
  ['chunked', {}],
];

/** A request whose body the test writes piece by piece. */
export function startUpload(url, headers = {}) {
  const upload = request(`${url}/assistant`, {
    method: 'POST',
    agent: false,
    headers: { ...JSON_TYPE, ...headers },
  });
  const status = once(upload, 'response').then(
    ([response]) => response.resume().statusCode,
    error => error.code,
  );
  // The relay may cut the connection once it has answered.
  upload.on('error', () => {});
  return { upload, status };
}

/** Repeats an assertion about something that happens in the background. */
export async function eventually(assertion) {
  for (let tries = 0; tries < 400; tries++) {
    try {
      return await assertion();
    } catch {
      await pause(50);
    }
  }
  return assertion();
}
