// What crosses the wire at POST /assistant. The app and the relay both build on it.
import type { Role, Topic } from '../domain/chat';
import type { Language } from '../domain/language';

export { HISTORY_LIMIT, MESSAGE_LIMIT, ROLES, TOPICS } from '../domain/chat';
export { LANGUAGES } from '../domain/language';
export { countCodePoints, shorten } from '../domain/text';

export const ASSISTANT_PATH = '/assistant';

export interface AssistantRequest {
  /** The catalogue's English name. */
  country: string | null;
  topic: Topic | null;
  messages: { role: Role; text: string }[];
  language: Language;
  /** ISO codes. */
  visited: string[];
  wish: string[];
}

export interface Reply {
  text: string;
}

/** The body of every 4xx and 5xx answer. */
export interface Refusal {
  error: string;
}
