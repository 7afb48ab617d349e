// Simplifies all lands together, so that neighbours keep one shared border.
import type { MultiPolygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import { topology } from 'topojson-server';
import { presimplify, simplify } from 'topojson-simplify';
import type * as TopoJson from 'topojson-specification';
import { signedArea, type Ring } from '../../src/domain/map/geometry';
import type { Tier } from '../../src/domain/map/tiers';
import type { Polygon } from './atlas';
import { sourceLakes, sourceLands } from './source';

type World = TopoJson.Topology<Record<string, TopoJson.MultiPolygon>>;

/** Square points. A corner, or an island, smaller than this on the screen is left out. */
const SMALLEST_CORNER = 0.4;
const SMALLEST_ISLAND = 0.5;

const shapes = [
  ...sourceLands,
  ['lakes', sourceLakes] as [string, Polygon[]],
].map(([name, coordinates]): [string, MultiPolygon] => [
  name,
  { type: 'MultiPolygon', coordinates },
]);
const weighted = presimplify(topology(Object.fromEntries(shapes)) as World);

function findBorderArcs() {
  const owners = weighted.arcs.map(() => new Set<string>());
  for (const code of sourceLands.keys()) {
    // TopoJSON writes an arc that is walked backwards as -1 - index.
    weighted.objects[code].arcs
      .flat(2)
      .forEach(arc => owners[arc < 0 ? -1 - arc : arc].add(code));
  }
  return owners.flatMap((codes, arc) => (codes.size > 1 ? [arc] : []));
}
const borderArcs = findBorderArcs();

/** The world with as much detail as a tier shows, in its steps. */
export function simplifyFor({ zoom, grid }: Tier) {
  const world = simplify(weighted, SMALLEST_CORNER / zoom ** 2);
  const inSteps = (line: Position[]): Ring =>
    line.flatMap(([x, y]) => [Math.round(x * grid), Math.round(y * grid)]);

  // Holes run against their outer rings, so that any lands can be filled as one path.
  function ringOf(closed: Position[], index: number) {
    const open = closed.slice(1);
    const clockwise = signedArea(open.flat()) > 0;
    return inSteps(clockwise === (index === 0) ? open : open.reverse());
  }
  const shows = (ring: Ring) =>
    Math.abs(signedArea(ring)) * (zoom / grid) ** 2 > SMALLEST_ISLAND;
  const ringsOf = (name: string) =>
    feature(world, world.objects[name]).geometry.coordinates.flatMap(polygon =>
      polygon.map(ringOf).filter(shows),
    );

  return {
    lands: new Map([...sourceLands.keys()].map(code => [code, ringsOf(code)])),
    lakes: ringsOf('lakes'),
    borders: borderArcs.map(arc => inSteps(world.arcs[arc])),
  };
}
