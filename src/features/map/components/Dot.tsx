import { memo } from 'react';
import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { FILL, type Tone } from '../../../components/common/map/colors';
import { DOT_RADIUS } from '../../../domain/map/dots';
import type { Land } from '../../../domain/map/lands';
import { themedStyles } from '../../../theme/themedStyles';
import { usePalette } from '../../../theme/ThemeProvider';
import { Marker } from './Marker';

interface Props {
  land: Land;
  tone: Tone;
  zoom: DerivedValue<number>;
}

export const Dot = memo(({ land, tone, zoom }: Props) => {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Marker at={land.anchor} zoom={zoom} isDot>
      <View
        testID={`dot-${land.code}`}
        style={[
          styles.dot,
          tone === 'unexplored' && styles.unexplored,
          { backgroundColor: palette[FILL[tone]] },
        ]}
      />
    </Marker>
  );
});

const useStyles = themedStyles(palette => ({
  dot: {
    position: 'absolute',
    left: -DOT_RADIUS,
    top: -DOT_RADIUS,
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    borderRadius: DOT_RADIUS,
    borderWidth: 1,
    borderColor: palette.mapBorder,
  },
  // Its fill is that of the land around it, and close to the sea's.
  unexplored: { borderColor: palette.inputBorder },
}));
