import { screen } from '@testing-library/react-native';
import { COUNTRIES } from '../src/domain/catalogue';
import {
  button,
  launchApp,
  press,
  restartApp,
  textOf,
  wait,
} from '../test-support/app';
import { disk } from '../test-support/nativeSqlite';

const OCEANIA = COUNTRIES.filter(c => c.continent === 'OC').map(c => c.iso2);

async function openPickerOnOceania(unstamped) {
  await launchApp();
  for (const iso2 of OCEANIA.filter(code => !unstamped.includes(code))) {
    disk.run(
      "INSERT INTO stamps VALUES (NULL, ?, ?, '2020-01-01', NULL, '', '', 'day')",
      iso2,
      iso2,
    );
  }
  await restartApp();
  await press('Surprise me');
  await press('Oceania');
}

async function pick() {
  await wait(700);
  return textOf('country-card');
}

test('check 8: with all of Oceania stamped, the picker says so', async () => {
  await openPickerOnOceania([]);
  expect(screen.getByRole('switch', { name: 'Exclude visited' })).toBeChecked();
  expect(
    screen.getByText('Every country here is stamped — change the filter'),
  ).toBeOnTheScreen();

  await press(screen.getByRole('switch'));
  expect(await pick()).toMatch(/Oceania Visited$/);
  expect(screen.queryByRole('button', { name: 'Add to wish list' })).toBeNull();

  await restartApp();
  await press('Surprise me');
  expect(button('Oceania')).toBeSelected();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('it spins, and never shows the same country twice running, even when reopened', async () => {
  await openPickerOnOceania(['FJ', 'TO']);
  expect(screen.getByLabelText('Picking a country')).toBeOnTheScreen();
  let last = await pick();
  for (const way of [
    ['Pick again'],
    ['Close', 'Surprise me'],
    ['Pick again'],
    ['Close', 'Surprise me'],
  ]) {
    for (const name of way) {
      await press(name);
    }
    const next = await pick();
    expect([last, next].sort()).toEqual([
      'Fiji Oceania Unexplored',
      'Tonga Oceania Unexplored',
    ]);
    last = next;
  }
});

test('the pick can be wished for and opened', async () => {
  await openPickerOnOceania(['FJ']);
  await pick();
  await press('Add to wish list');
  await press('Details');
  expect(textOf('country-card')).toBe('Fiji Oceania Wish');
  expect(button('Stamp visit')).toBeOnTheScreen();
});

test('Back from Details returns to the picker and its suggestion', async () => {
  await openPickerOnOceania(['FJ', 'TO']);
  const suggestion = await pick();
  await press('Details');
  await press('Back');
  expect(button('Pick again')).toBeEnabled();
  expect(await pick()).toBe(suggestion);
});
