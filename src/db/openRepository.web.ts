import { StorageError } from '../domain/storageProblem';
import { sqliteWorker } from './browser/sqliteWorker.web';
import type { Repository } from './repository';

/** The repository lives in the worker, so it opens while this thread runs the screens' code. */
export async function openRepository(): Promise<Repository> {
  const { sqlite, notFetched, end } = sqliteWorker();
  const opened = await Promise.race([sqlite.open(), notFetched]);
  if (typeof opened !== 'string') {
    return opened;
  }
  if (opened === 'download') {
    // A worker never asks twice for what it failed to fetch, so Retry needs a new one.
    end();
  }
  throw new StorageError(opened);
}
