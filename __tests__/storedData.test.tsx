import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { repository } from '../src/store/database';
import {
  button,
  launchApp,
  openTab,
  press,
  textOf,
  textsOfAll,
  wait,
} from '../test-support/app';
import { disk } from '../test-support/nativeSqlite';
import version1 from './fixtures/journal-v1.json';

// Released data. Neither file is ever regenerated; a later version adds its own pair.
const VERSION_1 = `${__dirname}/fixtures/journal-v1.db`;

test('a version 1 database opens whole', async () => {
  copyFileSync(VERSION_1, disk.file);
  await launchApp();
  const reading = Promise.all([
    Promise.all(['FR', 'JP', 'NA'].map(repository.readStamps)),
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
  }).toMatchObject(version1);

  await openTab('統計');
  expect(textOf('world-percent')).toBe('1.5%');
  await openTab('個人');
  expect(textsOfAll('recent-stamp')).toHaveLength(4);
  expect(button('深色')).toBeSelected();
});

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
