import { memo } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { FILL, toneOf } from '../../../components/common/map/colors';
import { Borders, MapSvg } from '../../../components/common/map/MapSvg';
import type { Drawing, Sheet } from '../../../domain/map/sheet';
import type { Statuses } from '../../../domain/status';
import { usePalette } from '../../../theme/ThemeProvider';
import { OnMap } from './OnMap';

const Shape = memo((props: { code: string; d: string; fill: string }) => (
  <Path testID={`land-${props.code}`} d={props.d} fill={props.fill} />
));

interface Props {
  sheet: Sheet;
  drawing: Drawing;
  statuses: Statuses;
}

/** The sharp picture: one path to a land, on an opaque sea that hides the backdrop. */
export const Shapes = memo(({ sheet, drawing, statuses }: Props) => {
  const palette = usePalette();
  return (
    <OnMap sheet={sheet}>
      <View testID="map-sheet" style={{ backgroundColor: palette.mapSea }}>
        <MapSvg sheet={sheet}>
          {drawing.shapes.map(({ land, d }) => (
            <Shape
              key={land.code}
              code={land.code}
              d={d}
              fill={palette[FILL[toneOf(land, statuses)]]}
            />
          ))}
          <Borders d={drawing.borders} zoom={sheet.zoom} />
        </MapSvg>
      </View>
    </OnMap>
  );
});
