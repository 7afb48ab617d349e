import type { Ring } from '../../src/domain/map/geometry';
import type { Tier } from '../../src/domain/map/tiers';
import { areaOf, sourceLands } from './source';

/** Square points. A smaller island is hard to see in its true shape. */
const VISIBLE_AREA = 3;
/** Points. An island this near to other land is a part of that coast. */
const ALONE = 3;
/** Any farther out, islets would be taken for the dots of countries. */
const FIRST_DEPTH = 2;

/** By land, a point for each island that is too small to see and has open sea around it. */
export function isletsFor({ depth, grid }: Tier) {
  const islets = new Map<string, Ring[]>();
  const zoom = 2 ** depth;
  const taken = new Set<number>();
  const plotOf = ([x, y]: number[]) =>
    Math.floor((x * zoom) / ALONE) * 1e5 + Math.floor((y * zoom) / ALONE);
  const isAlone = (point: number[]) =>
    [-1e5, 0, 1e5].every(across =>
      [-1, 0, 1].every(down => !taken.has(plotOf(point) + across + down)),
    );

  const islands = [...sourceLands]
    .flatMap(([code, polygons]) =>
      polygons.map(polygon => ({
        code,
        shore: polygon[0],
        area: areaOf(polygon),
      })),
    )
    .sort((a, b) => b.area - a.area);
  for (const { code, shore, area } of depth < FIRST_DEPTH ? [] : islands) {
    if (area * zoom ** 2 > VISIBLE_AREA) {
      shore.forEach(point => taken.add(plotOf(point)));
    } else if (isAlone(shore[0])) {
      taken.add(plotOf(shore[0]));
      islets.set(code, [
        ...(islets.get(code) ?? []),
        shore[0].map(value => Math.round(value * grid)),
      ]);
    }
  }
  return islets;
}
