import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { Point } from '../../../domain/map/geometry';

export interface MarkerProps {
  at: Point;
  zoom: DerivedValue<number>;
  /** Hidden when farther out. */
  fromZoom?: number;
  /** Shrinks with the dots on the world view. */
  isDot?: boolean;
  children: ReactNode;
}
