import { CONVERSATION, QUESTION } from '../../../test-support/chatStoryData';
import { isStamp } from '../../domain/records';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { openDriver } from '../openDriver';
import { openSqliteRepository } from '../sqlite/openSqliteRepository';

const at = hour => `2026-01-01T0${hour}:00:00.000Z`;
const stamp = (id, countryIso2, visitDate, more = {}) => ({
  id,
  countryIso2,
  visitDate,
  precision: 'day',
  note: null,
  createdAt: at(0),
  updatedAt: at(0),
  ...more,
});
const ids = rows => rows.map(row => row.id);
const EMPTY = { visits: [], wishes: [], recent: [], lastAdded: null };

describe('the repository', () => {
  let driver;
  let repository;
  beforeEach(async () => {
    driver = await openDriver();
    repository = await openSqliteRepository(driver);
  });
  afterEach(() => driver.close());
  const save = (...stamps) => repository.saveStamps(stamps);

  test('starts empty', async () => {
    expect(await repository.readOverview()).toEqual(EMPTY);
    expect(await repository.readSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test.each([null, "'); DROP TABLE stamps; --", '京都 👨‍👩‍👧\n"?1"', '007'])(
    'keeps the note %j',
    async note => {
      const saved = stamp('a', 'NA', '1900-01-01', { note });
      await save(saved);
      expect(await repository.readStamps({ iso2: 'NA' })).toEqual([saved]);
    },
  );

  test('orders stamps by date, then creation, then insertion, which an edit keeps', async () => {
    await save(
      stamp('created later', 'FR', '2020-01-01', { createdAt: at(1) }),
    );
    await save(stamp('first', 'FR', '2020-01-01'));
    await save(stamp('second', 'FR', '2020-01-01'));
    await save(stamp('newest', 'FR', '2021-01-01'));
    await save(
      stamp('first', 'FR', '2020-01-01', {
        note: 'x',
        createdAt: at(5),
        updatedAt: at(5),
      }),
    );
    const stamps = await repository.readStamps({ iso2: 'FR' });
    expect(ids(stamps)).toEqual(['newest', 'created later', 'second', 'first']);
    expect(stamps[3]).toMatchObject({
      note: 'x',
      createdAt: at(0),
      updatedAt: at(5),
    });
    expect(await repository.readOverview()).toMatchObject({
      recent: stamps,
      lastAdded: { visitDate: '2021-01-01', precision: 'day' },
    });
  });

  test('sums up each country, and keeps the ten most recent', async () => {
    for (let year = 2010; year < 2022; year++) {
      await save(stamp(`${year}`, year % 3 ? 'JP' : 'FR', `${year}-06-01`));
    }
    await repository.deleteStamp('2010');
    const { visits, recent } = await repository.readOverview();
    expect(visits).toEqual([
      { iso2: 'FR', stampCount: 3, firstDate: '2013-06-01' },
      { iso2: 'JP', stampCount: 8, firstDate: '2011-06-01' },
    ]);
    expect([recent.length, recent[0].id, recent[9].id]).toEqual([
      10,
      '2021',
      '2012',
    ]);
  });

  test('reads back only the countries that it is asked for', async () => {
    await save(stamp('a', 'FR', '2020-01-01'), stamp('b', 'JP', '2021-01-01'));
    await repository.addWish({ countryIso2: 'PE', addedAt: at(0) });
    await repository.addWish({ countryIso2: 'CL', addedAt: at(0) });
    expect(await repository.readOverview(['FR', 'PE'])).toMatchObject({
      visits: [{ iso2: 'FR' }],
      wishes: [{ countryIso2: 'PE' }],
      recent: [{ id: 'b' }, { id: 'a' }],
    });
  });

  test.each([
    "countryIso2 = 'XJ'",
    "countryIso2 = 'fr'",
    "visitDate = '2023-02-29'",
    "visitDate = '2023-13-01'",
    "visitDate = '2023-5-14'",
    "visitDate = '2023-05-14T10:00'",
    "visitDate = 'now'",
    'visitDate = 2460000',
    "precision = 'week'",
    "note = x'00ff'",
    "createdAt = x'00'",
  ])('skips a stamp with %s in every read, as isStamp does', async damage => {
    const sound = stamp('sound', 'FR', '2024-02-29');
    await save(sound, stamp('odd', 'FR', '2020-01-01'));
    await driver.transact([[`UPDATE stamps SET ${damage} WHERE id = 'odd'`]]);
    const rows = await driver.query('SELECT * FROM stamps');
    expect(ids(rows.filter(isStamp))).toEqual(['sound']);
    expect(await repository.readStamps()).toEqual([sound]);
    expect(await repository.readStampYears()).toEqual([
      { year: '2024', stampCount: 1 },
    ]);
    expect(await repository.readOverview()).toEqual({
      visits: [{ iso2: 'FR', stampCount: 1, firstDate: '2024-02-29' }],
      wishes: [],
      recent: [sound],
      lastAdded: { visitDate: '2024-02-29', precision: 'day' },
    });
  });

  test('a stamp ends a wish for good, and bars a new one', async () => {
    for (const countryIso2 of ['PE', 'JP', 'CL', 'AR']) {
      await repository.addWish({ countryIso2, addedAt: at(0) });
    }
    await repository.addWish({ countryIso2: 'PE', addedAt: at(1) });
    await repository.removeWish('CL');
    await save(stamp('a', 'JP', '2020-01-01'));
    await repository.addWish({ countryIso2: 'JP', addedAt: at(2) });
    await repository.deleteStamp('a');
    expect((await repository.readOverview()).wishes).toEqual([
      { countryIso2: 'AR', addedAt: at(0) },
      { countryIso2: 'PE', addedAt: at(0) },
    ]);
  });

  test('changes only the settings that it is given', async () => {
    await repository.updateSettings({
      theme: 'dark',
      pickerExcludeVisited: false,
    });
    await repository.updateSettings({ language: 'zh-Hant' });
    expect(await repository.readSettings()).toEqual({
      theme: 'dark',
      language: 'zh-Hant',
      pickerContinent: 'any',
      pickerExcludeVisited: false,
    });
  });

  test('erases everything', async () => {
    await save(stamp('a', 'FR', '2020-01-01'));
    await repository.addWish({ countryIso2: 'JP', addedAt: at(0) });
    await repository.saveQuestion(
      { ...CONVERSATION, id: 'c' },
      { ...QUESTION, conversationId: 'c' },
      1,
    );
    await repository.updateSettings({ theme: 'dark' });
    await repository.eraseAll();
    expect(await repository.readOverview()).toEqual(EMPTY);
    expect(await repository.readSettings()).toEqual(DEFAULT_SETTINGS);
    expect(await repository.readConversations()).toEqual([]);
    expect(await repository.readMessages('c')).toEqual([]);
    expect(await repository.readSends()).toEqual([]);
  });
});
