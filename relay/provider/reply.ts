import { z } from 'zod';
import { MESSAGE_LIMIT, shorten, type Reply } from '../../src/api/contract';
import { providerFault } from '../refusal';
import { plainText } from './plainText';

/** Local servers take stand-in keys such as "none", which honest replies contain. */
const SHORTEST_SECRET = 12;
/** In UTF-16 units, with room for markup. No more than this could be shown. */
const LONGEST_MARKDOWN = 8 * MESSAGE_LIMIT;

const OPENS = String.raw`(?:<(?:think|thinking|thought)>|\[THINK\])`;
const CLOSES = String.raw`(?:</(?:think|thinking|thought)>|\[/THINK\])`;
const THINKING = new RegExp(`${OPENS}.*?(?:${CLOSES}|$)`, 'gis');
// Some chat templates open the block in the prompt, so that the reply only closes it.
const UNOPENED_THINKING = new RegExp(`^.*${CLOSES}`, 'is');

const textParts = z
  .array(z.object({ type: z.string(), text: z.string().optional() }))
  .transform(parts =>
    parts.map(({ type, text }) => (type === 'text' ? text : '')).join(''),
  );

// A 200 may carry anything, errors included.
const completionSchema = z.object({
  error: z.null().optional(),
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({
          content: z.union([z.string(), textParts]).nullish(),
          refusal: z.string().nullish(),
        }),
      }),
    )
    .min(1),
});

function firstChoice(body: string) {
  try {
    return completionSchema.parse(JSON.parse(body)).choices[0];
  } catch {
    throw providerFault('not a completion');
  }
}

export function replyFrom(body: string, key = ''): Reply {
  const { message, finish_reason: ending } = firstChoice(body);
  if (message.refusal || ending === 'content_filter') {
    throw providerFault('refusal');
  }
  if (ending === 'error') {
    throw providerFault('failed while writing');
  }
  const answer = (message.content ?? '')
    .replace(THINKING, '')
    .replace(UNOPENED_THINKING, '')
    .trim();
  const text = plainText(answer.slice(0, LONGEST_MARKDOWN));
  const cutShort = ending === 'length' || answer.length > LONGEST_MARKDOWN;
  if (!text) {
    throw providerFault(cutShort ? 'empty at the output cap' : 'empty');
  }
  if (key.length >= SHORTEST_SECRET && (answer + text).includes(key)) {
    throw providerFault('reply holds the key');
  }
  return { text: shorten(cutShort ? `${text}…` : text, MESSAGE_LIMIT) };
}
