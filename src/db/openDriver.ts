import SQLite, {
  type ResultSet,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import type { SqlDriver, Statement } from './driver';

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
      { name: 'journal.db', location: 'default' },
      resolve,
      reject,
    );
  })) as Database;

  return {
    query: (sql, params = []) =>
      new Promise((resolve, reject) => {
        // Outside a transaction the result is the first argument, whatever the types say.
        const done = (result: unknown) =>
          resolve((result as ResultSet).rows.raw());
        database.executeSql(sql, params, done, reject);
      }),
    // Not transaction(): an await inside it commits the first statement and drops the rest.
    transact: statements =>
      new Promise((resolve, reject) =>
        database.sqlBatch(statements, resolve, reject),
      ),
    close: () =>
      new Promise(resolve => {
        // The library refuses to close until a failed statement has left its queue.
        setTimeout(() => database.close(resolve, () => resolve()), 0);
      }),
  };
}
