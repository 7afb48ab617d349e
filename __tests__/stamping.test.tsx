import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { palettes } from '../src/theme/palette';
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
  stampVisit,
  textOf,
  textsOfAll,
  type,
  wait,
} from '../test-support/app';
import { swipeAway } from '../test-support/swipe';
import { fillOnMap, tapCountryOnMap } from '../test-support/map';

beforeEach(launchApp);

test('check 1: the first run shows no progress, and a way to start', async () => {
  expect(await readStats()).toEqual({
    percent: '0%',
    visited: 0,
    wish: 0,
    stamps: 0,
  });
  expect(
    screen.getAllByRole('progressbar').map(bar => bar.props['aria-valuenow']),
  ).toEqual([0, 0, 0, 0, 0, 0]);
  expect(screen.getByText('Stamp your first country')).toBeOnTheScreen();
  await press('Browse countries');
  expect(screen.getByText('Afghanistan')).toBeOnTheScreen();
});

test('check 2: France is tapped, stamped, filled and counted, and stays so', async () => {
  await tapCountryOnMap('FR');
  await stampVisit('2023-05-14');
  expect(screen.getByText('Stamped!')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Stamped!',
  );
  expect(textsOfAll('stamp')).toEqual(['14 May 2023']);
  await press('Back');
  expect(fillOnMap('FR')).toBe(palettes.light.primary);
  expect(await readStats()).toMatchObject({ percent: '0.5%', visited: 1 });

  await restartApp();
  expect(fillOnMap('FR')).toBe(palettes.light.primary);
  expect(await readStats()).toMatchObject({ percent: '0.5%', visited: 1 });
  expect(fetch).not.toHaveBeenCalled();
});

test('check 3: tomorrow disables Save, with the reason', async () => {
  await openCountry('FR');
  await press('Stamp visit');
  expect(screen.getByText('15 Mar 2026')).toBeOnTheScreen();
  await pickDate('2026-03-16');
  expect(button('Save')).toBeDisabled();
  expect(
    screen.getByText("The date can't be later than today"),
  ).toBeOnTheScreen();
  await pickDate('1900-01-01');
  expect(button('Save')).toBeEnabled();
});

test('check 4: a repeat visit is listed, and counts once', async () => {
  await openCountry('FR');
  await stampVisit('2023-05-14');
  await stampVisit('2024-01-02', 'Lyon');
  expect(textsOfAll('stamp')).toEqual(['2 Jan 2024 Lyon', '14 May 2023']);
  await press('Back');
  expect(await readStats()).toMatchObject({ visited: 1, stamps: 2 });
  await openTab('Profile');
  expect(textsOfAll('recent-stamp')).toEqual([
    'France 2 Jan 2024',
    'France 14 May 2023',
  ]);
  expect(textsOfAll('timeline-year')).toEqual(['2023 1 new country France']);
  await press(screen.getAllByTestId('recent-stamp')[0]);
  expect(textOf('country-card')).toBe('France Europe Visited');
});

test('check 5: stamping a wish moves it to visited', async () => {
  await openCountry('JP');
  await press('Add to wish list');
  await press('Back');
  expect(await readStats()).toMatchObject({ visited: 0, wish: 1 });
  await openCountry('JP');
  await stampVisit('2024-04-01');
  expect(screen.getByText('Moved from wish list to visited')).toBeOnTheScreen();
  expect(screen.queryByText('Stamped!')).toBeNull();
  expect(screen.queryByRole('button', { name: /wish list/ })).toBeNull();
  await press('Back');
  expect(await readStats()).toMatchObject({ visited: 1, wish: 0 });
});

test('check 6: deleting the last stamp leaves a once-wished country unexplored', async () => {
  await openCountry('JP');
  await press('Add to wish list');
  await stampVisit('2024-04-01');
  await press('Back');
  await openTab('Stats');
  expect(textOf('count-AS')).toBe('1 / 51');

  await openCountry('JP');
  await swipeAway('1 Apr 2024', 30);
  expect(screen.queryByText('Delete this stamp?')).toBeNull();
  await swipeAway('1 Apr 2024');
  await press('Cancel');
  expect(textsOfAll('stamp')).toHaveLength(1);
  await swipeAway('1 Apr 2024');
  await press('Delete');
  expect(textOf('country-card')).toBe('Japan Asia Unexplored');
  await press('Back');
  await openTab('Stats');
  expect(textOf('count-AS')).toBe('0 / 51');
});

test('a stamp is edited, and deleted without a swipe', async () => {
  await openCountry('PE');
  await stampVisit('1965-07-04', 'Lima');
  await stampVisit('2001-01-01');
  await press(/4 Jul 1965/);
  expect(screen.getByLabelText('Note').props.defaultValue).toBe('Lima');
  await pickDate('2010-10-10');
  await type('Note', '  Cusco\r\n');
  await press('Save');
  expect(textsOfAll('stamp')).toEqual(['10 Oct 2010 Cusco', '1 Jan 2001']);

  await press(/10 Oct 2010/);
  await press('Delete stamp');
  await press('Delete');
  fireEvent(screen.getByTestId('stamp'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await wait();
  await press('Delete');
  expect(screen.getByText('No stamps yet')).toBeOnTheScreen();
});

test('the date last saved is one tap away', async () => {
  await stampCountry('BE', '2019-08-02');
  await openCountry('NL');
  await press('Stamp visit');
  await press('Last used: 2 Aug 2019');
  await press('Save');
  expect(textsOfAll('stamp')).toEqual(['2 Aug 2019']);
});

test('a note is limited to 280 code points, and its field leaves input methods alone', async () => {
  await openCountry('FR');
  await press('Stamp visit');
  await type('Note', '😀'.repeat(281));
  expect(screen.getByText('281 / 280')).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();
  const { value, maxLength } = screen.getByLabelText('Note').props;
  expect([value, maxLength]).toEqual([undefined, undefined]);
  await type('Note', '😀'.repeat(280));
  await press('Save');
  expect(textsOfAll('stamp')).toEqual([`15 Mar 2026 ${'😀'.repeat(280)}`]);
});

test('leaving a sheet asks first only when it has edits', async () => {
  await openCountry('FR');
  await press('Stamp visit');
  await press('Close');
  await press('Stamp visit');
  await type('Note', 'Paris');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByText('5 / 280')).toBeOnTheScreen();
  await press('Close');
  await press('Discard');
  expect(screen.getByText('No stamps yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Note')).toBeNull();
});
