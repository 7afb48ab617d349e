import { memo } from 'react';
import { PixelRatio } from 'react-native';
import { Path as SvgPath } from 'react-native-svg';
import type { Drawing } from '../../../domain/map/drawing';
import { borderWidth } from '../../../domain/map/levels';
import { usePalette } from '../../../theme/ThemeProvider';
import { FILL, toneOf, type Marks, type Tone } from './colors';

// A stamp changes two of a tile's paths.
const Path = memo(SvgPath);

const TONES = Object.keys(FILL) as Tone[];
const SELECTED_OUTLINE = 1;

/** A tile's shapes in as few paths as there are colours, since each is a native view. */
export function TilePaths({
  drawing,
  marks,
}: {
  drawing: Drawing;
  marks: Marks;
}) {
  const palette = usePalette();
  const { shapes, lakes, borders, stepsToAPoint } = drawing;
  return (
    <>
      {TONES.map(tone => {
        const filled = shapes.filter(
          ({ land }) => toneOf(land, marks) === tone,
        );
        return (
          filled.length > 0 && (
            <Path
              key={tone}
              testID={`lands ${filled.map(({ land }) => land.code).join(' ')}`}
              d={filled.map(({ d }) => d).join('')}
              fill={palette[FILL[tone]]}
              {...(tone === 'selected' && {
                stroke: palette.text,
                strokeWidth: SELECTED_OUTLINE * stepsToAPoint,
                strokeLinejoin: 'bevel',
              })}
            />
          )
        );
      })}
      {borders !== '' && (
        <Path
          d={borders}
          // Not `fill="none"`, with which iOS outlines the line and clips to that.
          fillOpacity={0}
          stroke={palette.mapBorder}
          strokeWidth={
            borderWidth(drawing.level, PixelRatio.get()) * stepsToAPoint
          }
          strokeLinejoin="bevel"
        />
      )}
      {lakes !== '' && <Path d={lakes} fill={palette.mapSea} />}
    </>
  );
}
