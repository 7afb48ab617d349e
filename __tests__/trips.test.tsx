import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  button,
  launchApp,
  openCountry,
  openTab,
  pickDate,
  press,
  readStats,
  restartApp,
  stampCountry,
  textOf,
  textsOfAll,
  type,
  wait,
} from '../test-support/app';
import { disk } from '../test-support/nativeSqlite';

const stored = () =>
  disk
    .run('SELECT * FROM stamps ORDER BY seq')
    .map(row =>
      [row.countryIso2, row.visitDate, row.precision, row.note]
        .join(' ')
        .trim(),
    );

async function tick(...names) {
  for (const name of names) {
    await type('Search countries', name);
    await press(screen.getByRole('checkbox', { name: new RegExp(name) }));
  }
}

async function select(...names) {
  await openTab('Countries');
  await press('Select countries to stamp');
  await tick(...names);
}

beforeEach(launchApp);
afterEach(() => jest.restoreAllMocks());

test('a trip gives each selected country an ordinary stamp, and says what was earned', async () => {
  await select();
  expect(button('Continue')).toBeDisabled();
  await tick('France', 'Spain', 'Belgium', 'Spain');
  expect(screen.getByRole('checkbox', { name: /Spain/ })).not.toBeChecked();
  await type('Search countries', 'France');
  expect(screen.getByRole('checkbox', { name: /France/ })).toBeChecked();
  expect(screen.getByText('2 selected')).toBeOnTheScreen();

  await press('Continue');
  expect(textOf('trip-countries')).toBe('France, Belgium');
  await pickDate('2019-08-02');
  await type('Note', 'By train');
  await press('Save');
  expect(screen.getByText('Stamped!')).toBeOnTheScreen();
  expect(screen.getByText('2 of 199 countries · 1.0%')).toBeOnTheScreen();
  expect(screen.queryByTestId('selection-bar')).toBeNull();

  await openCountry('BE');
  await press(/2 Aug 2019/);
  await type('Note', 'Ghent');
  await press('Save');
  expect(screen.queryByText(/of 199 countries ·/)).toBeNull();
  expect(stored()).toEqual([
    'FR 2019-08-02 day By train',
    'BE 2019-08-02 day Ghent',
  ]);
});

test('a trip that fails halfway stores nothing and keeps the selection; saved again, it moves the wish', async () => {
  await openCountry('PE');
  await press('Add to wish list');
  await press('Back');
  disk.run(`CREATE TRIGGER full BEFORE INSERT ON stamps WHEN NEW.countryIso2 = 'CL'
    BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);
  await select('Peru', 'Chile');
  await press('Continue');
  await press('Save');
  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(stored()).toEqual([]);
  expect(disk.run('SELECT * FROM wishes')).toHaveLength(1);
  await press('Close');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();

  disk.run('DROP TRIGGER full');
  await press('Continue');
  await press('Save');
  expect(screen.getByText('Moved from wish list to visited')).toBeOnTheScreen();
  expect(await readStats()).toMatchObject({ visited: 2, wish: 0, stamps: 2 });
});

test('one trip follows another, starting from today at the same precision', async () => {
  await select('Japan');
  await press('Continue');
  await press('Year');
  await type('Year of visit', '2004');
  await type('Note', 'School trip');
  await press('Save and add another trip');
  expect(screen.getByText('Tap the countries of one trip')).toBeOnTheScreen();

  await tick('Japan', 'Laos');
  await press('Continue');
  expect(screen.getByLabelText('Year of visit')).toHaveDisplayValue('2026');
  await type('Year of visit', '2009');
  await press('Save');
  expect(stored()).toEqual([
    'JP 2004-01-01 year School trip',
    'JP 2009-01-01 year',
    'LA 2009-01-01 year',
  ]);

  await select('Peru');
  await press('Continue');
  expect(button('Day')).toBeSelected();
});

describe("the next trip's day is asked for at once, on wheels", () => {
  async function reachSecondTrip() {
    await select('Japan');
    await press('Continue');
    expect(screen.queryByTestId('date-picker')).toBeNull();
    await press('Save and add another trip');
    await tick('Laos');
    await press('Continue');
  }

  test('on iOS', async () => {
    await reachSecondTrip();
    expect(screen.getByTestId('date-picker')).toBeOnTheScreen();
  });

  test('on Android', async () => {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
    jest.replaceProperty(Platform, 'OS', 'android');
    await restartApp();
    await reachSecondTrip();
    expect(open).toHaveBeenCalledTimes(1);
    const [{ display, onValueChange }] = open.mock.lastCall;
    expect(display).toBe('spinner');
    act(() => onValueChange({}, new Date('1965-07-04T12:00:00Z')));
    await press('Save');
    expect(stored()).toEqual(['JP 2026-03-15 day', 'LA 1965-07-04 day']);
  });
});

test("Cancel, Android's Back and an erase each end the selection", async () => {
  const bar = () => screen.queryByTestId('selection-bar');
  await select('Japan');
  await press('Cancel');
  expect(bar()).toBeNull();

  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await restartApp();
  const pressBack = () => act(async () => listen.mock.lastCall[1]());
  await select('Japan');
  expect(await pressBack()).toBe(true);
  expect(bar()).toBeNull();
  expect(button('Select countries to stamp')).toBeOnTheScreen();
  expect(await pressBack()).toBe(true);
  await press('Stamp countries');
  expect(await pressBack()).toBe(true);
  expect(bar()).toBeNull();
  // With nothing left to go back from, Android leaves the app.
  expect(await pressBack()).toBe(false);

  await select('Japan');
  await openTab('Profile');
  for (const name of ['Erase all data', 'Continue', 'Erase everything']) {
    await press(name);
  }
  await openTab('Countries');
  expect(bar()).toBeNull();
});

test('a slow save takes no more typing, cannot be closed or repeated, and lands once', async () => {
  let release;
  await select('Peru', 'Chile');
  await press('Continue');
  await type('Note', 'Andes');
  disk.holdCommit = new Promise(resolve => (release = resolve));
  await press('Save');
  await wait(11_000);
  expect(screen.getByLabelText('Note').props.readOnly).toBe(true);
  await press('Year');
  expect(button('Day')).toBeSelected();
  await press('Close');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(
    screen.getByText('This closes as soon as the save is done'),
  ).toBeOnTheScreen();
  fireEvent.press(button('Save and add another trip'));

  release();
  await wait();
  expect(screen.getByText('Stamped!')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Note')).toBeNull();
  expect(stored()).toEqual([
    'PE 2026-03-15 day Andes',
    'CL 2026-03-15 day Andes',
  ]);
});

describe('a stamp on the wrong country', () => {
  async function chooseInstead(name) {
    await press('Move to another country');
    await type('Search countries', name);
    await press(new RegExp(name));
  }

  beforeEach(async () => {
    await openCountry('AT');
    await press('Add to wish list');
    await press('Back');
    await stampCountry('AU', '2019-08-02', 'Vienna');
    await openCountry('AU');
    await press(/2 Aug 2019/);
  });

  test('moves with its date and note, and ends the wish there', async () => {
    const [before] = disk.run('SELECT id, seq, createdAt FROM stamps');
    await type('Note', 'Vienna in the rain');
    await chooseInstead('Austria');
    expect(
      screen.getByText('Saving moves this stamp from Australia to Austria.'),
    ).toBeOnTheScreen();
    await press('Save');
    expect(screen.getByText('Stamp moved to Austria')).toBeOnTheScreen();
    expect(textOf('country-card')).toBe('Australia Oceania Unexplored');
    expect(textsOfAll('stamp')).toEqual([]);
    await press('Back');
    expect(await readStats()).toMatchObject({ visited: 1, wish: 0, stamps: 1 });
    await openCountry('AT');
    expect(textsOfAll('stamp')).toEqual(['2 Aug 2019 Vienna in the rain']);
    expect(disk.run('SELECT id, seq, createdAt FROM stamps')).toEqual([before]);
  });

  test('stays where it is if the move is discarded', async () => {
    await chooseInstead('Austria');
    await press('Close');
    await press('Discard');
    expect(stored()).toEqual(['AU 2019-08-02 day Vienna']);
  });
});
