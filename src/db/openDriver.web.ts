import { sqliteWorker } from './browser/sqliteWorker.web';
import type { SqlDriver } from './driver';
import { StorageError } from '../domain/storageProblem';

export async function openDriver(): Promise<SqlDriver> {
  if (!(await sqliteWorker.open())) {
    throw new StorageError('busy');
  }
  return {
    query: (sql, params) => sqliteWorker.query(sql, params),
    transact: statements => sqliteWorker.transact(statements),
    close: () => sqliteWorker.close(),
  };
}
