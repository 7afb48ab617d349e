// The generated index, arranged so that most tests of a name are one `includes`.
import countryRows from '../../assets/search-index.json';
import landRows from '../../assets/search-other-land.json';
import simplified from '../../assets/search-simplified.json';
import { getCountry, type Country } from '../catalogue';
import type { Language } from '../language';
import { LANDS, type Land } from '../map/lands';
import { fold, withoutSpaces } from './fold';

/** Several folded names. In both forms, each name stands between two `|`. */
export interface Names {
  /** With a space before each word. */
  words: string;
  letters: string;
}

export interface Entry<Place> {
  place: Place;
  codes: string[];
  /** The name on screen, and the English one. */
  shown: Names;
  everyday: Names;
  /** Those, and the official, former and native names. */
  all: Names;
  pinyin: Names;
  /** Filled by the first search that allows slips. */
  sounds?: { main: string[]; rest: string[] };
}

export type Test = (entry: Entry<unknown>) => boolean;

function namesOf(...lists: string[]): Names {
  const names = lists.filter(Boolean).join('|');
  return {
    words: `| ${names.replace(/\|/g, '| ')}|`,
    letters: `|${withoutSpaces(names)}|`,
  };
}

function entryOf<Place>(
  place: Place,
  codes: string[],
  shown: string[],
  { everyday = '', pinyin = '', formal = '' },
): Entry<Place> {
  return {
    place,
    codes: codes.map(code => code.toLowerCase()),
    shown: namesOf(...shown),
    everyday: namesOf(everyday),
    all: namesOf(...shown, everyday, formal),
    pinyin: namesOf(pinyin),
  };
}

function oncePerLanguage<Value>(make: (language: Language) => Value) {
  const made: Partial<Record<Language, Value>> = {};
  return (language: Language) => (made[language] ??= make(language));
}

const sortedRows = oncePerLanguage(language =>
  [...countryRows].sort((a, b) => a.rank[language] - b.rank[language]),
);

export const sortedCountries = (language: Language) =>
  sortedRows(language).map(row => getCountry(row.iso2));

export const countryEntries = oncePerLanguage(language =>
  sortedRows(language).map((row): Entry<Country> => {
    const { iso2, iso3, shown } = row;
    const names = [shown.en, shown[language]];
    return entryOf(getCountry(iso2), [iso2, iso3], names, row);
  }),
);

export type OtherLand = Pick<Land, 'code' | 'names'>;

/** Under the map's name for it, where the map draws it. */
export const otherLandEntries = oncePerLanguage(() => {
  const drawn = LANDS.filter(land => !land.isCountry);
  const undrawn = landRows.filter(
    row => !drawn.some(land => land.code === row.code),
  );
  return [...drawn, ...undrawn].map((land): Entry<OtherLand> => {
    const names = Object.values(land.names).map(name => fold(name, simplified));
    const row = landRows.find(({ code }) => code === land.code);
    return entryOf(land, [], names, row ?? {});
  });
});
