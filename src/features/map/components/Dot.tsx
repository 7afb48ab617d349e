import { memo } from 'react';
import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { FILL, type Tone } from '../../../components/common/map/colors';
import { DOT_RADIUS } from '../../../domain/map/dotSize';
import type { Land } from '../../../domain/map/lands';
import { themedStyles } from '../../../theme/themedStyles';
import { usePalette } from '../../../theme/ThemeProvider';
import { Marker } from './Marker';

interface Props {
  land: Land;
  /** Of its label point, on the lap in view. */
  x: number;
  tone: Tone;
  outlined: boolean;
  zoom: DerivedValue<number>;
}

export const Dot = memo(({ land, x, tone, outlined, zoom }: Props) => {
  const styles = useStyles();
  const palette = usePalette();
  const isPlain = tone === 'unexplored' || tone === 'other';
  return (
    <Marker x={x} y={land.anchor.y} zoom={zoom} isDot>
      {outlined && <View testID={`outline-${land.code}`} style={styles.ring} />}
      <View
        testID={`dot-${land.code}`}
        style={[
          isPlain ? styles.plain : styles.marked,
          { backgroundColor: palette[FILL[tone]] },
        ]}
      />
    </Marker>
  );
});

const circle = (radius: number, borderWidth: number, borderColor: string) =>
  ({
    position: 'absolute',
    left: -radius,
    top: -radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    borderWidth,
    borderColor,
  }) as const;

const useStyles = themedStyles(palette => ({
  marked: circle(DOT_RADIUS + 1, 1, palette.card),
  // Its fill is that of the land around it.
  plain: circle(DOT_RADIUS - 1, 1, palette.inputBorder),
  ring: circle(DOT_RADIUS + 4, 2, palette.text),
}));
