// Made-up journals, as SQLite files, for screenshots, browser tests and benchmarks.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import { MIGRATIONS } from '../src/db/migrations';
import { titleFor } from '../src/domain/chat';

export { storedFile } from './browserStorage';

export interface SampleJournal {
  stamps?: [iso2: string, date: string, note?: string, precision?: string][];
  wishes?: string[];
  /** Questions and replies in turn. */
  chats?: { iso2: string | null; messages: string[] }[];
  theme?: string;
  language?: string;
}

export function journalFile(journal: SampleJournal) {
  const folder = mkdtempSync(path.join(tmpdir(), 'journal-'));
  const file = path.join(folder, 'journal.db');
  const database = new DatabaseSync(file);
  const time = '2025-01-01T12:00:00.000Z';
  const insert = (table: string, ...values: (string | null)[]) =>
    database
      .prepare(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`)
      .run(...values);

  database.exec(`BEGIN; PRAGMA user_version = ${MIGRATIONS.length}`);
  database.exec(MIGRATIONS.flat().join(';'));
  journal.stamps?.forEach(([iso2, date, note = null, precision = 'day'], n) =>
    insert(
      'stamps',
      null,
      `stamp-${n}`,
      iso2,
      date,
      note,
      time,
      time,
      precision,
    ),
  );
  journal.wishes?.forEach(iso2 => insert('wishes', iso2, time));
  journal.chats?.forEach(({ iso2, messages }, n) => {
    insert(
      'conversations',
      null,
      `chat-${n}`,
      iso2,
      titleFor(messages[0]),
      time,
      time,
    );
    messages.forEach((text, m) =>
      insert(
        'messages',
        null,
        `message-${n}-${m}`,
        `chat-${n}`,
        m % 2 ? 'assistant' : 'user',
        text,
        'sent',
        time,
        m % 2 ? null : iso2,
        null,
      ),
    );
  });
  database
    .prepare('UPDATE settings SET theme = ?, language = ?')
    .run(journal.theme ?? 'system', journal.language ?? 'system');
  database.exec('COMMIT');
  database.close();
  const bytes = readFileSync(file);
  rmSync(folder, { recursive: true });
  return bytes;
}

export const TRAVELLER: SampleJournal = {
  stamps: [
    ['FR', '2024-01-02', 'New Year in Lyon'],
    ['FR', '2023-05-14', 'First time in Paris'],
    ['JP', '2025-04-03', 'Cherry blossom in Kyoto'],
    ['KR', '2025-04-12'],
    ['PE', '2024-09-20', 'Four days on the Inca Trail'],
    ...'GB IE ES PT IT'
      .split(' ')
      .map((iso2, n): [string, string] => [iso2, `2019-0${n + 3}-11`]),
    ...'DE NL BE CH AT GR IS'
      .split(' ')
      .map((iso2, n): [string, string] => [iso2, `2021-0${n + 2}-06`]),
    ...'US MA ZA TH VN SG AU'
      .split(' ')
      .map((iso2, n): [string, string] => [iso2, `2022-0${n + 1}-18`]),
  ],
  wishes: 'CA NO TR IN KE AR NZ MV CR'.split(' '),
  chats: [
    {
      iso2: 'PE',
      messages: [
        'Best time to visit Peru?',
        'This is a sample reply, not travel advice. Connect a relay to get real answers.',
      ],
    },
  ],
};
