import { readFileSync } from 'node:fs';
import path from 'node:path';
import { csvParse } from 'd3-dsv';
import { COUNTRIES } from '../../catalogue';
import { LANDS } from '../lands';
import { locate } from '../locate';
import { project } from '../projection';

const codeAt = (lat, lng, zoom = 16) =>
  locate(project({ lat, lng }), zoom)?.code ?? null;

function resolved(file) {
  const rows = csvParse(
    readFileSync(path.join(__dirname, '../../../../data', file), 'utf8'),
  );
  return rows.filter(({ iso2, lat, lng }) => codeAt(+lat, +lng) === iso2)
    .length;
}

test('the map has a shape for exactly the 199', () => {
  const drawn = LANDS.filter(land => land.isCountry && land.d !== '');
  expect(drawn.map(land => land.code)).toEqual(
    COUNTRIES.map(country => country.mapPathId),
  );
});

test.each([0.8, 1, 2, 4, 8, 16, 64])(
  'every label point opens its country at %s×',
  zoom => {
    const missed = COUNTRIES.filter(
      ({ iso2, centroid }) => codeAt(centroid.lat, centroid.lng, zoom) !== iso2,
    );
    expect(missed).toEqual([]);
  },
);

test('at 16×, 197 capitals and 96% of 500 towns resolve', () => {
  expect(resolved('capitals.csv')).toBeGreaterThanOrEqual(197);
  expect(resolved('towns.csv')).toBeGreaterThanOrEqual(480);
});

test.each([
  ['Lesotho', -29.6, 28.2, 'LS'],
  ['Kosovo', 42.6, 20.9, 'XK'],
  ['Kaliningrad', 54.7, 21.2, 'RU'],
  ['Chukotka, east of 180°', 66.5, -175, 'RU'],
  ['Somaliland', 9.6, 45, 'SO'],
  ['Northern Cyprus', 35.25, 33.6, 'CY'],
  ['Greenland', 72, -40, 'GL'],
  ['French Guiana', 4, -53, 'GF'],
  ['Svalbard', 78.8, 16.5, 'SJ'],
  ['the South Pacific', -45, -125, null],
])('%s', (_name, lat, lng, code) => {
  expect(codeAt(lat, lng)).toBe(code);
});

test('a near miss is measured on the screen', () => {
  expect(codeAt(62.5, -19, 8)).toBe('IS');
  expect(codeAt(62.5, -19, 64)).toBeNull();
  expect(codeAt(-45, -125, 1)).toBeNull();
});
