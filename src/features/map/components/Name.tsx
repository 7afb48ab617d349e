import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import Svg, { Text } from 'react-native-svg';
import { FILL, type Tone } from '../../../components/common/map/colors';
import type { Label } from '../../../domain/map/labels';
import {
  LABEL_FONT_SIZE,
  LABEL_HALO,
  LABEL_LINE_HEIGHT,
} from '../../../domain/map/labelText';
import { fontFamily } from '../../../theme/measures';
import type { ColorName } from '../../../theme/palette';
import { usePalette } from '../../../theme/ThemeProvider';
import { Marker } from './Marker';

/** The halo is the land's own fill, so a name stays readable where it leaves the land. */
export const INK: Record<Tone, ColorName> = {
  visited: 'onPrimary',
  wish: 'onAccent',
  unexplored: 'text',
  other: 'textSecondary',
};

/** From the middle of a line down to its baseline, in ems. */
const BASELINE = 0.36;

interface Props {
  label: Label;
  tone: Tone;
  fontScale: number;
  zoom: DerivedValue<number>;
}

export const Name = memo(({ label, tone, fontScale, zoom }: Props) => {
  const palette = usePalette();
  const { land, lines, fromZoom, box } = label;
  const size = { width: box[2] - box[0], height: box[3] - box[1] };
  const fontSize = LABEL_FONT_SIZE * fontScale;
  const halo = {
    fill: 'none',
    stroke: palette[FILL[tone]],
    strokeWidth: 2 * LABEL_HALO,
    strokeLinejoin: 'round',
  } as const;
  const ink = { fill: palette[INK[tone]] };

  const write = (paint: typeof halo | typeof ink) =>
    lines.map((line, row) => (
      <Text
        key={row}
        x={size.width / 2}
        y={
          size.height / 2 +
          (row - (lines.length - 1) / 2) * LABEL_LINE_HEIGHT * fontScale +
          BASELINE * fontSize
        }
        textAnchor="middle"
        fontFamily={fontFamily}
        fontSize={fontSize}
        fontWeight="600"
        {...paint}
      >
        {line}
      </Text>
    ));

  return (
    <Marker at={land.anchor} zoom={zoom} fromZoom={fromZoom}>
      <Svg
        testID={`name-${land.code}`}
        {...size}
        style={[styles.name, { left: box[0], top: box[1] }]}
      >
        {write(halo)}
        {write(ink)}
      </Svg>
    </Marker>
  );
});

const styles = StyleSheet.create({ name: { position: 'absolute' } });
