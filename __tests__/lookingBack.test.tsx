import { fireEvent, screen } from '@testing-library/react-native';
import {
  allInOrder,
  button,
  launchApp,
  openCountry,
  openTab,
  press,
  readStats,
  restartApp,
  textOf,
  textsOfAll,
  type,
  wait,
} from '../test-support/app';
import { disk } from '../test-support/nativeSqlite';

const STAMPS = [
  ['FR', '2004-01-01', 'year', null],
  ['JP', '2019-12-31', 'day', 'Kyoto'],
  ['FR', '2019-01-01', 'month', null],
  ['PE', '2020-01-01', 'day', null],
];

async function launchWith(stamps) {
  await launchApp();
  disk.run(
    `INSERT INTO stamps (id, countryIso2, visitDate, precision, note, createdAt, updatedAt)
     VALUES ${stamps.map((_, n) => `('${n}', ?, ?, ?, ?, '', '')`)}`,
    ...stamps.flat(),
  );
  disk.run("INSERT INTO wishes VALUES ('KE', '')");
  await restartApp();
}

const journal = () =>
  textsOfAll('journal-stamp').map(text => text.replace(/\s/g, ' '));
const countries = () => textsOfAll(/^country-[A-Z]{2}$/);

test('All stamps lists every stamp by year, opens its country, and shows a change made there', async () => {
  await launchWith(STAMPS);
  await openTab('Profile');
  await press('All stamps');
  expect(journal()).toEqual([
    'Peru 1 Jan 2020',
    'Japan 31 Dec 2019 Kyoto',
    'France Jan 2019',
    'France 2004',
  ]);
  expect(screen.getAllByRole('heading', { name: /^\d{4}$/ })).toHaveLength(3);

  await press(/Peru/);
  await press('1 Jan 2020');
  await press('Delete stamp');
  await press('Delete');
  await press('Back');
  expect(journal()).toHaveLength(3);
  expect(screen.queryByText('2020')).toBeNull();
});

test('a timeline year opens its stamps, repeat visits included', async () => {
  await launchWith(STAMPS);
  await openTab('Profile');
  await press(/^2019/);
  expect(journal()).toEqual(['Japan 31 Dec 2019 Kyoto', 'France Jan 2019']);
  await press('2004');
  expect(journal()).toEqual(['France 2004']);
  await press('All');
  expect(journal()).toHaveLength(4);
});

test('a long journal is read as it is scrolled, with no stamp missed or repeated', async () => {
  const notes = Array.from({ length: 230 }, (_, n) => `#${n}`);
  await launchWith(notes.map(note => ['FR', '2020-01-01', 'day', note]));
  await openTab('Stats');
  await press(/^Stamps/);
  const seen = new Set();
  for (let y = 0; y < 240 * 70; y += 700) {
    fireEvent.scroll(screen.getByTestId('journal'), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 390, height: 240 * 70 },
        layoutMeasurement: { width: 390, height: 700 },
      },
    });
    await wait(200);
    const shown = journal().map(text => text.split(' ').pop());
    expect(new Set(shown).size).toBe(shown.length);
    shown.forEach(note => seen.add(note));
  }
  expect([...seen]).toEqual(notes.reverse());
});

test('stamps that cannot be read offer Retry in the journal', async () => {
  await launchWith(STAMPS);
  await openTab('Stats');
  disk.failing = /FROM stamps/;
  await press(/^Stamps/);
  expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
  disk.failing = null;
  await press('Retry');
  expect(screen.queryByText("Couldn't load this")).toBeNull();
  expect(journal()).toHaveLength(4);
  expect(button('2019')).toBeOnTheScreen();
});

test('a count or a bar in Stats opens Countries with that filter alone, each time', async () => {
  await launchWith(STAMPS);
  await openTab('Countries');
  await type('Search countries', 'peru');
  for (const [control, rows] of [
    [/^Visited/, ['France Visited', 'Japan Visited', 'Peru Visited']],
    [/^Wish/, ['Kenya Wish']],
    [/^Wish/, ['Kenya Wish']],
  ]) {
    await press('Oceania');
    await openTab('Stats');
    await press(control);
    expect(countries()).toEqual(rows);
  }
  await openTab('Stats');
  await press(/^Europe/);
  expect(countries()[0]).toBe('Albania Unexplored');
  expect(button('Europe')).toBeSelected();
});

test.each(['Stats', 'Profile'])(
  '"Browse countries" in %s lists them, whatever chip was left on',
  async tab => {
    await launchApp();
    await openTab('Countries');
    await press('Visited');
    await openTab(tab);
    await press('Browse countries');
    expect(countries()[0]).toBe('Afghanistan Unexplored');
  },
);

test('rows that the app does not know are kept, and neither listed nor counted', async () => {
  await launchWith([
    ...STAMPS,
    ['XJ', '2021-01-01', 'day', null],
    ['FR', '1999-02-30', 'day', null],
    ['KE', '2021-01-01', 'week', null],
  ]);
  expect(await readStats()).toMatchObject({ visited: 3, wish: 1, stamps: 4 });
  await press(/^Stamps/);
  expect(allInOrder('journal-stamp')).toHaveLength(4);
  await press('Back');
  await openCountry('KE');
  await press('Remove from wish list');
  await press('Add to wish list');
  expect(textOf('country-card')).toBe('Kenya Africa Wish');
  expect(disk.run('SELECT * FROM stamps')).toHaveLength(7);
});
