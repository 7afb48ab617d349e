import { wrap } from 'comlink';
import type { SqliteWorker } from './sqlite.worker';

export const sqliteWorker = wrap<SqliteWorker>(
  new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
    type: 'module',
  }),
);
