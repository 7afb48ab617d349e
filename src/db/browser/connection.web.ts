import { wrap } from 'comlink';
import { StorageError } from '../../domain/storageProblem';
import type { SqliteWorker } from './sqlite.worker';

let connection: ReturnType<typeof connect> | undefined;

async function connect() {
  const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
    type: 'module',
  });
  const sqlite = wrap<SqliteWorker>(worker);
  try {
    await new Promise((resolve, reject) => {
      worker.onerror = reject;
      sqlite.load().then(resolve, reject);
    });
  } catch {
    // A worker never asks twice for what it failed to fetch, so Retry needs a new one.
    worker.terminate();
    connection = undefined;
    throw new StorageError('download');
  }
  return sqlite;
}

/** The worker, once it has SQLite. */
export const sqliteWorker = () => (connection ??= connect());
