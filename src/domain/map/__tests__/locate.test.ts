import { readFileSync } from 'node:fs';
import path from 'node:path';
import { csvParse } from 'd3-dsv';
import fc from 'fast-check';
import { holds } from '../../../../test-support/properties';
import { anyCamera } from '../../../../test-support/stages';
import { COUNTRIES } from '../../catalogue';
import { dottedAt } from '../dots';
import { getLand, LANDS } from '../lands';
import { locate } from '../locate';
import { project, WORLD_WIDTH } from '../projection';

const codeAt = (lat, lng, zoom = 16) =>
  locate(project({ lat, lng }), zoom)?.code ?? null;

function resolved(file, zoom) {
  const rows = csvParse(
    readFileSync(path.join(__dirname, '../../../../data', file), 'utf8'),
  );
  return rows.filter(({ iso2, lat, lng }) => codeAt(+lat, +lng, zoom) === iso2)
    .length;
}

test('the map has a shape for exactly the 199', () => {
  const drawn = LANDS.filter(land => land.isCountry);
  expect(drawn.map(land => land.code).sort()).toEqual(
    COUNTRIES.map(country => country.mapPathId),
  );
});

test.each([0.8, 1, 2, 4, 8, 16, 64, 128])(
  'every label point opens its country at %s×',
  zoom => {
    const missed = COUNTRIES.filter(
      ({ iso2, centroid }) => codeAt(centroid.lat, centroid.lng, zoom) !== iso2,
    );
    expect(missed).toEqual([]);
  },
);

test('capitals, towns and island towns open their countries', () => {
  expect(resolved('capitals.csv', 16)).toBeGreaterThanOrEqual(197);
  expect(resolved('towns.csv', 16)).toBeGreaterThanOrEqual(490);
  expect(resolved('towns.csv', 64)).toBeGreaterThanOrEqual(490);
  expect(resolved('islands.csv', 64)).toBeGreaterThanOrEqual(60);
});

test.each([
  ['Lesotho', -29.6, 28.2, 'LS'],
  ['Kosovo', 42.6, 20.9, 'XK'],
  ['Kaliningrad', 54.7, 21.2, 'RU'],
  ['Chukotka, east of 180°', 66.5, -175, 'RU'],
  ['Somaliland', 9.6, 45, 'SO'],
  ['Northern Cyprus', 35.25, 33.6, 'CY'],
  ['Crimea', 45, 34.1, 'UA'],
  ['Laayoune', 27.15, -13.2, 'EH'],
  ['Dakhla', 23.7, -15.9, 'EH'],
  ['Baikonur', 45.96, 63.3, 'KZ'],
  ['the Ilemi Triangle', 4.9, 35, 'KE'],
  ['Lake Michigan', 43.5, -87, 'US'],
  ['Ceuta', 35.889, -5.32, 'ES'],
  ['Gibraltar', 36.144, -5.353, 'GI'],
  ['Lampedusa', 35.5, 12.6, 'IT'],
  ['Addu', -0.6, 73.08, 'MV'],
  ['Kwajalein', 8.72, 167.73, 'MH'],
  ['Kanton', -2.81, -171.67, 'KI'],
  ['Greenland', 72, -40, 'GL'],
  ['French Guiana', 4, -53, 'GF'],
  ['Svalbard', 78.8, 16.5, 'SJ'],
  ['the South Pacific', -45, -125, null],
])('%s', (_name, lat, lng, code) => {
  expect(codeAt(lat, lng, 64)).toBe(code);
});

test('a near miss is measured on the screen', () => {
  expect(codeAt(62.5, -19, 8)).toBe('IS');
  expect(codeAt(62.5, -19, 64)).toBeNull();
  expect(codeAt(-45, -125, 1)).toBeNull();
});

test('a tap means the same on every lap of the world', () => {
  holds(
    fc.property(anyCamera(), ({ x, y, zoom }) => {
      expect(locate({ x: x + WORLD_WIDTH, y }, zoom)).toBe(
        locate({ x, y }, zoom),
      );
    }),
  );
});

/** What taps all round a land's label point open. */
function openedAround(code, points, zoom) {
  const { x, y } = getLand(code).anchor;
  const codes = Array.from(
    { length: 16 },
    (_, step) => (step * Math.PI) / 8,
  ).map(
    angle =>
      locate(
        {
          x: x + (Math.cos(angle) * points) / zoom,
          y: y + (Math.sin(angle) * points) / zoom,
        },
        zoom,
      )?.code,
  );
  return [...new Set(codes)];
}

test("a speck's reach is a fingertip at full zoom, and small on a continent's view", () => {
  expect(openedAround('VA', 21, 128)).toEqual(['VA']);
  expect(openedAround('VA', 23, 128)).toEqual(['IT']);
  expect(openedAround('MC', 15, 128)).toEqual(['MC']);
  expect(openedAround('IT', 5, 6.3)).toEqual(['IT']);
  expect(openedAround('CH', 5, 6.3)).toEqual(['CH']);
});

describe('dots', () => {
  const dotsAt = (zoom, marked = []) =>
    dottedAt(zoom, land => marked.includes(land.code)).map(land => land.code);

  test('go once the shape can be hit', () => {
    expect(dotsAt(16)).toEqual(expect.arrayContaining(['SG', 'HK', 'VA']));
    expect(dotsAt(128)).toContain('VA');
    expect(dotsAt(128)).not.toContain('SG');
  });

  test('show every small marked country on the world view', () => {
    const small = ['BS', 'FJ', 'VU', 'LU', 'JM', 'TT', 'MO', 'LB', 'QA', 'BN'];
    expect(dotsAt(1, small)).toEqual(expect.arrayContaining(small));
    expect(dotsAt(1, ['FR'])).not.toContain('FR');
  });

  test.each([
    ['MO', 'HK'],
    ['BH', 'QA'],
    ['VA', 'IT'],
  ])(
    'of an unexplored %s give way to a marked %s until there is room',
    (dot, marked) => {
      expect(dotsAt(1, [marked])).not.toContain(dot);
      expect(dotsAt(32, [marked])).toContain(dot);
    },
  );
});
