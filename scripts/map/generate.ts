// Writes the map's data: what is known of each land, and the shapes in their cells.
import {
  boundsOf,
  boxAround,
  grow,
  middleOf,
  offset,
  overlaps,
  union,
  type Box,
  type Point,
} from '../../src/domain/map/geometry';
import { nearestX } from '../../src/domain/map/projection';
import { TIERS } from '../../src/domain/map/tiers';
import { cldrNames } from '../catalogue/cldrNames';
import { countryList } from '../catalogue/countryList';
import { emitGenerated, jsonRows } from '../generated';
import { SIACHEN } from './atlas';
import { heartland } from './labelPoints';
import { packCells } from './packCells';
import { areaOf, sourceLands } from './source';
import { spotsFor } from './spots';

/** Of the main polygon. A larger island is framed however far it is: Hawaii is, Easter Island is not. */
const FRAMED_SHARE = 0.0008;
/** Map units. So is any island this close to those. */
const FRAME_GAP = 2;

const countryCodes = new Set(countryList.map(({ iso2 }) => iso2));
const missing = [...countryCodes].filter(code => !sourceLands.has(code));
if (missing.length > 0) {
  throw new Error(`The atlas lacks ${missing.join(', ')}.`);
}

const round = (value: number) => +value.toFixed(3);

function frameOf(code: string, anchor: Point, mainArea: number): Box {
  const parts = sourceLands.get(code)!.map(polygon => {
    const box = boundsOf(polygon[0].flat());
    const { x } = middleOf(box);
    return {
      box: offset(box, { x: nearestX(x, anchor.x) - x, y: 0 }),
      area: areaOf(polygon),
    };
  });
  const core = union([
    boxAround(anchor, 0),
    ...parts
      .filter(({ area }) => area > FRAMED_SHARE * mainArea)
      .map(({ box }) => box),
  ]);
  return union([
    core,
    ...parts
      .map(({ box }) => box)
      .filter(box => overlaps(box, grow(core, FRAME_GAP))),
  ]);
}

function otherLandNames(code: string) {
  return code === SIACHEN
    ? { en: 'Siachen Glacier', zhHant: '錫亞琴冰川', zhHans: '锡亚琴冰川' }
    : cldrNames(code);
}

const lands = [...sourceLands.keys()]
  .map(code => {
    const { point, polygon } = heartland(code);
    const area = areaOf(polygon);
    return {
      code,
      names: countryCodes.has(code) ? undefined : otherLandNames(code),
      anchor: { x: round(point.x), y: round(point.y) },
      size: round(Math.sqrt(area)),
      frame: frameOf(code, point, area).map(round),
      spots: spotsFor(code, point, Math.sqrt(area)),
    };
  })
  .sort((a, b) => Number(!b.names) - Number(!a.names) || b.size - a.size);

emitGenerated('src/assets/map/lands.json', jsonRows(lands));
emitGenerated(
  'src/assets/map/cells.json',
  `[\n${TIERS.map(tier => jsonRows(packCells(tier)).trim()).join(',\n')}\n]\n`,
);
