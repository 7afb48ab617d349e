import SQLite, {
  type ResultSet,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import { DATABASE_NAME, type SqlDriver, type Statement } from './driver';
import { emptyOutbox } from './files';

// The library has this method; its published types do not.
type Database = SQLiteDatabase & {
  sqlBatch(
    statements: Statement[],
    done: () => void,
    failed: (error: unknown) => void,
  ): void;
};

export async function openDriver(): Promise<SqlDriver> {
  const database = (await new Promise<SQLiteDatabase>((resolve, reject) => {
    // On iOS, the default location is a folder that iCloud leaves out.
    SQLite.openDatabase(
      { name: DATABASE_NAME, location: 'default' },
      resolve,
      reject,
    );
  })) as Database;

  const query: SqlDriver['query'] = (sql, params = []) =>
    new Promise((resolve, reject) => {
      // Outside a transaction the result is the first argument, whatever the types say.
      const done = (result: unknown) =>
        resolve((result as ResultSet).rows.raw());
      database.executeSql(sql, params, done, reject);
    });

  return {
    query,
    // Not transaction(): an await inside it commits the first statement and drops the rest.
    transact: statements =>
      new Promise((resolve, reject) =>
        database.sqlBatch(statements, resolve, reject),
      ),
    // secure_delete zeroes the text, but a write-ahead log still holds old pages.
    dropOldCopies: () =>
      Promise.all([query('PRAGMA wal_checkpoint(TRUNCATE)'), emptyOutbox()]),
    close: () =>
      new Promise(resolve => {
        // The library refuses to close until a failed statement has left its queue.
        setTimeout(() => database.close(resolve, () => resolve()), 0);
      }),
  };
}
