import { z } from 'zod';

/** Leaves a second to answer within the 25 s that the relay promises. */
const LONGEST_WAIT_MS = 24_000;

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, { error })
    .transform(Number)
    .refine(value => value >= min && value <= max, { error });
}

const required = z.string({ error: 'is missing' });

/** No user name, password, query or fragment. */
const isPlain = (url: URL) => url.href === url.origin + url.pathname;

const webAddress = (error: string) =>
  z.url({ protocol: /^https?$/, error }).transform(text => new URL(text));

const NOT_A_BASE =
  'must be the base of the API, such as http://127.0.0.1:11434/v1';
const providerUrl = required
  .transform(text => text.replace(/\/+$/, ''))
  .pipe(webAddress(NOT_A_BASE))
  .refine(url => isPlain(url) && !url.pathname.endsWith('/chat/completions'), {
    error: NOT_A_BASE,
  })
  .transform(url => url.href.replace(/\/$/, ''));

const NOT_ORIGINS =
  'must be origins with commas between them, such as http://localhost:5173';
const origin = webAddress(NOT_ORIGINS)
  .refine(url => url.href === `${url.origin}/` && !url.host.includes('*'), {
    error: NOT_ORIGINS,
  })
  .transform(url => url.origin);

const EFFORTS = ['none', 'minimal', 'low', 'medium', 'high', 'xhigh', 'max'];

const LOOPBACK = /^(localhost|::1|(::ffff:)?127(\.\d+){3})$/i;

const settingsSchema = z
  .object({
    RELAY_PROVIDER_URL: providerUrl,
    RELAY_PROVIDER_KEY: z
      .string()
      .regex(/^[!-~]+$/, { error: 'must be the key alone: ASCII, no spaces' })
      .optional(),
    RELAY_MODEL: required,
    RELAY_MAX_OUTPUT_TOKENS: wholeNumber(1, 100_000).default(1024),
    RELAY_OUTPUT_CAP_FIELD: z
      .enum(['max_tokens', 'max_completion_tokens'], {
        error: 'must be max_tokens or max_completion_tokens',
      })
      .default('max_tokens'),
    RELAY_REASONING_EFFORT: z
      .enum(EFFORTS, { error: `must be one of ${EFFORTS.join(', ')}` })
      .optional(),
    RELAY_HOURLY_LIMIT: wholeNumber(1, 1e9).default(60),
    RELAY_DAILY_LIMIT: wholeNumber(1, 1e9).default(2000),
    RELAY_MAX_CONCURRENT: wholeNumber(1, 10_000).default(16),
    RELAY_REDIS_URL: z
      .url({ protocol: /^rediss?$/, error: 'must be a redis(s):// address' })
      .optional(),
    RELAY_HOST: z.string().default('127.0.0.1'),
    RELAY_PORT: wholeNumber(0, 65_535).default(8787),
    RELAY_TIMEOUT_MS: wholeNumber(100, LONGEST_WAIT_MS).default(
      LONGEST_WAIT_MS,
    ),
    RELAY_TRUSTED_PROXIES: wholeNumber(0, 10).optional(),
    RELAY_ALLOWED_ORIGINS: z
      .string()
      .transform(list => list.split(/[\s,]+/).filter(Boolean))
      .pipe(z.array(origin))
      .default([]),
  })
  .transform(env => ({
    provider: {
      url: env.RELAY_PROVIDER_URL,
      key: env.RELAY_PROVIDER_KEY,
      model: env.RELAY_MODEL,
      maxOutputTokens: env.RELAY_MAX_OUTPUT_TOKENS,
      outputCapField: env.RELAY_OUTPUT_CAP_FIELD,
      reasoningEffort: env.RELAY_REASONING_EFFORT,
    },
    limits: {
      hourly: env.RELAY_HOURLY_LIMIT,
      daily: env.RELAY_DAILY_LIMIT,
      concurrent: env.RELAY_MAX_CONCURRENT,
      redisUrl: env.RELAY_REDIS_URL,
    },
    host: env.RELAY_HOST,
    port: env.RELAY_PORT,
    timeoutMs: env.RELAY_TIMEOUT_MS,
    // Only a proxy on this machine can bring travellers to a loopback address.
    trustedProxies:
      env.RELAY_TRUSTED_PROXIES ?? (LOOPBACK.test(env.RELAY_HOST) ? 1 : 0),
    allowedOrigins: env.RELAY_ALLOWED_ORIGINS,
  }));

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws an error that names every wrong setting, and never its value. */
export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const faults = result.error.issues.map(
      issue => `${String(issue.path[0])} ${issue.message}`,
    );
    throw new Error([...new Set(faults)].join('\n'));
  }
  return result.data;
}
