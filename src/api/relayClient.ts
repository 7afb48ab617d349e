import { secondsInDay } from 'date-fns/constants';
import { MESSAGE_LIMIT } from '../domain/chat';
import { shorten, tidy } from '../domain/text';
import { ASSISTANT_PATH, type AssistantRequest, type Reply } from './contract';

const REPLY_TIMEOUT_MS = 30_000;

export interface AssistantClient {
  /** Rejects on a timeout, a refusal or a network failure. */
  send(request: AssistantRequest): Promise<Reply>;
}

/** A refusal that says when to ask again. */
export class RelayLimited extends Error {
  constructor(readonly seconds: number) {
    super(`The relay asks for a wait of ${seconds} s`);
  }
}

/** The relay gives seconds, and a day at most. A proxy before it may give a date. */
function secondsToRetry({ headers }: Response) {
  const value = headers.get('Retry-After') ?? '';
  const seconds = /^\d+$/.test(value)
    ? Number(value)
    : (Date.parse(value) - Date.now()) / 1000;
  return Math.min(seconds, secondsInDay);
}

export type Post = (
  url: string,
  init: RequestInit & { body: string; signal: AbortSignal },
) => Promise<Response>;

export function createRelayClient(
  address: string,
  post: Post = (url, init) => fetch(url, init),
): AssistantClient {
  // People give the address with or without a slash, or the path itself.
  const url = address.replace(/(\/assistant)?\/*$/, ASSISTANT_PATH);
  return {
    async send(request) {
      const abort = new AbortController();
      const timer = setTimeout(() => abort.abort(), REPLY_TIMEOUT_MS);
      try {
        const response = await post(url, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          credentials: 'omit',
          body: JSON.stringify(request),
          signal: abort.signal,
        });
        if (response.status === 429 && secondsToRetry(response) > 0) {
          throw new RelayLimited(secondsToRetry(response));
        }
        const { text } = await response.json();
        if (!response.ok || typeof text !== 'string' || !tidy(text)) {
          throw new Error(`The relay gave no answer (HTTP ${response.status})`);
        }
        return { text: shorten(tidy(text), MESSAGE_LIMIT) };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
