import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import Svg, { Text } from 'react-native-svg';
import type { Tone } from '../../../components/common/map/colors';
import type { Label } from '../../../domain/map/label';
import { LABEL_HALO, LABEL_LINE_HEIGHT } from '../../../domain/map/labelText';
import { fontFamily } from '../../../theme/measures';
import type { ColorName } from '../../../theme/palette';
import { usePalette } from '../../../theme/ThemeProvider';
import { Marker } from './Marker';

/** For a name that lies on its own land alone. */
const INK: Record<Tone, ColorName> = {
  visited: 'onPrimary',
  wish: 'onAccent',
  selected: 'onAccent',
  unexplored: 'text',
  other: 'textSecondary',
};

/** From the middle of a line down to its baseline, in ems. */
const BASELINE = 0.36;

interface Props {
  label: Label;
  tone: Tone;
  zoom: DerivedValue<number>;
}

/** A name that leaves its land has a halo, so that it reads over any fill. */
export const Name = memo(({ label, tone, zoom }: Props) => {
  const palette = usePalette();
  const { land, at, box, inside } = label;
  const { lines, fontSize, width, height } = label.text;
  const halo = {
    fill: palette.mapHalo,
    stroke: palette.mapHalo,
    strokeWidth: 2 * LABEL_HALO,
    strokeLinejoin: 'round',
  } as const;
  const ink = { fill: palette[inside ? INK[tone] : 'text'] };

  const write = (paint: typeof halo | typeof ink) =>
    lines.map((line, row) => (
      <Text
        key={row}
        x={width / 2}
        y={
          height / 2 +
          ((row - (lines.length - 1) / 2) * LABEL_LINE_HEIGHT + BASELINE) *
            fontSize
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
    <Marker x={at.x} y={at.y} zoom={zoom}>
      <Svg
        testID={`name-${land.code}`}
        width={width}
        height={height}
        style={[styles.name, { left: box[0], top: box[1] }]}
      >
        {!inside && write(halo)}
        {write(ink)}
      </Svg>
    </Marker>
  );
});

const styles = StyleSheet.create({ name: { position: 'absolute' } });
