import { StorageError } from '../domain/storageProblem';
import { sqliteWorker } from './browser/connection.web';
import type { SqlDriver } from './driver';

export async function openDriver(): Promise<SqlDriver> {
  const sqlite = await sqliteWorker();
  if (!(await sqlite.open())) {
    throw new StorageError('busy');
  }
  return {
    query: (sql, params) => sqlite.query(sql, params),
    transact: statements => sqlite.transact(statements),
    dropOldCopies: () => sqlite.deleteReleasedCopy(),
    close: () => sqlite.close(),
  };
}
