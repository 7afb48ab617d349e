import { memo } from 'react';
import { Platform, View } from 'react-native';
import { G } from 'react-native-svg';
import { toneOf, type Marks } from '../../../components/common/map/colors';
import { TilePaths } from '../../../components/common/map/TilePaths';
import type { Tile } from '../../../domain/map/tilePlan';
import { usePalette } from '../../../theme/ThemeProvider';
import { squareOf, TileSvg } from './TileSvg';

interface Props {
  tile: Tile;
  marks: Marks;
}

// A browser softens each path at the tile's edge, so land would show through a lake there.
// A group that is not quite opaque is flattened first, as a phone's bitmap is.
const FLATTENS_LAKES = Platform.OS === 'web';

const looksTheSame = (before: Props, after: Props) =>
  before.tile === after.tile &&
  (before.marks === after.marks ||
    after.tile.drawing.shapes.every(
      ({ land }) => toneOf(land, before.marks) === toneOf(land, after.marks),
    ));

/**
 * Opaque sea, which hides the coarser tiles beneath, and the land on it. The land overlaps the
 * next tiles, so that no sea shows in a seam. Open sea needs no bitmap.
 */
export const MapTile = memo(({ tile, marks }: Props) => {
  const backgroundColor = usePalette().mapSea;
  const paths = <TilePaths drawing={tile.drawing} marks={marks} />;
  return (
    <>
      <View
        testID={`tile-${tile.key}`}
        style={{ ...squareOf(tile), backgroundColor }}
      />
      {tile.drawing.shapes.length > 0 && (
        <TileSvg tile={tile} bleed={1}>
          {FLATTENS_LAKES && tile.drawing.lakes ? (
            <G opacity={0.996}>{paths}</G>
          ) : (
            paths
          )}
        </TileSvg>
      )}
    </>
  );
}, looksTheSame);
