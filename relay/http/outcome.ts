import type { ErrorHandler, MiddlewareHandler } from 'hono';
import type { Refusal } from '../../src/api/contract';
import { nameOfError, type Log } from '../log';
import { Refused } from '../refusal';
import type { RelayEnv } from './guards';

const asRefused = (error: Error) =>
  error instanceof Refused
    ? error
    : new Refused('internal-error', { detail: nameOfError(error) });

export const answerRefusal: ErrorHandler<RelayEnv> = (error, c) => {
  const { message, status, particulars } = asRefused(error);
  const body: Refusal = { error: message };
  return c.json(body, status, particulars.headers);
};

export const logOutcome =
  (log: Log): MiddlewareHandler<RelayEnv> =>
  async (c, next) => {
    const started = performance.now();
    await next();
    const ms = Math.round(performance.now() - started);
    if (c.env.outgoing.destroyed) {
      log({ event: 'hung-up', ms });
    } else if (c.error) {
      const { reason, status, particulars } = asRefused(c.error);
      log({ event: reason, status, detail: particulars.detail, ms });
    } else {
      log({ event: 'answered', status: c.res.status, ms });
    }
  };
