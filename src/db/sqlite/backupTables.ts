import type { Contents } from '../../domain/backup/format';
import type { Merge } from '../../domain/backup/merge';
import { CONVERSATION, MESSAGE, STAMP, WISH } from '../../domain/records';
import type { SqlDriver, SqlValue, Statement } from '../driver';
import { settingsStatements, settingsTable } from './settingsTable';

export interface BackupTables {
  /** Every row, those that the app cannot show included. */
  readContents(): Promise<Contents>;
  saveMerge(merge: Merge): Promise<void>;
}

const COLUMNS = {
  stamps: Object.keys(STAMP),
  wishes: Object.keys(WISH),
  conversations: Object.keys(CONVERSATION),
  messages: Object.keys(MESSAGE),
};
type Table = keyof typeof COLUMNS;

/** SQLite 3.9 binds at most 999 values to a statement. */
const ROWS_PER_INSERT = 100;

const valuesOf = (table: Table, row: object): SqlValue[] =>
  COLUMNS[table].map(column => Object(row)[column]);

function put(table: Table, rows: object[]) {
  const places = `(${COLUMNS[table].map(() => '?')})`;
  const statements: Statement[] = [];
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    const some = rows.slice(from, from + ROWS_PER_INSERT);
    statements.push([
      `INSERT OR REPLACE INTO ${table} (${COLUMNS[table]}) VALUES ${some.map(() => places)}`,
      some.flatMap(row => valuesOf(table, row)),
    ]);
  }
  return statements;
}

// In place: replacing a stamp would move it among its equals, and a chat would lose its messages.
const update = (table: Table, rows: { id: string }[]) =>
  rows.map((row): Statement => [
    `UPDATE ${table} SET ${COLUMNS[table].map(column => `${column} = ?`)} WHERE id = ?`,
    [...valuesOf(table, row), row.id],
  ]);

export function backupTables(driver: SqlDriver): BackupTables {
  const readAll = (table: Table) =>
    driver.query(`SELECT ${COLUMNS[table]} FROM ${table} ORDER BY rowid`);
  return {
    async readContents() {
      const [stamps, wishes, conversations, messages, settings] =
        await Promise.all([
          readAll('stamps'),
          readAll('wishes'),
          readAll('conversations'),
          readAll('messages'),
          settingsTable(driver).readSettings(),
        ]);
      return { stamps, wishes, conversations, messages, settings } as Contents;
    },

    saveMerge: merge =>
      driver.transact([
        ...put('stamps', merge.stamps.added),
        ...update('stamps', merge.stamps.updated),
        ...put('wishes', merge.wishes),
        ...merge.fulfilled.map((iso2): Statement => [
          'DELETE FROM wishes WHERE countryIso2 = ?',
          [iso2],
        ]),
        ...put('conversations', merge.conversations.added),
        ...update('conversations', merge.conversations.updated),
        ...put('messages', merge.messages),
        ...settingsStatements(merge.settings),
      ]),
  };
}
