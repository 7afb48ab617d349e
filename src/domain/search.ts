import searchIndex from '../assets/search-index.json';
import { getCountry, type Continent, type Country } from './catalogue';
import { nameIn, type Language } from './language';
import { statusOf, type CountryStatus, type Statuses } from './status';

const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES_AND_INVISIBLES =
  /['`\u2018\u2019\u02bc\u00ad\u200b-\u200f\ufeff]/g;
const PUNCTUATION =
  /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u206f\u3001-\u303f\u30fb]+/g;
const HAN = /[\u3400-\u9fff]/;

interface Folded {
  /** Each word with a space before it. */
  words: string;
  letters: string;
}

/** Drops what people vary when they type: case, accents, width and punctuation. */
function fold(text: string): Folded {
  const words = ` ${text}`
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(APOSTROPHES_AND_INVISIBLES, '')
    .replace(/&/g, ' and ')
    .replace(PUNCTUATION, ' ')
    .replace(/^ the(?= \S)/, '')
    .trimEnd();
  return { words, letters: words.replace(/ /g, '') };
}

interface Entry {
  country: Country;
  codes: string[];
  names: Folded[];
  otherNames: Folded[];
}

const sortedRows = (language: Language) =>
  [...searchIndex].sort((a, b) => a.rank[language] - b.rank[language]);

const entriesByLanguage: Partial<Record<Language, Entry[]>> = {};

function entriesIn(language: Language) {
  return (entriesByLanguage[language] ??= sortedRows(language).map(row => {
    const country = getCountry(row.iso2);
    const { en, zhHant, zhHans } = country.names;
    return {
      country,
      codes: [row.iso2.toLowerCase(), row.iso3.toLowerCase()],
      names: [...new Set([nameIn(country, language), en])].map(fold),
      otherNames: [zhHant, zhHans, ...row.otherNames]
        .filter(name => language !== 'en' || !HAN.test(name))
        .map(fold),
    };
  }));
}

type Test = (entry: Entry, query: Folded) => boolean;

const equals = (name: Folded, query: Folded) => name.letters === query.letters;
const starts = (name: Folded, query: Folded) =>
  name.letters.startsWith(query.letters);
const startsWord = (name: Folded, query: Folded) =>
  name.words.includes(query.words);
const holds = (name: Folded, query: Folded) =>
  name.words.includes(query.words.slice(1));

const byName =
  (match: typeof equals): Test =>
  (entry, query) =>
    entry.names.some(name => match(name, query));
const byOtherName =
  (match: typeof equals): Test =>
  (entry, query) =>
    entry.otherNames.some(name => match(name, query));

// The best kind of match comes first. A name on screen beats one that is not.
const RANKING: Test[] = [
  byName(equals),
  byOtherName(equals),
  (entry, query) => entry.codes.includes(query.letters),
  byName(starts),
  byOtherName(starts),
  byName(startsWord),
  byOtherName(startsWord),
  byName(holds),
  // Chinese has no spaces, so any character may start a word.
  byOtherName((name, query) => HAN.test(query.letters) && holds(name, query)),
];

/** The best matches first, and equal ones by name. No query gives all 199. */
export function searchCountries(text: string, language: Language): Country[] {
  const query = fold(text);
  if (!query.letters) {
    return sortedRows(language).map(row => getCountry(row.iso2));
  }
  const ranked = RANKING.map((): Country[] => []);
  for (const entry of entriesIn(language)) {
    ranked[RANKING.findIndex(test => test(entry, query))]?.push(entry.country);
  }
  return ranked.flat();
}

export interface CountryFilters {
  query: string;
  continent: Continent | 'all';
  status: CountryStatus | 'all';
}

export const NO_FILTERS: CountryFilters = {
  query: '',
  continent: 'all',
  status: 'all',
};

export function filterCountries(
  filters: CountryFilters,
  language: Language,
  statuses: Statuses,
) {
  return searchCountries(filters.query, language).filter(
    ({ iso2, continent }) =>
      ['all', continent].includes(filters.continent) &&
      ['all', statusOf(statuses, iso2)].includes(filters.status),
  );
}
