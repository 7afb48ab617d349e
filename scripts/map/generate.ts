// Writes the map's data: what the world view needs, and the finer shapes for zooming in.
import type { Position } from 'geojson';
import {
  boxAround,
  grow,
  overlaps,
  union,
  type Box,
} from '../../src/domain/map/geometry';
import { COARSE_UP_TO, writePath } from '../../src/domain/map/pathData';
import { cldrNames } from '../catalogue/cldrNames';
import { countryList } from '../catalogue/countryList';
import { emitGenerated, jsonRows } from '../generated';
import { heartland } from './labelPoints';
import { levelFor } from './levels';
import { areaOf, boxOf } from './measure';
import { packBorders, packPolygons } from './pack';
import { roomForName } from './room';
import { SIACHEN, sourceLands } from './source';

/** Map units. Islands this close to the rest are framed with it: Sabah is, Hawaii is not. */
const FRAME_GAP = 6;

const countryCodes = new Set(countryList.map(({ iso2 }) => iso2));
const missing = [...countryCodes].filter(code => !sourceLands.has(code));
if (missing.length > 0) {
  throw new Error(`The atlas lacks ${missing.join(', ')}.`);
}

const coarse = levelFor(COARSE_UP_TO);

// A minus sign parts two numbers as well as a space does.
const linePath = (line: Position[]) =>
  writePath(line.flat()).replace(/ -/g, '-');
const polygonPath = (rings: Position[][]) =>
  rings.map(ring => `${linePath(ring.slice(0, -1))}z`).join('');

const round = (value: number) => +value.toFixed(3);

function frameAround(heart: Box, parts: Box[]): Box {
  const near = parts.filter(part => overlaps(part, grow(heart, FRAME_GAP)));
  const frame = union([heart, ...near]);
  const rest = parts.filter(part => !near.includes(part));
  return near.length > 0 ? frameAround(frame, rest) : frame;
}

function otherLandNames(code: string) {
  return code === SIACHEN
    ? { en: 'Siachen Glacier', zhHant: '錫亞琴冰川', zhHans: '锡亚琴冰川' }
    : cldrNames(code);
}

const lands = [...sourceLands].map(([code, polygons]) => {
  const { point, rings } = heartland(code);
  const parts = polygons.map(([outer]) => boxOf(outer));
  return {
    code,
    names: countryCodes.has(code) ? undefined : otherLandNames(code),
    anchor: { x: round(point.x), y: round(point.y) },
    size: round(Math.sqrt(areaOf(rings[0]))),
    room: round(roomForName(code, point)),
    frame: frameAround(boxOf(rings[0]), parts),
    extent: union([boxAround(point, 0), ...parts]).map(round),
    d: coarse.polygons(code).map(polygonPath).join('') || polygonPath(rings),
  };
});

const polygonRows = [...sourceLands.keys()].map(
  code => `"${code}":${JSON.stringify(packPolygons(code))}`,
);

emitGenerated('src/assets/map/lands.json', jsonRows(lands));
emitGenerated(
  'src/assets/map/coarse-borders.json',
  jsonRows(coarse.borders.map(linePath)),
);
emitGenerated(
  'src/assets/map/polygons.json',
  `{\n${polygonRows.join(',\n')}\n}\n`,
);
emitGenerated('src/assets/map/borders.json', jsonRows(packBorders()));
