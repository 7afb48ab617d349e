// The patched library's JavaScript, against the answers that its native halves give.
import { NativeModules } from 'react-native';
import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';

type Answer = (value: unknown) => void;
type Batch = { executes: { sql: string }[] };
type Database = SQLiteDatabase & { sqlBatch(sql: string[]): Promise<unknown> };

let openFailure: string | undefined;
let batchFailure: string | undefined;
let failingSql: string | undefined;
let ran: string[];

function runUntilFailure({ executes }: Batch) {
  const results = [];
  for (const { sql } of executes) {
    if (sql === failingSql) {
      return [...results, { type: 'error', result: { message: 'disk full' } }];
    }
    ran.push(sql);
    results.push({ type: 'success', result: { rows: [] } });
  }
  return results;
}

let opened = 0;
const open = () =>
  SQLite.openDatabase({
    name: `${opened++}.db`,
    location: 'default',
  }) as Promise<Database>;

beforeEach(() => {
  openFailure = batchFailure = failingSql = undefined;
  ran = [];
  SQLite.enablePromise(true);
  NativeModules.SQLite = {
    open: (_: unknown, done: Answer, fail: Answer) =>
      setImmediate(() => (openFailure ? fail(openFailure) : done('opened'))),
    close: (_: unknown, done: Answer) => setImmediate(done, 'closed'),
    backgroundExecuteSqlBatch: (batch: Batch, done: Answer, fail: Answer) =>
      setImmediate(() =>
        batchFailure ? fail(batchFailure) : done(runUntilFailure(batch)),
      ),
  };
});

const failure = (message: string) => ({
  message: expect.stringContaining(message),
});

test('a failed open rejects with its reason', async () => {
  openFailure = 'file is not a database';
  await expect(open()).rejects.toMatchObject(failure(openFailure));
});

test('an error for a whole batch rejects, and the next batch runs', async () => {
  const db = await open();
  batchFailure = 'database has been closed';
  await expect(db.sqlBatch(['A'])).rejects.toMatchObject(failure(batchFailure));
  await expect(db.executeSql('A')).rejects.toMatchObject(failure(batchFailure));

  batchFailure = undefined;
  await db.sqlBatch(['B']);
  expect(ran).toEqual(['BEGIN', 'B', 'COMMIT']);
});

test('a batch that stops at a failure rolls back', async () => {
  const db = await open();
  failingSql = 'B';
  await expect(db.sqlBatch(['A', 'B', 'C'])).rejects.toMatchObject(
    failure('disk full'),
  );
  expect(ran).toEqual(['BEGIN', 'A', 'ROLLBACK']);
});

test("executeSql rejects when the library's own opening query fails", async () => {
  const db = await open();
  failingSql = 'SELECT 1';
  await expect(db.executeSql('A')).rejects.toMatchObject(failure('disk full'));
});

test('a closed database rejects', async () => {
  const db = await open();
  await db.close();
  await expect(db.executeSql('A')).rejects.toMatchObject(failure('not open'));
  await expect(db.sqlBatch(['A'])).rejects.toMatchObject(failure('not open'));
});
