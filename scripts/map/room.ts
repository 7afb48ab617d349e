import { distanceToEdge, type Point } from '../../src/domain/map/geometry';
import { GRID } from '../../src/domain/map/pathData';
import { areaOf } from './measure';
import { sourceLands } from './source';

const outlines = [...sourceLands].map(([code, polygons]) => ({
  code,
  area: polygons.reduce((sum, [outer]) => sum + areaOf(outer), 0),
  rings: polygons.map(([outer]) => outer.flat().map(steps => steps / GRID)),
}));

/** Square map units. A name may run over a smaller land than this, as over the sea. */
const NOTICEABLE_AREA = 1;

/** Map units. A name may overhang its land a little, and the sea as far as there is any. */
export function roomForName(code: string, labelPoint: Point) {
  const { area } = outlines.find(land => land.code === code)!;
  const others = outlines
    .filter(land => land.code !== code && land.area > NOTICEABLE_AREA)
    .flatMap(land => land.rings);
  return Math.max(
    1.6 * Math.sqrt(area),
    3 * distanceToEdge(others, labelPoint),
  );
}
