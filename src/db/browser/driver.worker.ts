// SQLite for the browser: its makers' WebAssembly build, on a file in the origin's private folder.
import initSqlite, {
  type SAHPoolUtil,
  type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import { StorageError } from '../../domain/storageProblem';
import { DATABASE_NAME, type SqlDriver, type Statement } from '../driver';
import {
  deleteReleasedCopy,
  moveReleasedCopy,
  readReleasedCopy,
} from './releasedCopy.worker';

const PATH = `/${DATABASE_NAME}`;
/** The database and its rollback journal. */
const FILE_COUNT = 2;
/** After a reload, the old page takes a moment to let go of the lock, and then of the files. */
const HANDOVER_MS = 1500;
const POOL_OPTIONS = {
  directory: 'journal',
  initialCapacity: FILE_COUNT,
  // Without this, failing to open the files deletes them.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

// The ways of storing that are not used would each start a worker, or warn that they cannot.
Object.assign(globalThis, {
  sqlite3ApiConfig: {
    disable: { vfs: { kvvfs: true, opfs: true, 'opfs-wl': true } },
  },
});
let sqlite: Sqlite3Static;
let ownsFile = false;
let pool: SAHPoolUtil;

/** Only one tab can have the file open. It keeps the lock for life. */
function claimFile() {
  return new Promise<boolean>(resolve => {
    navigator.locks
      .request(
        DATABASE_NAME,
        { signal: AbortSignal.timeout(HANDOVER_MS) },
        () => {
          resolve(true);
          return new Promise(() => {});
        },
      )
      .catch(() => resolve(false));
  });
}

async function openPool(deadline = Date.now() + HANDOVER_MS) {
  try {
    pool = await sqlite.installOpfsSAHPoolVfs(POOL_OPTIONS);
  } catch (error) {
    const held = Object(error).name === 'NoModificationAllowedError';
    if (!held || Date.now() > deadline) {
      throw error;
    }
    await new Promise(resolve => setTimeout(resolve, 50));
    await openPool(deadline);
  }
  await pool.reserveMinimumCapacity(FILE_COUNT);
}

export async function openDriver(): Promise<SqlDriver> {
  sqlite ??= await initSqlite().catch(() => {
    throw new StorageError('download');
  });
  ownsFile ||= await claimFile();
  if (!ownsFile) {
    throw new StorageError('busy');
  }
  const [released] = await Promise.all([readReleasedCopy(), openPool()]);
  if (released) {
    await moveReleasedCopy(released, pool, PATH);
  }
  const database = new pool.OpfsSAHPoolDb(PATH);
  // With no other reader, SQLite need not look at the file again before each statement.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');

  const run = ([sql, params]: Statement) =>
    database.selectObjects(sql, params?.length ? params : undefined);

  return {
    query: async (...statement) => run(statement),
    async transact(statements) {
      try {
        database.exec('BEGIN');
        statements.forEach(run);
        database.exec('COMMIT');
      } catch (error) {
        // A full disk ends the transaction itself, and a second rollback would hide the cause.
        if (!sqlite.capi.sqlite3_get_autocommit(database)) {
          database.exec('ROLLBACK');
        }
        throw error;
      }
    },
    dropOldCopies: deleteReleasedCopy,
    close: async () => database.close(),
  };
}

/** A damaged file may never have left IndexedDB. */
export const readFile = () =>
  pool.getFileNames().includes(PATH)
    ? pool.exportFile(PATH)
    : readReleasedCopy();

export async function deleteFile() {
  await deleteReleasedCopy();
  pool.getFileNames().forEach(name => pool.unlink(name));
}
