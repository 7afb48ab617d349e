import type { CountryNames } from './catalogue';

export const LANGUAGES = ['en', 'zh-Hant', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface DeviceLocale {
  languageCode: string;
  scriptCode?: string;
  countryCode?: string;
}

const TRADITIONAL_REGIONS = ['TW', 'HK', 'MO'];

/** The language that "System" stands for. A named script wins over the region. */
export function languageOfLocale(locale: DeviceLocale | undefined): Language {
  if (locale?.languageCode !== 'zh') {
    return 'en';
  }
  const traditional = locale.scriptCode
    ? locale.scriptCode === 'Hant'
    : TRADITIONAL_REGIONS.includes(locale.countryCode ?? '');
  return traditional ? 'zh-Hant' : 'zh-Hans';
}

const NAME_FIELD = {
  en: 'en',
  'zh-Hant': 'zhHant',
  'zh-Hans': 'zhHans',
} as const;

export function nameIn(place: { names: CountryNames }, language: Language) {
  return place.names[NAME_FIELD[language]];
}
