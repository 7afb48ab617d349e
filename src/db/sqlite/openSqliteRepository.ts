import { CONNECTION_PRAGMAS, type SqlDriver } from '../driver';
import { migrate } from '../migrations';
import type { Repository } from '../repository';
import { backupTables } from './backupTables';
import { chatTables } from './chatTables';
import { journalTables } from './journalTables';
import { settingsTable } from './settingsTable';

export async function openSqliteRepository(
  driver: SqlDriver,
): Promise<Repository> {
  try {
    await Promise.all(CONNECTION_PRAGMAS.map(pragma => driver.query(pragma)));
    await migrate(driver);
  } catch (error) {
    // Let go of the file, so that Retry reads it afresh.
    await driver.close();
    throw error;
  }
  return {
    ...journalTables(driver),
    ...chatTables(driver),
    ...settingsTable(driver),
    ...backupTables(driver),

    eraseAll: () =>
      driver.transact([
        ['DELETE FROM stamps'],
        ['DELETE FROM wishes'],
        ['DELETE FROM messages'],
        ['DELETE FROM conversations'],
        ['DELETE FROM sends'],
        ['DELETE FROM settings'],
        ['INSERT INTO settings DEFAULT VALUES'],
      ]),
    dropOldCopies: driver.dropOldCopies,
    close: driver.close,
  };
}
