// The names by which search knows a place, from every source, folded as a query will be.
import isoEnglish from 'i18n-iso-countries/langs/en.json';
import isoChinese from 'i18n-iso-countries/langs/zh.json';
import { Converter } from 'opencc-js';
import { pinyin } from 'pinyin-pro';
import worldCountries from 'world-countries';
import {
  fold,
  HAN,
  withoutJoiners,
  withoutSpaces,
} from '../../src/domain/search/fold';
import { allCldrNames } from './cldrNames';
import { OTHER_NAMES } from './otherNames';

type IsoNames = Record<string, string | string[] | undefined>;

const everydayNames = (code: string) => [
  ...allCldrNames(code),
  ...(OTHER_NAMES[code] ?? []),
];

/** Official titles, ISO's forms, former names and what the place calls itself. */
function formalNames(code: string) {
  const place = worldCountries.find(({ cca2 }) => cca2 === code);
  const forms = place
    ? [place.name, place.translations.zho, ...Object.values(place.name.native)]
    : [];
  return [
    ...forms.flatMap(form => (form ? [form.common, form.official] : [])),
    ...(place?.altSpellings.filter(name => name !== code) ?? []),
    ...[isoEnglish, isoChinese].flatMap(
      ({ countries }) => (countries as IsoNames)[code] ?? [],
    ),
  ];
}

/** The countries and the territories. */
export const PLACE_CODES = worldCountries.map(({ cca2 }) => cca2).sort();

const toSimplified = Converter({ from: 'tw', to: 'cn' });
const toTraditional = (['t', 'tw', 'hk'] as const).map(to =>
  Converter({ from: 'cn', to }),
);

/** The Simplified form of each Traditional character that a name may be typed with. */
export const SIMPLIFIED: Record<string, string> = Object.fromEntries(
  PLACE_CODES.flatMap(code => [...everydayNames(code), ...formalNames(code)])
    .flatMap(name => [name, ...toTraditional.map(to => to(toSimplified(name)))])
    .flatMap(name => [...name])
    .sort()
    .map(character => [character, toSimplified(character)])
    .filter(([character, simple]) => character !== simple),
);

export const folded = (name: string) => fold(name, SIMPLIFIED);

const asPeopleWrite = (name: string) =>
  [
    name,
    name.replace(/\bsaint\b/g, 'st'),
    name.replace(/\bst\b/g, 'saint'),
  ].flatMap(form => [form, withoutJoiners(form)]);

// In a name, 秘 is properly bì and mostly typed mì. Keyboards write ü as v.
const readingsOf = (name: string) =>
  [name.replace('秘', '必'), name.replace('秘', '密')].flatMap(form =>
    [false, true].map(v =>
      pinyin(withoutSpaces(form), { toneType: 'none', separator: '', v }),
    ),
  );

/** The scripts of the app's languages. */
const isLatinOrHan = (name: string) => /^[a-z \u3400-\u9fff]+$/.test(name);

/** Each list has `|` between its names, and repeats none from `known` or an earlier list. */
export function searchNames(code: string, known: string[]) {
  const seen = new Set(known.map(folded));
  const list = (names: string[]) =>
    names
      .map(folded)
      .flatMap(asPeopleWrite)
      .filter(name => isLatinOrHan(name) && !seen.has(name) && seen.add(name))
      .join('|');
  const everyday = [...known, ...everydayNames(code)];
  return {
    everyday: list(everyday),
    pinyin: list(
      everyday
        .map(folded)
        .filter(name => HAN.test(name))
        .flatMap(readingsOf),
    ),
    formal: list(formalNames(code)),
  };
}
