import { countCodePoints, shorten, tidy } from './text';

export const TOPICS = [
  'bestTime',
  'visa',
  'customs',
  'budget',
  'attractions',
  'itinerary',
] as const;
export type Topic = (typeof TOPICS)[number];

export const ROLES = ['user', 'assistant'] as const;
export type Role = (typeof ROLES)[number];

export const MESSAGE_STATUSES = ['sending', 'sent', 'failed'] as const;

/** In code points. */
export const MESSAGE_LIMIT = 4000;
export const TITLE_LIMIT = 60;
/** How many messages go with a question, the question included. */
export const HISTORY_LIMIT = 10;

export interface Conversation {
  id: string;
  countryIso2: string | null;
  title: string;
  createdAt: string;
  updatedAt: string;
}

export interface Message {
  id: string;
  conversationId: string;
  role: Role;
  text: string;
  status: (typeof MESSAGE_STATUSES)[number];
  /** What a question was asked about. Both are null on a reply. */
  countryIso2: string | null;
  topic: Topic | null;
  createdAt: string;
}

export function isSendable(text: string) {
  const length = countCodePoints(tidy(text));
  return length > 0 && length <= MESSAGE_LIMIT;
}

/** A chat is named after its first question. */
export function titleFor(question: string) {
  return shorten(question.replace(/\s+/g, ' '), TITLE_LIMIT);
}

/**
 * A question is only `sending` while this run of the app awaits its answer. One
 * that a closed app or a failed write left that way has failed.
 */
export function hasFailed(message: Message, awaitedId: string | undefined) {
  return message.status !== 'sent' && message.id !== awaitedId;
}
