import { wrap } from 'comlink';
import type { SqliteWorker } from './sqlite.worker';

function start() {
  const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
    type: 'module',
  });
  return {
    sqlite: wrap<SqliteWorker>(worker),
    notFetched: new Promise<'download'>(resolve => {
      worker.onerror = () => resolve('download');
    }),
    end() {
      worker.terminate();
      running = undefined;
    },
  };
}

let running: ReturnType<typeof start> | undefined;

export const sqliteWorker = () => (running ??= start());
