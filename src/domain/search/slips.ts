import type { Entry, Test } from './entries';
import { HAN } from './fold';

/** Spells alike what English writes in several ways, so that those cost no slip. */
const bySound = (letters: string) =>
  letters
    .replace(/ph/g, 'f')
    .replace(/[cq]/g, 'k')
    .replace(/y/g, 'i')
    .replace(/z/g, 's')
    .replace(/([a-z])\1+/g, '$1');

/**
 * Whether `typed` is `name`, or with `partly` its start, but for at most `slips` wrong,
 * extra, missing or swapped letters. Unlike a full edit distance it gives up early,
 * which a keystroke over some thousand names needs.
 */
function isWithinSlips(
  name: string,
  typed: string,
  slips: number,
  partly: boolean,
  n = 0,
  t = 0,
): boolean {
  while (t < typed.length && name[n] === typed[t]) {
    n++;
    t++;
  }
  if (t >= typed.length) {
    return partly || name.length - n <= slips;
  }
  const left = slips - 1;
  return (
    left >= 0 &&
    (isWithinSlips(name, typed, left, partly, n + 1, t + 1) ||
      isWithinSlips(name, typed, left, partly, n, t + 1) ||
      isWithinSlips(name, typed, left, partly, n + 1, t) ||
      (name[n] === typed[t + 1] &&
        name[n + 1] === typed[t] &&
        isWithinSlips(name, typed, left, partly, n + 2, t + 2)))
  );
}

const soundsIn = (names: string) =>
  bySound(names).split(/[| ]+/).filter(Boolean);

function soundsOf(entry: Entry<unknown>) {
  const { shown, everyday, all, pinyin } = entry;
  return (entry.sounds ??= {
    main: soundsIn(shown.letters + everyday.letters),
    rest: soundsIn(all.letters + shown.words + pinyin.letters),
  });
}

interface Leeway {
  /** A shorter text is this near to too many other words. */
  shortest: number;
  slips: number;
  among: 'main' | 'rest';
  partly?: boolean;
  firstLetterMaySlip?: boolean;
}

// The likeliest first.
const LEEWAYS: Leeway[] = [
  { shortest: 4, slips: 0, among: 'main', partly: true },
  { shortest: 4, slips: 1, among: 'main' },
  { shortest: 5, slips: 1, among: 'main', firstLetterMaySlip: true },
  { shortest: 6, slips: 1, among: 'rest' },
  { shortest: 7, slips: 2, among: 'main' },
  { shortest: 7, slips: 1, among: 'main', partly: true },
  { shortest: 9, slips: 2, among: 'main', firstLetterMaySlip: true },
  { shortest: 12, slips: 2, among: 'rest' },
];

/** Ever more forgiving tests of whether these letters misspell a place's name. */
export function slipTests(letters: string): Test[] {
  const typed = bySound(letters);
  const length = typed.length * (HAN.test(typed) ? 1.7 : 1);
  return LEEWAYS.filter(({ shortest }) => length >= shortest).map(
    ({ slips, among, partly = false, firstLetterMaySlip }) =>
      entry =>
        soundsOf(entry)[among].some(
          name =>
            (firstLetterMaySlip || name[0] === typed[0]) &&
            (partly || Math.abs(name.length - typed.length) <= slips) &&
            isWithinSlips(name, typed, slips, partly),
        ),
  );
}
