import { readFileSync } from 'node:fs';
import { COUNTRIES, getCountry } from '../catalogue';
import { formatPercent, measureProgress } from '../progress';
import { deriveStatuses, statusOf } from '../status';
import { buildTimeline } from '../timeline';

test('the catalogue is exactly the 199 of the reference list', () => {
  const rows = readFileSync('data/countries.csv', 'utf8')
    .trim()
    .split('\n')
    .slice(1);
  expect(COUNTRIES.map(c => `${c.iso2},${c.names.en},${c.continent}`)).toEqual(
    rows,
  );
  expect(COUNTRIES).toHaveLength(199);
});

test('every country has its own name in each language, and its own flag', () => {
  for (const field of ['en', 'zhHant', 'zhHans']) {
    expect(new Set(COUNTRIES.map(c => c.names[field])).size).toBe(199);
  }
  expect(getCountry('HK')).toMatchObject({
    flag: '🇭🇰',
    names: { zhHant: '香港' },
  });
  expect(getCountry('IT').names).toEqual({
    en: 'Italy',
    zhHant: '義大利',
    zhHans: '意大利',
  });
});

test('a stamp outranks a wish', () => {
  const statuses = deriveStatuses(['FR'], ['FR', 'JP']);
  expect(['FR', 'JP', 'PE'].map(iso2 => statusOf(statuses, iso2))).toEqual([
    'visited',
    'wish',
    'unexplored',
  ]);
});

test.each([
  [0, '0%'],
  [1, '0.5%'],
  [2, '1.0%'],
  [23, '11.6%'],
  [198, '99.5%'],
  [199, '100%'],
])('%i countries are %s of the world', (count, shown) => {
  const visited = COUNTRIES.slice(0, count).map(c => c.iso2);
  expect(
    formatPercent(measureProgress(deriveStatuses(visited, [])).percent),
  ).toBe(shown);
});

test('continents count against their own totals', () => {
  const { continents } = measureProgress(
    deriveStatuses(['NA', 'US', 'CA'], ['FR']),
  );
  expect(continents.map(c => `${c.continent} ${c.visited}/${c.total}`)).toEqual(
    ['AF 1/54', 'AS 0/51', 'EU 0/45', 'NA 2/23', 'SA 0/12', 'OC 0/14'],
  );
});

test('the timeline puts the newest year first, and its countries in the order visited', () => {
  const visits = [
    ['AT', '2024-12-31'],
    ['FR', '1965-01-01'],
    ['JP', '2024-01-01'],
  ];
  expect(
    buildTimeline(visits.map(([iso2, firstDate]) => ({ iso2, firstDate }))),
  ).toEqual([
    { year: '2024', countries: ['JP', 'AT'] },
    { year: '1965', countries: ['FR'] },
  ]);
});
