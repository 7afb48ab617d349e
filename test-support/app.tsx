// Drives the real app through its screens.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import App from '../App';
import { standInRelay } from '../src/api/standIn';
import { i18n } from '../src/i18n/i18n';
import { device } from './device';
import { forgetStores } from './memory';
import { forgetOpenFiles } from './nativeSqlite';

const TODAY = '2026-03-15';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00Z`) });
  global.fetch = jest.fn(standInRelay(() => device.relayMode));
});

/** Lets time pass, with all that it sets off. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // A write, the reads after it and the renders after those each take a turn.
  for (let turn = 0; turn < 3; turn++) {
    await act(() => jest.advanceTimersByTimeAsync(5));
  }
}

/** Begins from the disk alone. */
export async function launchApp() {
  forgetOpenFiles();
  forgetStores();
  await i18n.changeLanguage('en');
  render(<App />);
  await wait();
}

/** Ends the process as the OS would, with its timers and requests, and launches again. */
export async function restartApp() {
  screen.unmount();
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  await launchApp();
}

export const button = (name, within = screen) =>
  within.getByRole('button', { name });

export async function press(target) {
  fireEvent.press(
    typeof target === 'string' || target instanceof RegExp
      ? button(target)
      : target,
  );
  await wait();
}

export const openTab = name =>
  press(screen.getAllByTestId(/^tab-/).find(tab => textsIn(tab)[0] === name));

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export async function changeDevice(changes) {
  act(() => device.change(changes));
  await wait();
}

/** From any tab to Country Detail, by way of the list. */
export async function openCountry(iso2) {
  await openTab('Countries');
  await type('Search countries', iso2);
  await press(screen.getByTestId(`country-${iso2}`));
}

/** Turns the wheels of the iOS picker, as its native side reports it. */
export async function pickDate(date) {
  if (!screen.queryByTestId('date-picker')) {
    await press('Visit date');
  }
  const timestamp = Date.parse(`${date}T12:00:00Z`);
  fireEvent(screen.getByTestId('date-picker'), 'change', {
    nativeEvent: { timestamp },
  });
  await wait();
}

/** From Country Detail, and back to it. */
export async function stampVisit(date, note?) {
  await press('Stamp visit');
  await pickDate(date);
  if (note) {
    await type('Note', note);
  }
  await press('Save');
}

export async function stampCountry(iso2, date, note?) {
  await openCountry(iso2);
  await stampVisit(date, note);
  await press('Back');
}

/** What a screen reader would find in an element, piece by piece. */
export function textsIn(element) {
  if (typeof element === 'string') {
    return [element];
  }
  return element.props['aria-hidden'] ? [] : element.children.flatMap(textsIn);
}

export const textOf = testId => textsIn(screen.getByTestId(testId)).join(' ');
// FlashList places its rows, whose order in the tree means nothing.
const topOf = node =>
  node ? (StyleSheet.flatten(node.props.style)?.top ?? topOf(node.parent)) : 0;

export const allInOrder = testId =>
  screen.queryAllByTestId(testId).sort((a, b) => topOf(a) - topOf(b));
export const textsOfAll = testId =>
  allInOrder(testId).map(element => textsIn(element).join(' '));

export async function readStats() {
  await openTab('Stats');
  return {
    percent: textOf('world-percent'),
    visited: Number(textOf('count-visited')),
    wish: Number(textOf('count-wish')),
    stamps: Number(textOf('count-stamps')),
  };
}
