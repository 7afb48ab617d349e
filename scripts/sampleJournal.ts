// Made-up journals, as SQLite files, for screenshots, browser tests and benchmarks.
import type { Page } from '@playwright/test';
import Database from 'better-sqlite3';
import { MIGRATIONS } from '../src/db/migrations';

export interface SampleJournal {
  stamps?: [iso2: string, date: string, note?: string][];
  wishes?: string[];
  /** Questions and replies in turn. */
  chats?: { iso2: string | null; messages: string[] }[];
  theme?: string;
  language?: string;
}

export function journalFile(journal: SampleJournal) {
  const database = new Database(':memory:');
  const time = '2025-01-01T12:00:00.000Z';
  const insert = (table: string, ...values: unknown[]) =>
    database
      .prepare(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`)
      .run(values);

  database.exec(MIGRATIONS.flat().join(';'));
  database.pragma(`user_version = ${MIGRATIONS.length}`);
  journal.stamps?.forEach(([iso2, date, note = null], n) =>
    insert('stamps', null, `stamp-${n}`, iso2, date, note, time, time, 'day'),
  );
  journal.wishes?.forEach(iso2 => insert('wishes', iso2, time));
  journal.chats?.forEach(({ iso2, messages }, n) => {
    insert('conversations', null, `chat-${n}`, iso2, messages[0], time, time);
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
  return database.serialize();
}

/** Puts a file where the browser build keeps its database, or with none reads the one there. */
export async function storedFile(page: Page, file?: Buffer, site = '') {
  // A page of the same origin that does not start the app.
  await page.goto(`${site}/icon.svg`);
  const base64 = await page.evaluate(
    given =>
      new Promise<string>(resolve => {
        const opening = indexedDB.open('country-visit-tracker');
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore('files');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('files', 'readwrite');
          const files = transaction.objectStore('files');
          if (given !== undefined) {
            files.put(
              Uint8Array.from(atob(given), char => char.charCodeAt(0)),
              'journal.db',
            );
          }
          const reading = files.get('journal.db');
          transaction.oncomplete = () => {
            opening.result.close();
            resolve(
              btoa(
                Array.from<number, string>(reading.result, byte =>
                  String.fromCharCode(byte),
                ).join(''),
              ),
            );
          };
        };
      }),
    file?.toString('base64'),
  );
  return Buffer.from(base64, 'base64');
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
