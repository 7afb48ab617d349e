import { openDriver } from '../db/openDriver';
import type { Repository } from '../db/repository';
import { openSqliteRepository } from '../db/sqlite/openSqliteRepository';

/** A write that takes longer counts as failed. */
const WRITE_TIMEOUT_MS = 8000;

/** Set before any screen is shown. */
export let repository: Repository;

export async function openDatabase() {
  repository = await openSqliteRepository(await openDriver());
}

/**
 * Runs a write and the reads that put it on screen, and tells whether they finished
 * in time. A late one still reaches the screen, and repeating it does no harm.
 */
export function commit(writeThenRead: () => Promise<unknown>) {
  return new Promise<boolean>(resolve => {
    const timer = setTimeout(() => resolve(false), WRITE_TIMEOUT_MS);
    writeThenRead()
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });
}
