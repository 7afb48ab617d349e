// Version 0.1.0 kept the whole database file as one value in IndexedDB.
import type { SAHPoolUtil } from '@sqlite.org/sqlite-wasm';

const DATABASE = 'country-visit-tracker';
const STORE = 'files';
const FILE_KEY = 'journal.db';
/** Set while a move is unfinished. It goes with the rest, in one step. */
const MOVING_KEY = 'moving';
/** The pool may rewrite the two bytes before this, which name the journal mode. */
const AFTER_JOURNAL_MODE = 20;

const resultOf = <Result>(request: IDBRequest<Result>) =>
  new Promise<Result>((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

async function inStore<Result>(
  mode: IDBTransactionMode,
  ask: (store: IDBObjectStore) => IDBRequest<Result>,
) {
  const database = await resultOf(indexedDB.open(DATABASE));
  try {
    const transaction = database.transaction(STORE, mode, {
      durability: 'strict',
    });
    const request = ask(transaction.objectStore(STORE));
    await new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
    });
    return request.result;
  } finally {
    database.close();
  }
}

export async function readReleasedCopy() {
  const databases = await indexedDB.databases();
  return databases.some(({ name }) => name === DATABASE)
    ? inStore<Uint8Array | undefined>('readonly', store => store.get(FILE_KEY))
    : undefined;
}

export async function deleteReleasedCopy() {
  await resultOf(indexedDB.deleteDatabase(DATABASE));
}

/**
 * Nothing writes to the new file until the old one is gone, so a move that was cut off
 * can start again. An old file that turns up after the move never replaces the journal.
 */
export async function moveReleasedCopy(
  bytes: Uint8Array,
  pool: SAHPoolUtil,
  path: string,
) {
  if (
    pool.getFileNames().includes(path) &&
    !(await inStore('readonly', store => store.get(MOVING_KEY)))
  ) {
    return;
  }
  await inStore('readwrite', store => store.put(true, MOVING_KEY));
  await pool.importDb(path, bytes);
  const copy = await pool.exportFile(path);
  if (
    copy.length !== bytes.length ||
    copy.some((byte, at) => at >= AFTER_JOURNAL_MODE && byte !== bytes[at])
  ) {
    throw new Error('The copy of the journal differs from it');
  }
  await deleteReleasedCopy();
}
