import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import * as timeline from '../src/domain/timeline';
import { repository } from '../src/store/database';
import {
  button,
  launchApp,
  openCountry,
  openTab,
  press,
  restartApp,
  textOf,
  textsOfAll,
  wait,
} from '../test-support/app';
import { device } from '../test-support/device';
import { documents } from '../test-support/nativeFiles';
import { disk } from '../test-support/nativeSqlite';
import version1 from './fixtures/journal-v1.json';

// Released data. Neither file is ever regenerated; a later version adds its own pair.
const VERSION_1 = `${__dirname}/fixtures/journal-v1.db`;

test('a version 1 database opens whole', async () => {
  copyFileSync(VERSION_1, disk.file);
  await launchApp();
  const reading = Promise.all([
    Promise.all(
      ['FR', 'JP', 'NA'].map(iso2 => repository.readStamps({ iso2 })),
    ),
    repository.readOverview(),
    repository.readConversations(),
    Promise.all(
      version1.conversations.map(({ id }) => repository.readMessages(id)),
    ),
    repository.readSends(),
    repository.readSettings(),
  ]);
  await wait();
  const [stamps, { wishes }, conversations, messages, sends, settings] =
    await reading;
  expect({
    stamps: stamps.flat(),
    wishes,
    conversations,
    messages: messages.flat(),
    sends,
    settings,
  }).toEqual({
    ...version1,
    stamps: version1.stamps.map(stamp => ({ ...stamp, precision: 'day' })),
    messages: version1.messages.map(message => ({
      ...message,
      countryIso2: message.text.includes('Peru') ? 'PE' : null,
      topic: null,
    })),
  });

  await openTab('統計');
  expect(textOf('world-percent')).toBe('1.5%');
  await openTab('個人');
  expect(textsOfAll('recent-stamp')).toHaveLength(4);
  expect(button('深色')).toBeSelected();
});

const BACKUP = readFileSync(`${__dirname}/fixtures/backup-v1.json`, 'utf8');

const spoil = {
  'is not a database': bytes => bytes.fill('not SQLite '),
  'has a damaged page': bytes => bytes.fill(0xff, 4096, 4096 + 200),
  'is cut short': bytes => bytes.subarray(0, 3 * 4096),
  'is from a newer app': bytes => bytes.fill(9, 63, 64),
};

test.each([
  ['is not a database', 'Your travel data is damaged'],
  ['has a damaged page', 'Your travel data is damaged'],
  ['is cut short', 'Your travel data is damaged'],
  ['is from a newer app', 'Your travel data is from a newer version'],
])(
  'a file that %s is left as it is, until Retry finds it sound',
  async (fault, message) => {
    const spoiled = spoil[fault](readFileSync(VERSION_1));
    writeFileSync(disk.file, spoiled);
    await launchApp();
    await press('Retry');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(readFileSync(disk.file).equals(spoiled)).toBe(true);

    copyFileSync(VERSION_1, disk.file);
    await press('Retry');
    await openTab('統計');
    expect(textOf('count-stamps')).toBe('4');
  },
);

describe('a damaged file', () => {
  const damaged = spoil['has a damaged page'](readFileSync(VERSION_1));
  const isUntouched = () => readFileSync(disk.file).equals(damaged);

  beforeEach(() => {
    writeFileSync(disk.file, damaged);
    return launchApp();
  });

  test('can be saved, and is deleted only after a confirmation', async () => {
    await press('Save the damaged file');
    expect(screen.getByText('File saved')).toBeOnTheScreen();
    expect(documents.saved[0].name).toBe('country-visits-2026-03-15.db');
    expect(documents.saved[0].bytes.equals(damaged)).toBe(true);

    await press('Start afresh');
    await press('Cancel');
    expect(isUntouched()).toBe(true);

    await press('Start afresh');
    await press('Delete and start afresh');
    await restartApp();
    await openTab('Stats');
    expect(textOf('count-stamps')).toBe('0');
  });

  test('gives way to a sound backup, and to no other', async () => {
    documents.choose(BACKUP.slice(0, 300));
    await press('Restore a backup');
    expect(screen.getByText(/It is cut off/)).toBeOnTheScreen();
    await press('OK');

    documents.choose(BACKUP);
    await press('Restore a backup');
    expect(
      screen.getByText(/It holds 3 stamps.*deleted for good/),
    ).toBeOnTheScreen();
    expect(isUntouched()).toBe(true);
    await press('Delete and restore');
    await wait();
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    await openTab('Stats');
    expect(textOf('count-stamps')).toBe('3');
  });
});

describe('a stored value that the app does not know', () => {
  beforeEach(async () => {
    copyFileSync(VERSION_1, disk.file);
    await launchApp();
    disk.run("UPDATE settings SET language = 'en'");
  });

  async function visitEveryScreen() {
    await restartApp();
    await openCountry('FR');
    await press('Back');
    await openTab('Assistant');
    await press('History');
    await press('Back');
    await openTab('Profile');
    await press('All stamps');
    await press('Back');
  }

  test.each([
    "countryIso2 = 'XJ'",
    "visitDate = 'last May'",
    "visitDate = '2023-02-30'",
    "precision = 'week'",
    "note = x'00ff'",
  ])(
    'in a stamp (%s) is kept, skipped and left out of a backup',
    async change => {
      disk.run(`UPDATE stamps SET ${change} WHERE countryIso2 = 'JP'`);
      await visitEveryScreen();
      expect(textsOfAll('recent-stamp')).toHaveLength(3);
      await press('Save a backup');
      expect(
        screen.getByText(/^1 stored entry couldn't be read/),
      ).toBeOnTheScreen();
      expect(JSON.parse(documents.saved[0].bytes).stamps).toHaveLength(3);
      expect(disk.run('SELECT id FROM stamps')).toHaveLength(4);
    },
  );

  test.each([
    "UPDATE wishes SET countryIso2 = 'XJ' WHERE rowid = 1",
    "UPDATE conversations SET countryIso2 = 'XJ'",
    "UPDATE conversations SET updatedAt = 'then'",
    "UPDATE messages SET role = 'robot', topic = 'food', countryIso2 = 'XJ'",
    "UPDATE sends SET sentAt = 'then'",
  ])('elsewhere (%s) leaves every screen working', async change => {
    disk.run(change);
    await visitEveryScreen();
    expect(textsOfAll('recent-stamp')).toHaveLength(4);
  });

  test.each([
    "UPDATE settings SET theme = 'sepia', language = 'fr', pickerContinent = 'AN'",
    'DELETE FROM settings',
  ])(
    'in the settings (%s) gives the default, and can be changed',
    async change => {
      disk.run(change);
      await visitEveryScreen();
      for (const chip of screen.getAllByRole('button', { name: 'System' })) {
        expect(chip).toBeSelected();
      }
      await press('Dark');
      await restartApp();
      await openTab('Profile');
      expect(button('Dark')).toBeSelected();
    },
  );
});

test('a screen that fails to draw offers a backup, and Retry', async () => {
  copyFileSync(VERSION_1, disk.file);
  disk.run("UPDATE settings SET language = 'en'");
  const reactLog = jest.spyOn(console, 'error').mockImplementation();
  const fault = jest.spyOn(timeline, 'buildTimeline').mockImplementation(() => {
    throw new Error('A fault in a screen');
  });
  await launchApp();
  await openTab('Profile');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Save a backup');
  expect(JSON.parse(documents.saved[0].bytes).stamps).toHaveLength(4);

  fault.mockRestore();
  reactLog.mockRestore();
  await press('Retry');
  await openTab('Profile');
  expect(textsOfAll('recent-stamp')).toHaveLength(4);
});

test('a slow launch shows a sign after a moment', async () => {
  let release;
  disk.holdCommit = new Promise(resolve => (release = resolve));
  await launchApp();
  expect(screen.queryByText('Opening your journal…')).toBeNull();
  await wait(1000);
  expect(screen.getByText('Opening your journal…')).toBeOnTheScreen();
  release();
  await wait();
  expect(screen.queryByText('Opening your journal…')).toBeNull();
  expect(button('Surprise me')).toBeOnTheScreen();
  expect(device.log).toEqual([]);
});
