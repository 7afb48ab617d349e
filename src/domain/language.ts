import type { CountryNames } from './catalogue';

export const LANGUAGES = ['en', 'zh-Hant', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface DeviceLocale {
  languageCode: string;
  scriptCode?: string;
  countryCode?: string;
}

// Besides zh, phones offer Cantonese, Mandarin, Hokkien, Hakka and Shanghainese.
const CHINESE = ['zh', 'yue', 'cmn', 'nan', 'hak', 'wuu'];
const TRADITIONAL_REGIONS = ['TW', 'HK', 'MO'];

/** The language that "System" stands for. A named script wins over the region. */
export function languageOfLocale(locale: DeviceLocale | undefined): Language {
  const { languageCode = '', scriptCode, countryCode = '' } = locale ?? {};
  if (!CHINESE.includes(languageCode)) {
    return 'en';
  }
  // Cantonese is written in Traditional characters everywhere but the mainland.
  const usuallyTraditional =
    languageCode === 'yue'
      ? countryCode !== 'CN'
      : TRADITIONAL_REGIONS.includes(countryCode);
  const traditional = scriptCode ? scriptCode === 'Hant' : usuallyTraditional;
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
