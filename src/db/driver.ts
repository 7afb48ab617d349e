export const DATABASE_NAME = 'journal.db';

export type SqlValue = string | number | null;
export type Statement = [sql: string, params?: SqlValue[]];

/** What differs between the phone's SQLite and the browser's. One statement to a string. */
export interface SqlDriver {
  /** Runs outside any transaction. */
  query(sql: string, params?: SqlValue[]): Promise<unknown[]>;
  /** Stores all of the statements or none. */
  transact(statements: Statement[]): Promise<void>;
  /** Removes what may hold deleted text outside the database file. */
  dropOldCopies(): Promise<unknown>;
  close(): Promise<void>;
}

/** A file that the traveller has chosen, and that has not been read yet. */
export interface ChosenFile {
  size: number;
  text(): Promise<string>;
}

/** These last only as long as a connection, and write nothing to the file. */
export const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  // Older Android keeps its rollback journal, and the erased text in it, unless told this.
  'PRAGMA journal_size_limit = 0',
];
