import { memo } from 'react';
import { Path } from 'react-native-svg';
import type { Land } from '../../../domain/map/lands';
import type { Tile } from '../../../domain/map/tilePlan';
import { usePalette } from '../../../theme/ThemeProvider';
import { TileSvg } from './TileSvg';

/** Points. A wide line would drown a far-out coast. */
const widthAt = (level: number) => Math.min(1.75, 0.75 + level / 8);

/** A land's part of one tile. It has an Svg of its own, because a phone redraws a whole Svg for any change in it. */
export const Outline = memo(({ land, tile }: { land: Land; tile: Tile }) => {
  const palette = usePalette();
  const shape = tile.drawing.shapes.find(each => each.land === land);
  return (
    shape && (
      <TileSvg tile={tile}>
        <Path
          testID={`outline-${land.code}`}
          d={shape.d}
          fill={palette.text}
          fillOpacity={0.12}
          stroke={palette.text}
          strokeWidth={widthAt(tile.level) * tile.drawing.stepsToAPoint}
          strokeLinejoin="bevel"
        />
      </TileSvg>
    )
  );
});
