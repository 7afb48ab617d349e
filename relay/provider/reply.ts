import { z } from 'zod';
import { MESSAGE_LIMIT, shorten, type Reply } from '../../src/api/contract';
import { Refused } from '../refusal';

/** Local servers take stand-in keys such as "none", which honest replies contain. */
const SHORTEST_SECRET = 12;

// The client library resolves with whatever a 200 carries, HTML and errors included.
const completionSchema = z.object({
  error: z.null().optional(),
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({
          content: z.string().nullish(),
          refusal: z.string().nullish(),
        }),
      }),
    )
    .min(1),
});

export const providerFault = (detail: string) =>
  new Refused('provider-failed', { detail });

export function replyFrom(completion: unknown, key = ''): Reply {
  const result = completionSchema.safeParse(completion);
  if (!result.success) {
    throw providerFault('not a completion');
  }
  const [{ message, finish_reason: ending }] = result.data.choices;
  if (message.refusal || ending === 'content_filter') {
    throw providerFault('refusal');
  }
  if (ending === 'error') {
    throw providerFault('failed while writing');
  }
  const text = message.content?.trim();
  const cutShort = ending === 'length';
  if (!text) {
    throw providerFault(cutShort ? 'empty at the output cap' : 'empty');
  }
  if (key.length >= SHORTEST_SECRET && text.includes(key)) {
    throw providerFault('reply holds the key');
  }
  return { text: shorten(cutShort ? `${text}…` : text, MESSAGE_LIMIT) };
}
