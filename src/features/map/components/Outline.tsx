import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { MapSvg, stepsFor } from '../../../components/common/map/MapSvg';
import { DOT_RADIUS, dotScale, hasDot } from '../../../domain/map/dots';
import { grow, overlaps } from '../../../domain/map/geometry';
import type { Land } from '../../../domain/map/lands';
import { GRID } from '../../../domain/map/pathData';
import { cutOut, type Drawing, type Sheet } from '../../../domain/map/sheet';
import { usePalette } from '../../../theme/ThemeProvider';
import { OnMap } from './OnMap';

/** Points between a dot and the ring around it. */
const RING_GAP = 4;

interface Props {
  land: Land;
  sheet: Sheet;
  drawing: Drawing;
  /** Also shades the land, as a pressed button is shaded. */
  pressed?: boolean;
}

/** On a small Svg of its own, because a phone redraws a whole Svg for any change in it. */
export const Outline = memo(({ land, sheet, drawing, pressed }: Props) => {
  const palette = usePalette();
  const { zoom } = sheet;
  const ring = DOT_RADIUS * dotScale(zoom) + RING_GAP;
  const extent = grow(land.extent, (ring + 2) / zoom);
  if (!overlaps(extent, sheet.box)) {
    return null;
  }
  const patch = cutOut(sheet, extent);
  const paint = {
    fill: palette.text,
    fillOpacity: pressed ? 0.18 : 0,
    stroke: palette.text,
    strokeWidth: stepsFor(Math.min(1.75, 0.5 + zoom / 4), zoom),
  };
  const shape = drawing.shapes.find(each => each.land === land);
  return (
    <OnMap sheet={patch}>
      <MapSvg sheet={patch}>
        <Path
          testID={`outline-${land.code}`}
          d={shape?.d ?? ''}
          strokeLinejoin="round"
          {...paint}
        />
        {hasDot(land) && (
          <Circle
            cx={land.anchor.x * GRID}
            cy={land.anchor.y * GRID}
            r={stepsFor(ring, zoom)}
            {...paint}
          />
        )}
      </MapSvg>
    </OnMap>
  );
});
