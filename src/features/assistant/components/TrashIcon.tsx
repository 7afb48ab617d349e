import type { LucideProps } from 'lucide-react-native';
import { __iconNode } from 'lucide-react-native/icons/trash';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';

const STROKES = __iconNode.map(([, { d }]) => d).join('');

/** Lucide's, with its five strokes in one view: a list has one in every row. */
export const TrashIcon = forwardRef<Svg, LucideProps>(
  ({ size, color, strokeWidth }, ref) => (
    <Svg ref={ref} aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={STROKES}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  ),
);
