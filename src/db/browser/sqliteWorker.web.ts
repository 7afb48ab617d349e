import { wrap } from 'comlink';
import type { SqliteWorker } from './sqlite.worker';

function start() {
  const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
    type: 'module',
  });
  const sqlite = wrap<SqliteWorker>(worker);
  const notFetched = new Promise<'download'>(resolve => {
    worker.onerror = () => resolve('download');
  });
  return {
    sqlite,
    notFetched,
    /** Resolves once the worker runs, or cannot. */
    started: Promise.race([sqlite.ping(), notFetched]),
    end() {
      worker.terminate();
      running = undefined;
    },
  };
}

let running: ReturnType<typeof start> | undefined;

export const sqliteWorker = () => (running ??= start());
