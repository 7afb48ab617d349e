import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';

interface Props {
  shape: LucideIcon;
  color: ColorName;
  size?: number;
}

/** Memoised, since each stroke of an icon is a component and a native view. */
export const Icon = memo(({ shape: Shape, color, size = 22 }: Props) => (
  <Shape size={size} strokeWidth={1.8} color={usePalette()[color]} />
));
