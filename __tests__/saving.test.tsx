import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  launchApp,
  openCountry,
  openTab,
  press,
  textOf,
  textsOfAll,
  type,
  wait,
} from '../test-support/app';
import { device } from '../test-support/device';
import { disk } from '../test-support/nativeSqlite';

const FAILED = "Couldn't save — try again";
const NOT_SHOWN = "Saved, but the screen couldn't be updated";
const count = table => disk.run(`SELECT * FROM ${table}`).length;

beforeEach(async () => {
  await launchApp();
  await openCountry('JP');
});

test('two taps on Save in one frame write one stamp, and close only the sheet', async () => {
  await press('Stamp visit');
  const save = button('Save');
  act(() => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  await wait();
  expect(textsOfAll('stamp')).toEqual(['15 Mar 2026']);
});

test('a write that fails halfway changes nothing, and keeps the sheet and its text', async () => {
  await press('Add to wish list');
  await press('Stamp visit');
  await type('Note', 'Kyoto');
  disk.failing = /DELETE FROM wishes/;
  await press('Save');
  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  expect([count('stamps'), count('wishes')]).toEqual([0, 1]);
  expect(device.log).toEqual(['Failed write: database or disk is full']);

  disk.failing = null;
  await press('Save');
  expect(textsOfAll('stamp')).toEqual(['15 Mar 2026 Kyoto']);
  expect([count('stamps'), count('wishes')]).toEqual([1, 0]);
});

test('a slow write says that it is still saving, and then that it landed', async () => {
  let release;
  await press('Stamp visit');
  await type('Note', 'Kyoto');
  disk.holdCommit = new Promise(resolve => (release = resolve));
  await press('Save');
  expect(button('Save')).toBeDisabled();
  await wait(11000);
  expect(screen.getByText('Still saving…')).toBeOnTheScreen();
  expect(screen.queryByText(FAILED)).toBeNull();

  release();
  await wait();
  expect(screen.queryByText('Still saving…')).toBeNull();
  expect(textsOfAll('stamp')).toEqual(['15 Mar 2026 Kyoto']);
});

test('a failed wish or setting is reported and not shown', async () => {
  disk.failing = /COMMIT/;
  await press('Add to wish list');
  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  expect(textOf('country-card')).toBe('Japan Asia Unexplored');
  await press('Back');
  await wait(3000);
  await openTab('Profile');
  await press('Dark');
  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  expect(button('Dark')).not.toBeSelected();

  // A commit that failed leaves nothing open behind it.
  disk.failing = null;
  await press('Dark');
  expect(button('Dark')).toBeSelected();
  expect(count('wishes')).toBe(0);
});

test('stamps that cannot be read offer Retry', async () => {
  await press('Back');
  disk.failing = /FROM stamps WHERE/;
  await openCountry('FR');
  expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
  disk.failing = null;
  await press('Retry');
  expect(screen.queryByText("Couldn't load this")).toBeNull();
});

test('a failed read after a good write is no failed save, and Retry shows the write', async () => {
  await press('Stamp visit');
  disk.failing = /^SELECT/;
  await press('Save');
  expect(screen.queryByText(FAILED)).toBeNull();
  expect(screen.getByText(NOT_SHOWN)).toBeOnTheScreen();
  expect(count('stamps')).toBe(1);
  expect(device.log).toEqual([
    'Failed read after a write: database or disk is full',
  ]);

  disk.failing = null;
  await press('Retry');
  expect(screen.queryByText(NOT_SHOWN)).toBeNull();
  expect(textsOfAll('stamp')).toEqual(['15 Mar 2026']);
});

test('a slow erase is reported only once it has landed', async () => {
  let release;
  await press('Add to wish list');
  await press('Back');
  await openTab('Profile');
  await press('Erase all data');
  await press('Continue');
  disk.holdCommit = new Promise(resolve => (release = resolve));
  await press('Erase everything');
  await wait(11000);
  expect(screen.getByText('Still saving…')).toBeOnTheScreen();
  expect(screen.queryByText(FAILED)).toBeNull();
  expect(count('wishes')).toBe(1);

  release();
  await wait();
  expect(screen.getByText('All data erased')).toBeOnTheScreen();
  expect(count('wishes')).toBe(0);
});
