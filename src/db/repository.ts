import type { BackupTables } from './sqlite/backupTables';
import type { ChatTables } from './sqlite/chatTables';
import type { JournalTables } from './sqlite/journalTables';
import type { SettingsTable } from './sqlite/settingsTable';

/** Every write is atomic and can be repeated with the same result. */
export interface Repository
  extends JournalTables, ChatTables, SettingsTable, BackupTables {
  eraseAll(): Promise<void>;
  /** After an erase, removes what may still hold its text. */
  dropOldCopies(): Promise<unknown>;
  close(): Promise<void>;
}
