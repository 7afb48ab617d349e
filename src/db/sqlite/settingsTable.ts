import {
  DEFAULT_SETTINGS,
  knownSettings,
  type Settings,
} from '../../domain/settings';
import type { SqlDriver, Statement } from '../driver';

export interface SettingsTable {
  readSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

const COLUMNS = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];

export const settingsStatements = (changes: Partial<Settings>): Statement[] => [
  [
    "INSERT INTO settings (theme) SELECT 'system' WHERE NOT EXISTS (SELECT 1 FROM settings)",
  ],
  ...COLUMNS.flatMap((column): Statement[] => {
    const value = changes[column];
    const stored = typeof value === 'boolean' ? Number(value) : value;
    return stored === undefined
      ? []
      : [[`UPDATE settings SET ${column} = ?`, [stored]]];
  }),
];

export function settingsTable({ query, transact }: SqlDriver): SettingsTable {
  return {
    async readSettings() {
      const [row] = await query(`SELECT ${COLUMNS.join(', ')} FROM settings`);
      const stored = Object(row);
      return knownSettings({
        ...stored,
        pickerExcludeVisited: stored.pickerExcludeVisited !== 0,
      });
    },

    updateSettings: changes => transact(settingsStatements(changes)),
  };
}
