import { __iconData as trash } from 'lucide-react-native/icons/trash';
import Svg, { Path } from 'react-native-svg';
import type { ShapeProps } from './Icon';

const STROKES = trash.node.map(([, path]) => path.d).join('');

/** lucide's bin as one path instead of five, for a list that has it in every row. */
export function Trash({ size, color, strokeWidth }: ShapeProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={STROKES}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
