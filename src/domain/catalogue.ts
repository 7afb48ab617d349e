import catalogue from '../assets/catalogue.json';

export const CONTINENTS = ['AF', 'AS', 'EU', 'NA', 'SA', 'OC'] as const;
export type Continent = (typeof CONTINENTS)[number];

export interface CountryNames {
  en: string;
  zhHant: string;
  zhHans: string;
}

export interface Country {
  iso2: string;
  names: CountryNames;
  continent: Continent;
  flag: string;
  mapPathId: string;
  /** The label point: always inside the country, which a true centroid is not. */
  centroid: { lat: number; lng: number };
}

export const COUNTRIES = catalogue as readonly Country[];

const byCode = new Map(COUNTRIES.map(country => [country.iso2, country]));

export function findCountry(iso2: string | null | undefined) {
  return iso2 ? byCode.get(iso2) : undefined;
}

/** For a code that is known to be in the catalogue. */
export function getCountry(iso2: string): Country {
  const country = byCode.get(iso2);
  if (!country) {
    throw new Error(`Unknown country code: ${JSON.stringify(iso2)}`);
  }
  return country;
}
