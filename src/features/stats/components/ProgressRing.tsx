import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components/ui/Text';
import { formatPercent } from '../../../domain/progress';
import { usePalette } from '../../../theme/ThemeProvider';

const SIZE = 136;
const STROKE = 11;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - STROKE / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const circle = {
  cx: CENTRE,
  cy: CENTRE,
  r: RADIUS,
  strokeWidth: STROKE,
  fill: 'none',
};

export function ProgressRing({
  percent,
  caption,
}: {
  percent: number;
  caption: string;
}) {
  const palette = usePalette();
  // The ring widens with the text in it, and stays round.
  const [width, setWidth] = useState(SIZE);
  return (
    <View
      accessible
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.ring, { height: width }]}
    >
      <Svg viewBox={`0 0 ${SIZE} ${SIZE}`} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={palette.divider} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={palette.primary}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
          />
        )}
      </Svg>
      <Text testID="world-percent" variant="display" maxFontSizeMultiplier={2}>
        {formatPercent(percent)}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={2}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    minWidth: SIZE,
    paddingHorizontal: STROKE + 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
