import { z } from 'zod';
import {
  countCodePoints,
  HISTORY_LIMIT,
  LANGUAGES,
  MESSAGE_LIMIT,
  ROLES,
  shorten,
  TOPICS,
  type AssistantRequest,
} from '../src/api/contract';
import { COUNTRIES } from '../src/domain/catalogue';
import { Refused } from './refusal';

const LONGEST_EXPLANATION = 200;

/** Checks the length first, so that a huge list is refused without reading its items. */
function listOf<Item>(item: z.ZodType<Item>, min: number, max: number) {
  const error = `must hold ${min} to ${max} items`;
  return z
    .array(z.unknown())
    .min(min, { error })
    .max(max, { error })
    .pipe(z.array(item));
}

const countryName = z.enum(
  COUNTRIES.map(country => country.names.en),
  { error: 'must be the English name of a country in the catalogue, or null' },
);

const countryCodes = listOf(
  z.enum(
    COUNTRIES.map(country => country.iso2),
    { error: 'must be the ISO code of a country in the catalogue' },
  ),
  0,
  COUNTRIES.length,
).refine(codes => new Set(codes).size === codes.length, {
  error: 'must not repeat a code',
});

const message = z.strictObject({
  role: z.enum(ROLES),
  text: z
    .string()
    .regex(/\S/, { error: 'must not be blank' })
    .refine(text => countCodePoints(text) <= MESSAGE_LIMIT, {
      error: `must be at most ${MESSAGE_LIMIT} characters`,
    }),
});

const requestSchema: z.ZodType<AssistantRequest> = z.strictObject({
  country: countryName.nullable(),
  topic: z.enum(TOPICS).nullable(),
  messages: listOf(message, 1, HISTORY_LIMIT).refine(
    messages => messages.at(-1)?.role === 'user',
    { error: "must end with the user's message" },
  ),
  language: z.enum(LANGUAGES),
  visited: countryCodes,
  wish: countryCodes,
});

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw new Refused('bad-request', { message: 'body: must be valid JSON' });
  }
}

export function parseRequest(body: string): AssistantRequest {
  const result = requestSchema.safeParse(parseJson(body));
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const explanation = `${issue.path.join('.') || 'body'}: ${issue.message}`;
  throw new Refused('bad-request', {
    message: shorten(explanation, LONGEST_EXPLANATION),
  });
}
