// Writes the catalogue, and the search index that holds other names and sort ranks.
import codeMappings from 'cldr-core/supplemental/codeMappings.json';
import { emitGenerated, jsonRows } from '../generated';
import { labelPoint } from '../map/labelPoints';
import { cldrNames } from './cldrNames';
import { countryList } from './countryList';
import { folded, PLACE_CODES, searchNames, SIMPLIFIED } from './searchNames';

const REGIONAL_INDICATOR_A = 0x1f1e6;

function flagOf(iso2: string) {
  return String.fromCodePoint(
    ...[...iso2].map(
      letter => letter.charCodeAt(0) - 65 + REGIONAL_INDICATOR_A,
    ),
  );
}

const countries = countryList.map(({ iso2, name, continent }) => ({
  iso2,
  names: { ...cldrNames(iso2), en: name },
  continent,
  flag: flagOf(iso2),
  mapPathId: iso2,
  centroid: labelPoint(iso2),
}));

// Collation on a phone depends on its OS, so the order is fixed here.
function ranks(field: 'en' | 'zhHant' | 'zhHans', locale: string) {
  const { compare } = new Intl.Collator(locale);
  // ICU reads 秘 as mì; in 秘鲁 it is bì.
  const key = (name: string) => name.replace('秘鲁', '必鲁');
  return [...countries]
    .sort((a, b) => compare(key(a.names[field]), key(b.names[field])))
    .map(country => country.iso2);
}
const order = {
  en: ranks('en', 'en'),
  'zh-Hant': ranks('zhHant', 'zh-Hant-u-co-stroke'),
  'zh-Hans': ranks('zhHans', 'zh-u-co-pinyin'),
};

const codes: Record<string, { _alpha3?: string; _numeric?: string }> =
  codeMappings.supplemental.codeMappings;

const searchIndex = countries.map(({ iso2, names }) => ({
  iso2,
  iso3: codes[iso2]._alpha3,
  rank: Object.fromEntries(
    Object.entries(order).map(([language, list]) => [
      language,
      list.indexOf(iso2),
    ]),
  ),
  shown: {
    en: folded(names.en),
    'zh-Hant': folded(names.zhHant),
    'zh-Hans': folded(names.zhHans),
  },
  ...searchNames(iso2, [names.en]),
}));

const otherLand = PLACE_CODES.filter(
  code => !countries.some(({ iso2 }) => iso2 === code),
).map(code => ({ code, names: cldrNames(code), ...searchNames(code, []) }));

emitGenerated('src/assets/catalogue.json', jsonRows(countries));
emitGenerated('src/assets/search-index.json', jsonRows(searchIndex));
emitGenerated('src/assets/search-other-land.json', jsonRows(otherLand));
emitGenerated(
  'src/assets/search-simplified.json',
  `${JSON.stringify(SIMPLIFIED)}\n`,
);
