import { memo, type ComponentType } from 'react';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';

export interface ShapeProps {
  size: number;
  color: string;
  strokeWidth: number;
}

interface Props {
  shape: ComponentType<ShapeProps>;
  color: ColorName;
  size?: number;
}

/** Memoised, since each stroke of an icon is a component and a native view. */
export const Icon = memo(({ shape: Shape, color, size = 22 }: Props) => (
  <Shape size={size} strokeWidth={1.8} color={usePalette()[color]} />
));
