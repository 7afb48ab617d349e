export type StorageProblem =
  'corrupt' | 'newer' | 'busy' | 'download' | 'unavailable';

export class StorageError extends Error {
  constructor(readonly problem: StorageProblem) {
    super(`The database is ${problem}`);
  }
}

/** Why the database did not open. Drivers report SQLite's errors only as text. */
export function problemBehind(error: unknown): StorageProblem {
  if (error instanceof StorageError) {
    return error.problem;
  }
  const { message } = Object(error);
  return /not a database|an SQLite3 (db|database)|malformed|corrupt|no such (table|column)/i.test(
    message,
  )
    ? 'corrupt'
    : 'unavailable';
}
