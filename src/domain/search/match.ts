import simplified from '../../assets/search-simplified.json';
import type { Language } from '../language';
import type { Entry, Test } from './entries';
import {
  fold,
  HAN,
  withoutJoiners,
  withoutSpaces,
  withoutTitles,
} from './fold';
import { slipTests } from './slips';

/** The best kind of match comes first. A name on screen beats one that is not. */
function directTests(words: string, language: Language): Test[] {
  const letters = withoutSpaces(words);
  const whole = `|${letters}|`;
  const start = `|${letters}`;
  const wordStart = ` ${words}`;
  const isHan = HAN.test(letters);
  return [
    ({ shown }) => shown.letters.includes(whole),
    ({ everyday }) => everyday.letters.includes(whole),
    ({ codes }) => codes.includes(letters),
    ({ all, pinyin }) =>
      all.letters.includes(whole) || pinyin.letters.includes(whole),
    ({ shown }) => shown.letters.includes(start),
    ({ everyday }) => everyday.letters.includes(start),
    // In English, "ba" should not list Brazil (baxi).
    ({ pinyin }) => language !== 'en' && pinyin.letters.includes(start),
    ({ shown }) => shown.words.includes(wordStart),
    ({ everyday }) => everyday.words.includes(wordStart),
    ({ shown }) => shown.words.includes(words),
    // Chinese has no spaces, so any character may start a word.
    ({ everyday }) => isHan && everyday.words.includes(words),
  ];
}

/** Formal names wait until here, or "re" would list every republic. */
function looseTests(keywords: string): Test[] {
  const bare = withoutSpaces(withoutTitles(keywords));
  const start = `|${withoutSpaces(keywords)}`;
  const wordStarts = keywords
    .split(' ')
    .map(word => (HAN.test(word) ? word : ` ${word}`));
  return [
    ({ all, codes }) =>
      codes.includes(bare) || all.letters.includes(`|${bare}|`),
    ({ all }) => all.letters.includes(start),
    ({ all }) => wordStarts.every(word => all.words.includes(word)),
  ];
}

/** The ways in which a text may name a place, the strictest first. None if it has no letters. */
export function waysToMatch(text: string, language: Language) {
  const words = fold(text, simplified);
  const keywords = withoutJoiners(words) || words;
  return words
    ? [
        directTests(words, language),
        looseTests(keywords),
        ...slipTests(withoutSpaces(keywords)).map(test => [test]),
      ]
    : undefined;
}

/** The places that pass a test, in the order of the first test that each passes. */
export function ranked<Place>(entries: Entry<Place>[], tests: Test[]) {
  const ranks = tests.map((): Place[] => []);
  for (const entry of entries) {
    ranks[tests.findIndex(test => test(entry))]?.push(entry.place);
  }
  return ranks.flat();
}
