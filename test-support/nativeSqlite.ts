// NativeModules.SQLite in Node: the storage library's own JavaScript runs above
// it, and real SQLite with a real file below.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';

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
    const own = new DatabaseSync(disk.file);
    try {
      return execute(own, { sql, params }).rows;
    } finally {
      own.close();
    }
  },
};

function execute(database, { sql, params }) {
  const rows = database.prepare(sql).all(...params);
  return { rows: rows.map(row => ({ ...row })) };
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

function disconnect() {
  connection?.close();
  connection = undefined;
}

export const nativeSqlite = {
  async open(_options, opened, failed) {
    await null;
    disconnect();
    // As on a phone: foreign keys start off, and a new file gets its journal mode.
    connection = new DatabaseSync(disk.file, {
      enableForeignKeyConstraints: false,
    });
    try {
      if (connection.prepare('PRAGMA page_count').get().page_count === 0) {
        connection.exec(`PRAGMA journal_mode = ${disk.journalMode}`);
      }
      connection.exec('PRAGMA synchronous = OFF');
    } catch ({ message }) {
      disconnect();
      return failed(message);
    }
    opened();
  },
  async close(_options, closed) {
    await null;
    disconnect();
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
