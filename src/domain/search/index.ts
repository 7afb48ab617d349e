import type { Continent, Country } from '../catalogue';
import type { Language } from '../language';
import { statusOf, type CountryStatus, type Statuses } from '../status';
import {
  countryEntries,
  otherLandEntries,
  sortedCountries,
  type OtherLand,
} from './entries';
import { ranked, waysToMatch } from './match';

/**
 * Tries ever looser ways of matching, and stops at the first that finds anything.
 * In each, countries come before other land.
 */
function search(
  text: string,
  language: Language,
): { countries: Country[]; otherLand?: OtherLand } {
  const ways = waysToMatch(text, language);
  if (!ways) {
    return { countries: sortedCountries(language) };
  }
  for (const way of ways) {
    const countries = ranked(countryEntries(language), way);
    if (countries.length > 0) {
      return { countries };
    }
    const [otherLand] = ranked(otherLandEntries(language), way);
    if (otherLand) {
      return { countries, otherLand };
    }
  }
  return { countries: [] };
}

/** The best matches first, and equal ones by name. No query gives all 199. */
export const searchCountries = (text: string, language: Language) =>
  search(text, language).countries;

/** Land such as Greenland, when the text names it and no country. */
export const findOtherLand = (text: string, language: Language) =>
  search(text, language).otherLand;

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
