import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { tileSize } from '../../../domain/map/levels';
import type { Tile } from '../../../domain/map/tilePlan';

/** A tile's square within its level, in that level's points. */
export function squareOf({ level, column, row }: Tile, bleed = 0) {
  const size = tileSize(level);
  return {
    position: 'absolute',
    left: column * size - bleed,
    top: row * size - bleed,
    width: size + 2 * bleed,
    height: size + 2 * bleed,
  } as const;
}

interface Props {
  tile: Tile;
  /** Points by which it overlaps the next tiles. */
  bleed?: number;
  children: ReactNode;
}

/** An Svg over a tile's square, whose children are in the steps of its drawing. */
export function TileSvg({ tile, bleed = 0, children }: Props) {
  const { width, height, ...place } = squareOf(tile, bleed);
  const { box, stepsToAPoint } = tile.drawing;
  const [left, top] = box.map(side => side - bleed * stepsToAPoint);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width * stepsToAPoint} ${height * stepsToAPoint}`}
      style={place}
    >
      {children}
    </Svg>
  );
}
