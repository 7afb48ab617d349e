import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { dotScale } from '../../../domain/map/dotSize';
import type { Point } from '../../../domain/map/geometry';
import { layerStyles, onPixel, placement } from '../utils/layerStyles';

interface Props extends Point {
  zoom: DerivedValue<number>;
  /** Shrinks with the dots on the world view. */
  isDot?: boolean;
  children: ReactNode;
}

/** Keeps its children on a map point, and their size steady through a pinch. */
export function Marker({ x, y, zoom, isDot = false, children }: Props) {
  const style = useAnimatedStyle(() =>
    placement(
      onPixel(x * zoom.value),
      onPixel(y * zoom.value),
      isDot ? dotScale(zoom.value) : 1,
    ),
  );
  return (
    <Animated.View style={[layerStyles.origin, style]}>
      {children}
    </Animated.View>
  );
}
