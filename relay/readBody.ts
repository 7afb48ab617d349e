import type { IncomingMessage } from 'node:http';

/**
 * Resolves to nothing as soon as the body is known to pass `maxBytes`, and leaves the
 * connection open. Node's own streams are used because web streams cost more than
 * all the rest of a request.
 */
export async function readBody(message: IncomingMessage, maxBytes: number) {
  if (Number(message.headers['content-length']) > maxBytes) {
    return undefined;
  }
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of message.iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    if (size > maxBytes) {
      return undefined;
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}
