// NativeModules.SQLite on better-sqlite3: the storage library's own JavaScript runs above
// it, and real SQLite with a real file below.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';

const folder = mkdtempSync(path.join(tmpdir(), 'journal-'));
afterAll(() => rmSync(folder, { recursive: true }));

let connection;
let filesMade = 0;

export const disk = {
  file: '',
  /** WAL on iOS and newer Android, PERSIST on older Android. */
  journalMode: 'WAL',
  /** While set, statements that match it fail. */
  failing: null,
  /** While set, each COMMIT waits for it. */
  holdCommit: null,

  /** A fresh install. */
  wipe() {
    disk.file = path.join(folder, `${filesMade++}.db`);
    disk.journalMode = 'WAL';
    disk.failing = null;
    disk.holdCommit = null;
  },

  /** The database and its journals, end to end. */
  bytes: () =>
    Buffer.concat(
      ['', '-wal', '-journal']
        .map(ending => disk.file + ending)
        .filter(existsSync)
        .map(file => readFileSync(file)),
    ),

  /** Reads or writes behind the app's back. */
  run(sql, ...params) {
    const own = new Database(disk.file);
    try {
      return execute(own, { sql, params }).rows;
    } finally {
      own.close();
    }
  },
};

function execute(database, { sql, params }) {
  const statement = database.prepare(sql);
  return statement.reader
    ? { rows: statement.all(params), rowsAffected: 0 }
    : { rows: [], rowsAffected: statement.run(params).changes };
}

function runBatch(statements) {
  return statements.map(statement => {
    try {
      if (disk.failing?.test(statement.sql)) {
        throw new Error('database or disk is full');
      }
      return { type: 'success', result: execute(connection, statement) };
    } catch ({ message }) {
      return { type: 'error', result: { message, code: 0 } };
    }
  });
}

export const nativeSqlite = {
  async open(_options, opened, failed) {
    await null;
    connection?.close();
    connection = new Database(disk.file);
    try {
      // As on a phone: a new file gets its journal mode, and foreign keys start off.
      if (connection.pragma('page_count', { simple: true }) === 0) {
        connection.pragma(`journal_mode = ${disk.journalMode}`);
      }
      connection.pragma('foreign_keys = OFF');
      connection.pragma('synchronous = OFF');
    } catch ({ message }) {
      return failed(message);
    }
    opened();
  },
  async close(_options, closed) {
    await null;
    connection.close();
    closed();
  },
  async backgroundExecuteSqlBatch({ executes }, done) {
    await (executes.some(({ sql }) => sql === 'COMMIT')
      ? disk.holdCommit
      : null);
    done(runBatch(executes));
  },
};

/** The library remembers its open files until the process ends. */
export function forgetOpenFiles() {
  const {
    SQLitePlugin,
  } = require('react-native-sqlite-storage/lib/sqlite.core');
  delete SQLitePlugin.prototype.openDBs['journal.db'];
}
