import { copyFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { MIGRATIONS } from '../src/db/migrations';
import {
  button,
  launchApp,
  openCountry,
  openTab,
  pickDate,
  press,
  restartApp,
  stampVisit,
  textsOfAll,
  type,
  wait,
} from '../test-support/app';
import { disk } from '../test-support/nativeSqlite';
import version1 from './fixtures/journal-v1.json';

const FUTURE = "The date can't be later than today";
const dates = () =>
  disk.run('SELECT visitDate, precision FROM stamps ORDER BY seq');

test('the stamps of a version 1 database are known to the day, and can be made vaguer', async () => {
  copyFileSync(`${__dirname}/fixtures/journal-v1.db`, disk.file);
  await launchApp();
  expect(disk.run('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
  const migrated = disk.run('SELECT * FROM stamps');
  expect(migrated).toHaveLength(version1.stamps.length);
  for (const stamp of version1.stamps) {
    expect(migrated).toContainEqual(
      expect.objectContaining({ ...stamp, precision: 'day' }),
    );
  }

  await openTab('個人');
  await press(screen.getAllByTestId('recent-stamp')[0]);
  const [newest] = textsOfAll('stamp');
  await press(new RegExp(newest.split(' ')[0]));
  await press('年份');
  await press('儲存');
  expect(textsOfAll('stamp')).toContain(newest.replace(/\d+月\d+日/, ''));
});

describe('in a new journal', () => {
  beforeEach(async () => {
    await launchApp();
    await openCountry('FR');
  });

  async function stampPeriod(year, month?) {
    await press('Stamp visit');
    await press(month ? 'Month' : 'Year');
    await type('Year of visit', year);
    if (month) {
      await press(month);
    }
  }

  test('a month or a year is stored as its first day, and reads as it was given everywhere', async () => {
    await stampPeriod('2004', 'Jul');
    await press('Save');
    await stampPeriod('２００４');
    await press('Save');
    await stampVisit('2004-03-09');
    expect(dates()).toEqual([
      { visitDate: '2004-07-01', precision: 'month' },
      { visitDate: '2004-01-01', precision: 'year' },
      { visitDate: '2004-03-09', precision: 'day' },
    ]);
    expect(textsOfAll('stamp')).toEqual(['Jul 2004', '9 Mar 2004', '2004']);
    await press('Jul 2004');
    expect(
      [button('Month'), button('Jul')].map(
        chip => chip.props.accessibilityState.selected,
      ),
    ).toEqual([true, true]);
    await press('Delete stamp');
    expect(screen.getByText(/This visit \(Jul 2004\)/)).toBeOnTheScreen();

    await restartApp();
    await openTab('Profile');
    await press('简体中文');
    expect(textsOfAll('recent-stamp')).toEqual([
      '法国 2004年7月',
      '法国 2004年3月9日',
      '法国 2004年',
    ]);
  });

  test.each([
    ['2026', undefined, null],
    ['2026', 'Mar', null],
    ['1900', undefined, null],
    ['2026', 'Apr', FUTURE],
    ['2027', undefined, FUTURE],
    ['1899', 'Dec', "The date can't be before 1900"],
    ['204', undefined, 'Enter the year in four digits'],
    ['', 'Jan', 'Enter the year in four digits'],
  ])(
    'on 15 Mar 2026, the year %j and month %s: %s',
    async (year, month, problem) => {
      await stampPeriod(year, month);
      expect(button('Save').props.accessibilityState.disabled).toBe(!!problem);
      expect(
        screen.queryByText(/^The date can|^Enter the/)?.props.children ?? null,
      ).toBe(problem);
    },
  );

  test('trying another precision loses no day, and half a year never reaches the picker', async () => {
    await press('Stamp visit');
    await pickDate('2020-02-29');
    await press('Year');
    await press('Day');
    expect(screen.getByText('29 Feb 2020')).toBeOnTheScreen();
    await press('Year');
    await type('Year of visit', '19');
    await press('Day');
    expect(screen.getByText('15 Mar 2026')).toBeOnTheScreen();
  });

  test('"Last used" is the stamp last added, with its precision, whatever is edited', async () => {
    await stampVisit('1999-05-05');
    await stampPeriod('2004', 'Jul');
    await press('Save');
    await press('5 May 1999');
    expect(button('Last used: Jul 2004')).toBeOnTheScreen();
    await type('Note', 'Lyon');
    await press('Save');
    await press('Stamp visit');
    await press('Last used: Jul 2004');
    await press('Save');
    expect(dates()[2]).toEqual({ visitDate: '2004-07-01', precision: 'month' });
  });

  test('a date refused at 23:59 is accepted after midnight, untouched', async () => {
    jest.setSystemTime(new Date('2026-03-15T23:59:55Z'));
    await press('Stamp visit');
    await pickDate('2026-03-16');
    expect(button('Save')).toBeDisabled();
    await wait(7000);
    expect(screen.queryByText(FUTURE)).toBeNull();
    await press('Save');
    expect(textsOfAll('stamp')).toEqual(['16 Mar 2026']);
  });
});
