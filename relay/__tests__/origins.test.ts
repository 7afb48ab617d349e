import { setUp } from './support/harness';
import { QUESTION } from './support/requests';

const SITE = 'http://localhost:5173';
const ALLOW = 'Access-Control-Allow-Origin';
const from = Origin => ({ headers: { Origin } });

const preflight = (relay, Origin) =>
  fetch(`${relay.url}/assistant`, {
    method: 'OPTIONS',
    headers: { Origin, 'Access-Control-Request-Method': 'POST' },
  });

test.each([
  ['by default', ''],
  ['when only others are listed', 'https://app.example'],
])('a web page is refused %s', async (_, list) => {
  const { ask, relay, provider, expectToServe } = await setUp({
    RELAY_ALLOWED_ORIGINS: list,
  });
  const { status, headers } = await ask(QUESTION, from(SITE));

  expect([status, headers.get(ALLOW)]).toEqual([403, null]);
  expect((await preflight(relay, SITE)).headers.get(ALLOW)).toBeNull();
  expect(provider.calls).toEqual([]);
  await expectToServe();
});

test('a listed page can read replies and refusals', async () => {
  const { ask, relay } = await setUp({
    RELAY_ALLOWED_ORIGINS: ' https://app.example , http://LOCALHOST:5173/ ,',
  });
  const check = await preflight(relay, SITE);
  const answers = [
    check,
    await ask(QUESTION, from(SITE)),
    await ask('{}', from(SITE)),
  ];

  expect(check.headers.get('Access-Control-Allow-Headers')).toBe(
    'Content-Type',
  );
  expect(answers[2].headers.get('Access-Control-Expose-Headers')).toBe(
    'Retry-After',
  );
  expect(
    answers.map(({ status, headers }) => [status, headers.get(ALLOW)]),
  ).toEqual([
    [204, SITE],
    [200, SITE],
    [400, SITE],
  ]);
});
