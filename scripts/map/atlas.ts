// Reads an atlas, decides whose each polygon is, and projects it.
import { readFileSync } from 'node:fs';
import aliases from 'cldr-core/supplemental/aliases.json';
import codeMappings from 'cldr-core/supplemental/codeMappings.json';
import type { Position } from 'geojson';
import { feature, merge } from 'topojson-client';
import type * as TopoJson from 'topojson-specification';
import { boxAround, overlaps, type Box } from '../../src/domain/map/geometry';
import { nearestX, project } from '../../src/domain/map/projection';

/** An outer ring, then its holes. Each ends on its first vertex. */
export type Polygon = [x: number, y: number][][];
type Shape =
  TopoJson.Polygon<{ name: string }> | TopoJson.MultiPolygon<{ name: string }>;

export const SIACHEN = 'siachen';

// The atlases give these no ISO number.
const CODE_BY_NAME: Record<string, string> = {
  Kosovo: 'XK',
  Somaliland: 'SO',
  'N. Cyprus': 'CY',
  'Cyprus U.N. Buffer Zone': 'CY',
  Akrotiri: 'CY',
  Dhekelia: 'CY',
  Baikonur: 'KZ',
  'USNB Guantanamo Bay': 'CU',
  'Coral Sea Is.': 'AU',
  'Clipperton I.': 'CP',
  'Indian Ocean Ter.': 'CX',
  'Siachen Glacier': SIACHEN,
};

// But for Antarctica, these are reefs that several states claim.
const LEFT_OUT = [
  'Antarctica',
  'Spratly Is.',
  'Scarborough Reef',
  'Bajo Nuevo Bank',
  'Serranilla Bank',
];

// Land with an ISO code of its own that the atlases merge into another's shape.
const MERGED: [owner: string, code: string, westSouthEastNorth: Box][] = [
  ['FR', 'GF', [-55, 2, -51, 6]],
  ['FR', 'GP', [-62, 15.5, -60.5, 17]],
  ['FR', 'MQ', [-62, 14, -60, 15]],
  ['FR', 'RE', [55, -22, 56, -20]],
  ['FR', 'YT', [44, -14, 46, -12]],
  ['NL', 'BQ', [-69, 11, -62, 18]],
  ['NO', 'SJ', [10, 74, 35, 81]],
  ['NO', 'SJ', [-10, 70, -7, 72]],
  ['NO', 'BV', [3, -55, 4, -54]],
  ['NZ', 'TK', [-173, -10, -171, -8]],
  ['CX', 'CC', [96, -13, 97, -11]],
];

const mappings: Record<string, { _numeric?: string; _alpha3?: string }> =
  codeMappings.supplemental.codeMappings;
// CLDR also lists retired codes, such as BU for Myanmar, under the same number.
const retired = aliases.supplemental.metadata.alias.territoryAlias;

function codeOf({ id, properties }: Shape) {
  const code =
    CODE_BY_NAME[properties!.name] ??
    Object.keys(mappings).find(
      each => id && mappings[each]._numeric === id && !(each in retired),
    );
  if (!code) {
    throw new Error(`The atlas's "${properties!.name}" has no code.`);
  }
  return code;
}

function splitOff(owner: string, [lng, lat]: Position) {
  const part = MERGED.find(
    ([from, , box]) =>
      from === owner && overlaps(box, boxAround({ x: lng, y: lat }, 0)),
  );
  return part?.[1] ?? owner;
}

/** An island that lies between two laps stays whole, on the side where most of it is. */
function projectPolygon(rings: Position[][]): Polygon {
  const projected = rings.map(ring =>
    ring.map(([lng, lat]) => project({ lat, lng })),
  );
  const xs = projected[0].map(({ x }) => x).sort((a, b) => a - b);
  const middle = xs[Math.floor(xs.length / 2)];
  return projected.map(ring =>
    ring.map(({ x, y }) => [nearestX(x, middle), y]),
  );
}

function polygonsOf(atlas: TopoJson.Topology, shapes: Shape[]) {
  const [only, ...more] = shapes;
  const geometry = more.length
    ? merge(atlas, shapes)
    : (
        feature(atlas, only) as GeoJSON.Feature<
          GeoJSON.Polygon | GeoJSON.MultiPolygon
        >
      ).geometry;
  return geometry.type === 'Polygon'
    ? [geometry.coordinates]
    : geometry.coordinates;
}

function readShapes(file: string, object: string) {
  const atlas: TopoJson.Topology = JSON.parse(
    readFileSync(require.resolve(file), 'utf8'),
  );
  const { geometries } = atlas.objects[object] as TopoJson.GeometryCollection;
  return { atlas, shapes: geometries as Shape[] };
}

/** Each land's polygons, in map units. */
export function readLands(file: string) {
  const { atlas, shapes } = readShapes(file, 'countries');
  const kept = shapes.filter(
    shape => !LEFT_OUT.includes(shape.properties!.name),
  );
  const owners = kept.map(codeOf);
  const lands = new Map<string, Polygon[]>();
  for (const owner of new Set(owners)) {
    const own = kept.filter((_, index) => owners[index] === owner);
    for (const rings of polygonsOf(atlas, own)) {
      const code = splitOff(owner, rings[0][0]);
      lands.set(code, [...(lands.get(code) ?? []), projectPolygon(rings)]);
    }
  }
  return lands;
}

export function readLakes(file: string) {
  const { atlas, shapes } = readShapes(file, 'lakes');
  return shapes
    .flatMap(shape => polygonsOf(atlas, [shape]))
    .map(projectPolygon);
}
