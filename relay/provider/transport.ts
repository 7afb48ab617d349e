import type { ClientOptions } from 'openai';

const LARGEST_ANSWER_BYTES = 1024 * 1024;

function sizeGuard() {
  let size = 0;
  return new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      size += chunk.length;
      if (size > LARGEST_ANSWER_BYTES) {
        throw Object.assign(new Error('The answer is too large.'), {
          code: 'ANSWER_TOO_LARGE',
        });
      }
      stream.enqueue(chunk);
    },
  });
}

/**
 * The client library's `fetch`. It replaces the library's headers, which take in
 * OPENAI_* variables and describe this machine, follows no redirect, and bounds the answer.
 */
export function createTransport(key?: string): ClientOptions['fetch'] {
  const headers = {
    Accept: 'application/json',
    'Content-Type': 'application/json',
    ...(key && { Authorization: `Bearer ${key}` }),
  };
  return async (url, init) => {
    const answer = await fetch(url, { ...init, headers, redirect: 'manual' });
    const body = answer.body?.pipeThrough(sizeGuard(), {
      signal: init?.signal ?? undefined,
    });
    return new Response(body, answer);
  };
}
