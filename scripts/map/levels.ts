// Simplifies all lands together, so that neighbours keep one shared border.
import type { MultiPolygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import { topology } from 'topojson-server';
import { presimplify, simplify } from 'topojson-simplify';
import type * as TopoJson from 'topojson-specification';
import { GRID } from '../../src/domain/map/pathData';
import { areaOf } from './measure';
import { sourceLands, type Rings } from './source';

type Lands = TopoJson.Topology<Record<string, TopoJson.MultiPolygon>>;

/** Square points. A corner, or an island, smaller than this on the screen is left out. */
const SMALLEST_CORNER = 0.3;
const SMALLEST_ISLAND = 0.3;

const shapes = [...sourceLands].map(
  ([code, coordinates]): [string, MultiPolygon] => [
    code,
    { type: 'MultiPolygon', coordinates },
  ],
);
const weighted = presimplify(topology(Object.fromEntries(shapes)) as Lands);

function findBorderArcs() {
  const owners = weighted.arcs.map(() => new Set<string>());
  for (const [code, { arcs }] of Object.entries(weighted.objects)) {
    // TopoJSON writes an arc that is walked backwards as -1 - index.
    arcs.flat(2).forEach(arc => owners[arc < 0 ? -1 - arc : arc].add(code));
  }
  return owners.flatMap((codes, arc) => (codes.size > 1 ? [arc] : []));
}
const borderArcs = findBorderArcs();

/** The world with as much detail as shows at a zoom. Indexes agree between levels. */
export function levelFor(zoom: number) {
  const level = simplify(weighted, SMALLEST_CORNER * (GRID / zoom) ** 2);
  const shows = (ring: Position[]) =>
    areaOf(ring) > SMALLEST_ISLAND / zoom ** 2;
  return {
    polygons: (code: string): Rings[] =>
      feature(level, level.objects[code]).geometry.coordinates.map(rings =>
        shows(rings[0]) ? rings.filter(shows) : [],
      ),
    borders: borderArcs.map(arc => level.arcs[arc]),
  };
}
