import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GRID } from '../../../domain/map/pathData';
import { sheetSize, type Sheet } from '../../../domain/map/sheet';
import { usePalette } from '../../../theme/ThemeProvider';

/** An Svg the size of a sheet, whose children are drawn in the path data's grid steps. */
export function MapSvg(props: { sheet: Sheet; children: ReactNode }) {
  const [left, top, right, bottom] = props.sheet.box.map(side => side * GRID);
  return (
    <Svg
      {...sheetSize(props.sheet)}
      viewBox={`${left} ${top} ${right - left} ${bottom - top}`}
      preserveAspectRatio="none"
    >
      {props.children}
    </Svg>
  );
}

/** Grid steps to a number of screen points. */
export const stepsFor = (points: number, zoom: number) =>
  (points * GRID) / zoom;

/** Land borders only: a stroke along the coasts would cost more and eat small islands. */
export function Borders({ d, zoom }: { d: string; zoom: number }) {
  const palette = usePalette();
  return (
    <Path
      d={d}
      fill="none"
      stroke={palette.mapBorder}
      strokeWidth={stepsFor(borderWidth(zoom), zoom)}
      strokeLinejoin="bevel"
    />
  );
}

// One pixel draws several times faster than any wider line, and far out there are many borders.
const borderWidth = (zoom: number) =>
  zoom < 4 ? Math.min(0.5, 1 / PixelRatio.get()) : 0.8;
