import { readFileSync, truncateSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import {
  button,
  launchApp,
  openCountry,
  openTab,
  press,
  readStats,
  restartApp,
  stampCountry,
  textsOfAll,
  type,
  wait,
} from '../test-support/app';
import { documents } from '../test-support/nativeFiles';
import { disk } from '../test-support/nativeSqlite';

// A released file, which is never regenerated.
const BACKUP = readFileSync(`${__dirname}/fixtures/backup-v1.json`, 'utf8');

function edited(change) {
  const file = JSON.parse(BACKUP);
  change(file);
  return JSON.stringify(file);
}

const everything = () =>
  ['stamps', 'wishes', 'conversations', 'messages', 'settings'].map(table =>
    disk.run(`SELECT * FROM ${table}`),
  );

async function choose(content) {
  documents.choose(content);
  await openTab('Profile');
  await press('Restore a backup');
}

async function restore(content) {
  await choose(content);
  await press('Restore');
}

async function saved() {
  await press('Save a backup');
  return JSON.parse(documents.saved.at(-1).bytes);
}

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();

beforeEach(launchApp);

test('the first-run Profile restores a released backup, which then saves as the same file', async () => {
  await openTab('Assistant');
  await openTab('Profile');
  documents.choose(BACKUP);
  await press('Have a backup? Restore it');
  expectText(
    'It holds 3 stamps, 2 wishes, 1 chat. Restoring adds 3 stamps, 2 wishes, 1 chat. It updates 2 settings. Nothing is deleted.',
  );
  await press('Restore');
  expectText('Backup restored');
  expect(textsOfAll('recent-stamp')).toEqual([
    'France 14 May 2023',
    'Japan Apr 2019',
    'Namibia 2004',
  ]);
  expect(button('Dark')).toBeSelected();
  await openTab('Assistant');
  await press('History');
  expectText('Best time to visit Peru?');

  await restartApp();
  await openCountry('FR');
  expectText('Café in Paris 🇫🇷\n<b>"twice"</b>');
  await press('Back');
  await openTab('Profile');
  await press('Save a backup');
  expectText('Backup saved');
  const [{ name, bytes }] = documents.saved;
  const undated = text => text.replace(/"savedAt": .*/, '');
  expect(name).toBe('country-visits-2026-03-15.json');
  expect(undated(String(bytes))).toBe(undated(BACKUP));
  expect(documents.leftInCache()).toBe(false);
});

test('a restore merges: nothing goes but a fulfilled wish, and a second one adds nothing', async () => {
  await stampCountry('PE', '2020-01-01');
  for (const iso2 of ['JP', 'CA']) {
    await openCountry(iso2);
    await press('Add to wish list');
    await press('Back');
  }
  await openTab('Profile');
  await press('Light');
  await choose(BACKUP);
  expectText(/adds 3 stamps, 1 wish, 1 chat\. It updates 1 setting\./);
  await press('Restore');
  expect(button('Light')).toBeSelected();
  expect((await saved()).wishes.map(wish => wish.countryIso2)).toEqual([
    'CA',
    'IS',
  ]);
  expect(await readStats()).toMatchObject({ visited: 4, wish: 2, stamps: 4 });

  await choose(BACKUP);
  expectText('Nothing to add');
});

test('for the same stamp, the later edit wins', async () => {
  await restore(BACKUP);
  await choose(
    edited(({ stamps: [france, japan] }) => {
      // An hour later, though it sorts earlier as written.
      Object.assign(france, {
        countryIso2: 'IS',
        updatedAt: '2026-01-01T05:30:00-05:00',
      });
      Object.assign(japan, {
        note: 'Older',
        updatedAt: '2026-01-01T00:00:00.000Z',
      });
    }),
  );
  expectText(/1 chat\. It updates 1 stamp\. Nothing/);
  await press('Restore');
  const { stamps, wishes } = await saved();
  expect(stamps.map(stamp => stamp.countryIso2)).toEqual(['IS', 'JP', 'NA']);
  expect(stamps[1].note).toBe('京都の桜');
  expect(wishes).toHaveLength(1);
});

test('a question that was answered on the other phone gets its reply', async () => {
  await restore(
    edited(({ chats: [chat] }) => {
      chat.messages = [{ ...chat.messages[0], status: 'failed' }];
    }),
  );
  await restore(BACKUP);
  expect((await saved()).chats).toEqual(JSON.parse(BACKUP).chats);
});

test('a backup mends a stored stamp that cannot be shown', async () => {
  await restore(BACKUP);
  disk.run("UPDATE stamps SET countryIso2 = 'XJ' WHERE countryIso2 = 'FR'");
  await restartApp();
  await restore(BACKUP);
  expect(textsOfAll('recent-stamp')[0]).toBe('France 14 May 2023');
});

test('Cancel, a closed dialog and a write that fails late change nothing', async () => {
  const before = everything();
  await choose(BACKUP);
  await press('Cancel');
  documents.choice = null;
  await press('Restore a backup');
  await press('Save a backup');
  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  expect(screen.queryByText(/Backup saved|Couldn't/)).toBeNull();
  expect(documents.leftInCache()).toBe(false);

  disk.failing = /INTO messages/;
  await restore(BACKUP);
  expectText("Couldn't save — try again");
  expect(everything()).toEqual(before);
});

test('a file that could not be written is not called saved', async () => {
  await openTab('Profile');
  documents.saveError = 'No data was copied to the destination file';
  await press('Save a backup');
  expectText("Couldn't save — try again");
});

test('a file over 50 MB is refused unread', async () => {
  documents.choose(BACKUP);
  truncateSync(documents.choice, 50 * 1024 * 1024 + 1);
  await openTab('Profile');
  await press('Restore a backup');
  expectText(/It is larger than 50 MB/);
  expect(documents.reads).toBe(0);
});

test('a file that has been through an editor restores the same', async () => {
  await restore(BACKUP);
  const reversed = (_key, value) =>
    value?.constructor === Object
      ? Object.fromEntries(
          Object.entries(value)
            .filter(([, field]) => field !== null)
            .reverse(),
        )
      : value;
  for (const variant of [
    `\ufeff${BACKUP}`,
    BACKUP.replace(/\n/g, '\r\n'),
    JSON.stringify(JSON.parse(BACKUP), reversed, '\t'),
    BACKUP.replace(/\.000Z/g, '+00:00'),
  ]) {
    await choose(variant);
    expectText(
      'It holds 3 stamps, 2 wishes, 1 chat. You already have all of it.',
    );
    await press('OK');
  }
});

test('a faulty file is refused with its cause, and nothing changes', async () => {
  const before = everything();
  const withStamp = fields =>
    edited(file => Object.assign(file.stamps[2], fields));
  const withMessage = fields =>
    edited(file => Object.assign(file.chats[0].messages[1], fields));
  const notAllowed = ' has a value that is not allowed: ';
  for (const [content, cause] of [
    [' \n', 'It is empty.'],
    [BACKUP.slice(0, -20), 'It is cut off'],
    [
      Buffer.from(BACKUP).subarray(0, Buffer.from(BACKUP).indexOf('京') + 1),
      'It is cut off',
    ],
    [Buffer.from(BACKUP, 'latin1'), 'not in UTF-8'],
    [Buffer.from(`\ufeff${BACKUP}`, 'utf16le'), 'not in UTF-8'],
    [
      readFileSync(`${__dirname}/fixtures/journal-v1.db`),
      'not a backup from this app',
    ],
    ['country,date\nFR,2023', 'not a backup from this app'],
    ['{"stamps": []}', 'not a backup from this app'],
    ['null', 'not a backup from this app'],
    [edited(file => (file.version = 2)), 'from a newer version'],
    [edited(file => delete file.wishes), 'wishes is missing.'],
    [edited(file => (file.stamps[1] = 7)), 'stamps[1].id is missing.'],
    [
      edited(file => (file.settings.theme = 'sepia')),
      `settings.theme${notAllowed}"sepia"`,
    ],
    [
      edited(file => file.stamps.push(file.stamps[0])),
      'stamps[3].id repeats an earlier entry',
    ],
    [
      withStamp({ countryIso2: 'XJ' }),
      `stamps[2].countryIso2${notAllowed}"XJ"`,
    ],
    [
      withStamp({ countryIso2: '$t(common.ok){{place}}' }),
      '"$t(common.ok){{place}}"',
    ],
    [
      withStamp({ visitDate: '2023-02-30', precision: 'day' }),
      'stamps[2].visitDate',
    ],
    [withStamp({ visitDate: '2027-01-01' }), 'stamps[2].visitDate'],
    [withStamp({ visitDate: '1899-01-01' }), 'stamps[2].visitDate'],
    [withStamp({ visitDate: '2004-05-06' }), 'stamps[2].visitDate'],
    [withStamp({ precision: 'week' }), 'stamps[2].precision'],
    [withStamp({ note: 'x'.repeat(281) }), 'stamps[2].note'],
    [withStamp({ note: 'a\0b' }), 'stamps[2].note'],
    [withStamp({ updatedAt: 'yesterday' }), 'stamps[2].updatedAt'],
    [withMessage({ text: ' ' }), 'chats[0].messages[1].text'],
    [withMessage({ topic: 'food' }), 'chats[0].messages[1].topic'],
  ]) {
    await choose(content);
    expect(screen.getByText(/Nothing has been changed/)).toHaveTextContent(
      cause,
      { exact: false },
    );
    await press('OK');
  }
  await wait();
  expect(everything()).toEqual(before);
});

describe("an edit's time", () => {
  const withFranceEdited = (note, updatedAt) =>
    edited(file =>
      Object.assign(
        file.stamps.find(stamp => stamp.countryIso2 === 'FR'),
        { note, updatedAt },
      ),
    );
  const note = () =>
    disk.run("SELECT note FROM stamps WHERE countryIso2 = 'FR'")[0].note;

  async function saveFrance(newNote?) {
    await openCountry('FR');
    await press(screen.getByTestId('stamp'));
    if (newNote) {
      await type('Note', newNote);
    }
    await press('Save');
    await press('Back');
  }

  test('is not moved by a Save that changes nothing, so an edit from another phone still wins', async () => {
    await restore(withFranceEdited('Paris', '2026-01-01T00:00:00Z'));
    await saveFrance();
    await restore(withFranceEdited('Paris, with Ana', '2026-02-01T00:00:00Z'));
    expect(note()).toBe('Paris, with Ana');
  });

  test('is after that of what it replaced, even by a clock that is behind', async () => {
    const ahead = withFranceEdited('Paris', '2026-12-01T00:00:00Z');
    await restore(ahead);
    await saveFrance('Lyon');
    await choose(ahead);
    expectText('Nothing to add');
    expect(note()).toBe('Lyon');
  });
});
