import fc from 'fast-check';
import { holds } from '../../../test-support/properties';
import { COUNTRIES } from '../catalogue';
import { LANGUAGES, nameIn } from '../language';
import { LANDS } from '../map/lands';
import { findOtherLand, searchCountries } from '../search';

const codes = (query, language = 'en') =>
  searchCountries(query, language).map(c => c.iso2);

test.each([
  ['USA', 'US'],
  ['u.s.a.', 'US'],
  ['UK', 'GB'],
  ['UAE', 'AE'],
  ['Turkey', 'TR'],
  ['turkiye', 'TR'],
  ['TÜRKİYE', 'TR'],
  ['Holland', 'NL'],
  ['CAR', 'CF'],
  ['the netherlands', 'NL'],
  ['Ivory Coast', 'CI'],
  ["cote d'ivoire", 'CI'],
  ['cote d ivoire', 'CI'],
  ['St Lucia', 'LC'],
  ['st. lucia', 'LC'],
  ['St Vincent & Grenadines', 'VC'],
  ['sao tome', 'ST'],
  ['guinea bissau', 'GW'],
  ['viet nam', 'VN'],
  ['newzealand', 'NZ'],
  ['Czech Republic', 'CZ'],
  ['Burma', 'MM'],
  ['Macau', 'MO'],
  ['  ｊａｐａｎ　', 'JP'],
  ['Trinidad & Tobago', 'TT'],
  ['deu', 'DE'],
  ['na', 'NA'],
  ['Bosnia-Herzegovina', 'BA'],
  ['Trinidad Tobago', 'TT'],
  ['Tobago and Trinidad', 'TT'],
  ['Korea, South', 'KR'],
  ['Slovak Republic', 'SK'],
  ['Brunei Darussalam', 'BN'],
  ['Kingdom of Thai', 'TH'],
  ['Republic of Japan', 'JP'],
  ['Fiji Islands', 'FJ'],
  ['Suomi', 'FI'],
  ['Phillipines', 'PH'],
  ['Phillip', 'PH'],
  ['Columbia', 'CO'],
  ['Kirgistan', 'KG'],
  ['Irland', 'IE'],
  ['Untied Kingdon', 'GB'],
  ['Herzegowina', 'BA'],
  ['日本', 'JP'],
  ['紐西蘭', 'NZ'],
  ['riben', 'JP'],
])('%j finds %s first', (query, iso2) => {
  expect(codes(query)[0]).toBe(iso2);
});

test.each([
  ['臺灣', 'TW'],
  ['台湾', 'TW'],
  ['台灣', 'TW'],
  ['義大利', 'IT'],
  ['义大利', 'IT'],
  ['意大利', 'IT'],
  ['韓國', 'KR'],
  ['南韩', 'KR'],
  ['纽西兰', 'NZ'],
  ['新西蘭', 'NZ'],
  ['澳洲', 'AU'],
  ['阿聯酋', 'AE'],
  ['剛果(金)', 'CD'],
  ['印尼', 'ID'],
  ['日本。', 'JP'],
  ['japan', 'JP'],
  ['riben', 'JP'],
  ['rì běn', 'JP'],
  ['xinjia', 'SG'],
  ['feilvbin', 'PH'],
  ['bilu', 'PE'],
  ['milu', 'PE'],
  ['大韓民國', 'KR'],
  ['南非共和国', 'ZA'],
  ['特立尼达多巴哥', 'TT'],
  ['新家坡', 'SG'],
])('%j finds %s first in either Chinese', (query, iso2) => {
  expect([codes(query, 'zh-Hant')[0], codes(query, 'zh-Hans')[0]]).toEqual([
    iso2,
    iso2,
  ]);
});

test('matches rank by exact name, code, prefix, word prefix, then substring', () => {
  expect(codes('guinea')).toEqual(['GN', 'GW', 'GQ', 'PG']);
  expect(codes('mali')).toEqual(['ML', 'SO']);
  expect(codes('niger')).toEqual(['NE', 'NG']);
  expect(codes('is').slice(0, 4)).toEqual(['IS', 'IL', 'MH', 'SB']);
});

test('what names no country finds none, and is never read as a pattern', () => {
  expect(
    ['Atlantis', 'Paris', 'Bali', '东京', 'Россия', '😀', 'fr.*ce'].flatMap(
      query => codes(query),
    ),
  ).toEqual([]);
});

test('with no query, English ignores accents, Simplified is by pinyin and Traditional by strokes', () => {
  const english = codes('');
  expect(
    english.slice(english.indexOf('CR'), english.indexOf('CR') + 3),
  ).toEqual(['CR', 'CI', 'HR']);
  const pinyin = codes('', 'zh-Hans');
  expect([pinyin[0], pinyin.at(-1)]).toEqual(['AL', 'CN']);
  expect(pinyin.indexOf('PE')).toBeLessThan(pinyin.indexOf('PL'));
  expect(codes('', 'zh-Hant').slice(0, 3)).toEqual(['TT', 'TR', 'TM']);
});

test('every country comes first for its own name and code', () => {
  for (const language of LANGUAGES) {
    for (const country of COUNTRIES) {
      for (const query of [
        nameIn(country, language),
        country.names.en,
        country.iso2,
      ]) {
        expect([query, codes(query, language)[0]]).toEqual([
          query,
          country.iso2,
        ]);
      }
    }
  }
});

test('a country stays in the list while its name is typed, in any case', () => {
  holds(
    fc.property(
      fc.constantFrom(...COUNTRIES),
      fc.constantFrom(...LANGUAGES),
      (country, language) => {
        const name = nameIn(country, language).toUpperCase();
        for (let typed = 1; typed <= name.length; typed++) {
          expect(codes(name.slice(0, typed), language)).toContain(country.iso2);
        }
      },
    ),
    600,
  );
});

test('every Chinese name finds its country first in every language', () => {
  for (const language of LANGUAGES) {
    for (const { iso2, names } of COUNTRIES) {
      for (const query of [names.zhHant, names.zhHans]) {
        expect([query, codes(query, language)[0]]).toEqual([query, iso2]);
      }
    }
  }
});

test('formal names and pinyin do not crowd a short English query', () => {
  expect(codes('kingd')).toEqual(['GB']);
  expect(codes('bax')).toEqual([]);
  expect(codes('bax', 'zh-Hans')).toEqual(['BR']);
});

test('slips are allowed only when nothing else matches', () => {
  expect(codes('Zambia')).toEqual(['ZM']);
  expect(codes('Austria')).toEqual(['AT']);
});

const SLIPS = {
  wrong: (name, at) => `${name.slice(0, at)}j${name.slice(at + 1)}`,
  extra: (name, at) => `${name.slice(0, at)}j${name.slice(at)}`,
  missing: (name, at) => name.slice(0, at) + name.slice(at + 1),
  swapped: (name, at) =>
    name.slice(0, at) + name[at + 1] + name[at] + name.slice(at + 2),
};

test('a name of ten letters or more survives any one slip', () => {
  holds(
    fc.property(
      fc.constantFrom(
        ...COUNTRIES.filter(({ names }) => /^\w{10,}$/.test(names.en)),
      ),
      fc.constantFrom(...Object.values(SLIPS)),
      fc.nat(),
      ({ iso2, names: { en } }, slip, place) => {
        expect(codes(slip(en, place % (en.length - 1)))).toContain(iso2);
      },
    ),
    600,
  );
});

test.each([
  ['Aruba', 'AW'],
  ['greenl', 'GL'],
  ['Grenland', 'GL'],
  ['Anguilla', 'AI'],
  ['Saint Martin', 'MF'],
  ['Antarctica', 'AQ'],
  ['關島', 'GU'],
])('%j is the other land %s, and no country', (query, code) => {
  expect([codes(query), findOtherLand(query, 'en')?.code]).toEqual([[], code]);
});

test("each of the map's other lands is found by its name, never a look-alike country", () => {
  for (const language of LANGUAGES) {
    for (const land of LANDS.filter(({ isCountry }) => !isCountry)) {
      const name = nameIn(land, language);
      expect([name, findOtherLand(name, language)?.code]).toEqual([
        name,
        land.code,
      ]);
    }
  }
  expect(findOtherLand('gree', 'en')).toBeUndefined();
});
