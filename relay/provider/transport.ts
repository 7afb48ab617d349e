import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { ClientOptions } from 'openai';
import { readBody } from '../readBody';
import type { Settings } from '../settings';

const LARGEST_ANSWER_BYTES = 1024 * 1024;
/** Many servers drop an idle connection at 5 s, and a call sent just then would fail. */
const IDLE_MS = 4000;

async function responseFrom(answer: IncomingMessage) {
  const body = await readBody(answer, LARGEST_ANSWER_BYTES);
  if (body === undefined) {
    answer.destroy();
    throw Object.assign(new Error('The answer is too large.'), {
      code: 'ANSWER_TOO_LARGE',
    });
  }
  return new Response(body || null, {
    status: answer.statusCode,
    headers: { 'Content-Type': answer.headers['content-type'] ?? '' },
  });
}

/**
 * The client library's `fetch`. It replaces the library's headers, which take in
 * OPENAI_* variables and describe this machine, follows no redirect, and bounds the answer.
 */
export function createTransport({
  url,
  key,
}: Settings['provider']): ClientOptions['fetch'] {
  const protocol = url.startsWith('https:') ? https : http;
  const agent = new protocol.Agent({ keepAlive: true, timeout: IDLE_MS });
  const headers = {
    Accept: 'application/json',
    'Accept-Encoding': 'identity',
    'Content-Type': 'application/json',
    'User-Agent': 'country-visit-tracker-relay',
    ...(key && { Authorization: `Bearer ${key}` }),
  };
  return (endpoint, { method, body, signal } = {}) =>
    new Promise<IncomingMessage>((resolve, reject) => {
      const options = { method, headers, agent, signal: signal ?? undefined };
      protocol
        .request(String(endpoint), options, resolve)
        .on('error', reject)
        .end(body);
    }).then(responseFrom);
}
