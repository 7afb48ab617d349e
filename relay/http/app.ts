import type { ServerResponse } from 'node:http';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { ASSISTANT_PATH } from '../../src/api/contract';
import type { Limits } from '../limits/limits';
import type { Log } from '../log';
import type { AskModel } from '../provider/model';
import { Refused } from '../refusal';
import { parseRequest } from '../request';
import type { Settings } from '../settings';
import { clientOf } from './client';
import {
  deadline,
  onlyJson,
  onlyOrigins,
  onlySmallBodies,
  type RelayEnv,
} from './guards';
import { answerRefusal, logOutcome } from './outcome';

/** Fires when nobody waits any more: the app hung up, or the deadline has answered it. */
function whenAbandoned(response: ServerResponse) {
  const controller = new AbortController();
  if (response.destroyed) {
    controller.abort();
  }
  response.once('close', () => controller.abort());
  return controller.signal;
}

export function createApp(
  settings: Settings,
  limits: Limits,
  askModel: AskModel,
  log: Log,
) {
  const app = new Hono<RelayEnv>({ strict: false });
  app.onError(answerRefusal);

  app.get('/health', async c => {
    await limits.checkHealth();
    return c.json({ status: 'ok' });
  });

  if (settings.allowedOrigins.length > 0) {
    app.use(
      cors({
        origin: settings.allowedOrigins,
        allowMethods: ['POST'],
        allowHeaders: ['Content-Type'],
        maxAge: 3600,
      }),
    );
  }
  app.use(logOutcome(log), onlyOrigins(settings.allowedOrigins));

  app.post(
    ASSISTANT_PATH,
    deadline(settings.timeoutMs),
    onlyJson,
    async (c, next) => {
      // Before the body, so that a client past its limit costs no reading or parsing.
      await limits.admitClient(
        clientOf(c.env.incoming, settings.trustedProxies),
      );
      await next();
    },
    onlySmallBodies,
    async c => {
      const request = parseRequest(await c.req.text());
      const reply = await limits.withinBudget(() =>
        askModel(request, whenAbandoned(c.env.outgoing)),
      );
      return c.json(reply);
    },
  );

  app.all(ASSISTANT_PATH, () => {
    throw new Refused('wrong-method', { headers: { Allow: 'POST' } });
  });
  app.all('*', () => {
    throw new Refused('not-found');
  });
  return app;
}
