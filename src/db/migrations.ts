import type { SqlDriver, Statement } from './driver';
import { StorageError } from '../domain/storageProblem';

// Entry n takes the database from version n to n + 1. A released entry never changes.
// Android 7 has SQLite 3.9, which bounds all of the SQL in this folder.
// `seq` is the order of insertion, which settles ties.
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE stamps (
      seq INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      countryIso2 TEXT NOT NULL,
      visitDate TEXT NOT NULL,
      note TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    'CREATE INDEX stampsByCountry ON stamps (countryIso2, visitDate)',
    'CREATE INDEX stampsByDate ON stamps (visitDate, createdAt)',
    'CREATE INDEX stampsByUpdate ON stamps (updatedAt)',
    `CREATE TABLE wishes (
      countryIso2 TEXT NOT NULL PRIMARY KEY,
      addedAt TEXT NOT NULL
    )`,
    `CREATE TABLE conversations (
      seq INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      countryIso2 TEXT,
      title TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    `CREATE TABLE messages (
      seq INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      conversationId TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
      role TEXT NOT NULL,
      text TEXT NOT NULL,
      status TEXT NOT NULL,
      createdAt TEXT NOT NULL
    )`,
    'CREATE INDEX messagesByConversation ON messages (conversationId)',
    'CREATE TABLE sends (sentAt TEXT NOT NULL)',
    `CREATE TABLE settings (
      theme TEXT NOT NULL DEFAULT 'system',
      language TEXT NOT NULL DEFAULT 'system',
      pickerContinent TEXT NOT NULL DEFAULT 'any',
      pickerExcludeVisited INTEGER NOT NULL DEFAULT 1
    )`,
    'INSERT INTO settings DEFAULT VALUES',
  ],
  [
    "ALTER TABLE stamps ADD COLUMN precision TEXT NOT NULL DEFAULT 'day'",
    'DROP INDEX stampsByUpdate',
  ],
  [
    'ALTER TABLE messages ADD COLUMN countryIso2 TEXT',
    'ALTER TABLE messages ADD COLUMN topic TEXT',
    `UPDATE messages SET countryIso2 =
      (SELECT countryIso2 FROM conversations WHERE id = conversationId)
     WHERE role = 'user'`,
  ],
];

async function readPragma(driver: SqlDriver, pragma: string) {
  const [row] = await driver.query(`PRAGMA ${pragma}`);
  return Object.values(Object(row))[0];
}

/** Brings the schema up to date. It writes nothing to a newer or damaged database. */
export async function migrate(driver: SqlDriver, migrations = MIGRATIONS) {
  const version = Number(await readPragma(driver, 'user_version'));
  if (version > migrations.length) {
    throw new StorageError('newer');
  }
  if ((await readPragma(driver, 'quick_check(1)')) !== 'ok') {
    throw new StorageError('corrupt');
  }
  if (version < migrations.length) {
    await driver.transact(
      [
        ...migrations.slice(version).flat(),
        `PRAGMA user_version = ${migrations.length}`,
      ].map((sql): Statement => [sql]),
    );
  }
}
