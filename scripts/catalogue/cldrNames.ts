import en from 'cldr-localenames-full/main/en/territories.json';
import zhHans from 'cldr-localenames-full/main/zh/territories.json';
import zhHant from 'cldr-localenames-full/main/zh-Hant/territories.json';
import zhHongKong from 'cldr-localenames-full/main/zh-Hant-HK/territories.json';

type Territories = Record<string, string>;

const tables: Record<string, Territories> = {
  en: en.main.en.localeDisplayNames.territories,
  zhHant: zhHant.main['zh-Hant'].localeDisplayNames.territories,
  zhHans: zhHans.main.zh.localeDisplayNames.territories,
  zhHongKong: zhHongKong.main['zh-Hant-HK'].localeDisplayNames.territories,
};

// CLDR's main form of these is an official title or needs a bracket.
const PREFERRED_FORM: Record<string, string> = {
  HK: 'short',
  MO: 'short',
  PS: 'short',
  MM: 'short',
  CD: 'variant',
  CG: 'variant',
};

/** A territory's display names. */
export function cldrNames(code: string) {
  const pick = (table: Territories) =>
    table[`${code}-alt-${PREFERRED_FORM[code]}`] ?? table[code];
  return {
    en: pick(tables.en),
    zhHant: pick(tables.zhHant),
    zhHans: pick(tables.zhHans),
  };
}

/** Every form that CLDR has of a territory's name, Hong Kong's usage included. */
export function allCldrNames(code: string) {
  return Object.values(tables).flatMap(table =>
    Object.keys(table)
      .filter(key => key.split('-')[0] === code)
      .map(key => table[key]),
  );
}
