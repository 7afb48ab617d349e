import { languageOfLocale } from '../language';

test.each([
  ['zh', undefined, 'TW', 'zh-Hant'],
  ['zh', undefined, 'HK', 'zh-Hant'],
  ['zh', undefined, 'MO', 'zh-Hant'],
  ['zh', undefined, 'CN', 'zh-Hans'],
  ['zh', undefined, 'SG', 'zh-Hans'],
  ['zh', undefined, undefined, 'zh-Hans'],
  ['zh', 'Hant', 'US', 'zh-Hant'],
  ['zh', 'Hant', 'CN', 'zh-Hant'],
  ['zh', 'Hans', 'HK', 'zh-Hans'],
  ['yue', undefined, 'HK', 'zh-Hant'],
  ['yue', undefined, 'CA', 'zh-Hant'],
  ['yue', undefined, undefined, 'zh-Hant'],
  ['yue', undefined, 'CN', 'zh-Hans'],
  ['yue', 'Hans', 'HK', 'zh-Hans'],
  ['nan', undefined, 'TW', 'zh-Hant'],
  ['wuu', undefined, 'CN', 'zh-Hans'],
  ['en', undefined, 'TW', 'en'],
  ['ja', undefined, 'JP', 'en'],
])(
  '%s, script %s, region %s is %s',
  (languageCode, scriptCode, countryCode, language) => {
    expect(languageOfLocale({ languageCode, scriptCode, countryCode })).toBe(
      language,
    );
  },
);
