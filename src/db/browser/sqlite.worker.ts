// SQLite for the browser: sql.js in memory, with the whole file put in IndexedDB at each commit.
import { expose } from 'comlink';
import { createStore, get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { CONNECTION_PRAGMAS, type SqlValue, type Statement } from '../driver';

const FILE_NAME = 'journal.db';
/** After a reload, the old page takes a moment to let go of the lock. */
const LOCK_WAIT_MS = 1500;

const files = createStore('country-visit-tracker', 'files');
const engine = initSqlJs({ locateFile: () => wasmUrl });
let database: Database;
let ownsFile = false;

/** Each tab has its own copy in memory, so only one may ever write. It keeps the lock for life. */
function claimFile() {
  return new Promise<boolean>(resolve => {
    navigator.locks
      .request(FILE_NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

async function loadStoredFile() {
  const [sqlite, bytes] = await Promise.all([
    engine,
    get<Uint8Array>(FILE_NAME, files),
  ]);
  database = new sqlite.Database(bytes);
}

const restorePragmas = () =>
  CONNECTION_PRAGMAS.forEach(pragma => database.run(pragma));

// One call at a time, so that no read sees a commit before it is stored.
let queue: Promise<unknown> = Promise.resolve();
function inTurn<Args extends unknown[], Result>(
  job: (...args: Args) => Promise<Result>,
) {
  return (...args: Args) => {
    const result = queue.then(() => job(...args));
    queue = result.catch(() => {});
    return result;
  };
}

const api = {
  /** False when another tab has the file. */
  open: inTurn(async () => {
    ownsFile ||= await claimFile();
    if (ownsFile) {
      await loadStoredFile();
    }
    return ownsFile;
  }),

  query: inTurn(async (sql: string, params?: SqlValue[]) =>
    database
      .exec(sql, params)
      .flatMap(({ columns, values }) =>
        values.map(row =>
          Object.fromEntries(columns.map((name, i) => [name, row[i]])),
        ),
      ),
  ),

  transact: inTurn(async (statements: Statement[]) => {
    try {
      database.run('BEGIN');
      statements.forEach(([sql, params]) => database.run(sql, params));
      database.run('COMMIT');
      await set(FILE_NAME, database.export(), files);
    } catch (error) {
      // Memory may now be ahead of what is stored.
      database.close();
      await loadStoredFile();
      restorePragmas();
      throw error;
    }
    // An export reopens the connection.
    restorePragmas();
  }),

  close: inTurn(async () => database.close()),
};

export type SqliteWorker = typeof api;
expose(api);
