import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { SqlDriver, Statement } from '../driver';

export interface SettingsTable {
  readSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

const COLUMNS = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];

export function settingsTable({ query, transact }: SqlDriver): SettingsTable {
  return {
    async readSettings() {
      const [row] = (await query(
        `SELECT ${COLUMNS.join(', ')} FROM settings`,
      )) as Settings[];
      return {
        ...row,
        pickerExcludeVisited: Boolean(row.pickerExcludeVisited),
      };
    },

    updateSettings: changes =>
      transact(
        COLUMNS.flatMap((column): Statement[] => {
          const value = changes[column];
          const stored = typeof value === 'boolean' ? Number(value) : value;
          return stored === undefined
            ? []
            : [[`UPDATE settings SET ${column} = ?`, [stored]]];
        }),
      ),
  };
}
