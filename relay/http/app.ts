import type { IncomingMessage } from 'node:http';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { ASSISTANT_PATH } from '../../src/api/contract';
import type { Limits } from '../limits/limits';
import type { Log } from '../log';
import type { AskModel } from '../provider/model';
import { readBody } from '../readBody';
import { Refused } from '../refusal';
import { parseRequest } from '../request';
import type { Settings } from '../settings';
import { clientOf } from './client';
import { withinDeadline } from './deadline';
import { onlyJson, onlyOrigins, type RelayEnv } from './guards';
import { answerRefusal, logOutcome } from './outcome';

const LARGEST_BODY_BYTES = 256 * 1024;

export function createApp(
  settings: Settings,
  limits: Limits,
  askModel: AskModel,
  log: Log,
) {
  async function answer(incoming: IncomingMessage, signal: AbortSignal) {
    // Before the body, so that a client past its limit costs no reading or parsing.
    await limits.admitClient(clientOf(incoming, settings.trustedProxies));
    const body = await readBody(incoming, LARGEST_BODY_BYTES);
    if (body === undefined) {
      throw new Refused('too-large');
    }
    const request = parseRequest(body);
    return limits.withinBudget(() => askModel(request, signal));
  }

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
        exposeHeaders: ['Retry-After'],
        maxAge: 3600,
      }),
    );
  }
  app.use(logOutcome(log), onlyOrigins(settings.allowedOrigins));

  app.post(ASSISTANT_PATH, onlyJson, async c => {
    const reply = await withinDeadline(c.env, settings.timeoutMs, signal =>
      answer(c.env.incoming, signal),
    );
    return c.json(reply);
  });
  app.all(ASSISTANT_PATH, () => {
    throw new Refused('wrong-method', { headers: { Allow: 'POST' } });
  });
  app.all('*', () => {
    throw new Refused('not-found');
  });
  return app;
}
