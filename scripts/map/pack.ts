import type { Position } from 'geojson';
import { packLine, type Vertex } from '../../src/domain/map/packedLine';
import { LEVELS } from '../../src/domain/map/pathData';
import type { Piece } from '../../src/domain/map/pieces';
import { levelFor } from './levels';
import { boxOf } from './measure';

const levels = LEVELS.map(levelFor);

/** From the same lines at each level. Null for a polygon with no area, such as the Vatican. */
function pack(atLevel: Position[][][]): Piece | null {
  const finest = atLevel[atLevel.length - 1];
  const drawn = atLevel.map(lines => new Set(lines.flat().map(String)));
  const withLevel = (point: Position): Vertex => [
    point[0],
    point[1],
    drawn.findIndex(points => points.has(String(point))),
  ];
  return finest.length === 0
    ? null
    : [
        boxOf(finest[0]),
        atLevel.findIndex(lines => lines.length > 0),
        ...finest.map(line => packLine(line.map(withLevel))),
      ];
}

export function packPolygons(code: string) {
  const polygons = levels.map(level => level.polygons(code));
  return polygons[0].flatMap((_, index) => {
    const piece = pack(polygons.map(atLevel => atLevel[index]));
    return piece ? [piece] : [];
  });
}

export const packBorders = () =>
  levels[0].borders.map((_, index) =>
    pack(levels.map(level => [level.borders[index]])),
  );
