import type { HttpBindings } from '@hono/node-server';
import { Refused } from '../refusal';

/**
 * One clock for the upload, the limits and the provider's whole answer.
 * The signal fires once nobody waits for `work`: time is up, or the app hung up.
 */
export async function withinDeadline<Result>(
  { incoming, outgoing }: HttpBindings,
  ms: number,
  work: (signal: AbortSignal) => Promise<Result>,
) {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  outgoing.once('close', cancel);

  let timer: NodeJS.Timeout | undefined;
  const expiry = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(
        new Refused(incoming.complete ? 'provider-timeout' : 'slow-upload'),
      );
      cancel();
    }, ms);
  });
  try {
    return await Promise.race([work(controller.signal), expiry]);
  } finally {
    clearTimeout(timer);
    outgoing.off('close', cancel);
  }
}
