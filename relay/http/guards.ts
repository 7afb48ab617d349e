import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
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
