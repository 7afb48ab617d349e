import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { Refused } from '../refusal';

export interface RelayEnv {
  Bindings: HttpBindings;
}
type Guard = MiddlewareHandler<RelayEnv>;

/**
 * CORS only hides the answer. Refusing the request also stops a page that has pointed
 * its own host name at this machine. Phones send no Origin.
 */
export const onlyOrigins =
  (allowed: string[]): Guard =>
  (c, next) => {
    const origin = c.req.header('Origin');
    if (origin !== undefined && !allowed.includes(origin)) {
      throw new Refused('origin-not-allowed');
    }
    return next();
  };

export const onlyJson: Guard = (c, next) => {
  if (!/^application\/json\s*(;|$)/i.test(c.req.header('Content-Type') ?? '')) {
    throw new Refused('not-json');
  }
  return next();
};

export const onlySmallBodies: Guard = bodyLimit({
  maxSize: 256 * 1024,
  onError: () => {
    throw new Refused('too-large');
  },
});

/** One clock for the upload, the limits and the provider's whole answer. */
export const deadline =
  (ms: number): Guard =>
  async (c, next) => {
    let timer: NodeJS.Timeout | undefined;
    const expiry = new Promise<never>((_, reject) => {
      timer = setTimeout(() => {
        const uploaded = c.env.incoming.complete;
        reject(new Refused(uploaded ? 'provider-timeout' : 'slow-upload'));
      }, ms);
    });
    await Promise.race([next(), expiry]).finally(() => clearTimeout(timer));
  };
