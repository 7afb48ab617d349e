import { createApp } from './http/app';
import { listen, type RunningServer } from './http/server';
import { createLimits } from './limits/limits';
import { createMemoryStore } from './limits/memoryStore';
import { connectRedisStore } from './limits/redisStore';
import type { Log } from './log';
import { connectModel } from './provider/model';
import { readSettings, type Environment } from './settings';

/** Rejects with an error that names the setting at fault. */
export async function startRelay(
  environment: Environment,
  log: Log,
): Promise<RunningServer> {
  const settings = readSettings(environment);
  const askModel = connectModel(settings.provider);
  const { redisUrl } = settings.limits;
  const store = redisUrl
    ? await connectRedisStore(redisUrl, settings.timeoutMs, log)
    : createMemoryStore();
  const limits = createLimits(settings.limits, store);
  const app = createApp(settings, limits, askModel, log);

  const server = await listen(app.fetch, settings.host, settings.port).catch(
    error => {
      store.close();
      throw error;
    },
  );
  log({ event: 'listening', url: server.url });

  return {
    url: server.url,
    async close() {
      await server.close();
      store.close();
      log({ event: 'stopped' });
    },
  };
}
