import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { dotScale } from '../../../domain/map/dots';
import type { Point } from '../../../domain/map/geometry';
import { layerStyles } from '../utils/layerStyles';
import { onPixel } from '../utils/onPixel';

interface Props {
  at: Point;
  zoom: DerivedValue<number>;
  /** Hidden when farther out. */
  fromZoom?: number;
  /** Shrinks with the dots on the world view. */
  isDot?: boolean;
  children: ReactNode;
}

/** Keeps its children on a map point, and their size steady through a pinch. */
export function Marker({ at, zoom, fromZoom = 0, isDot, children }: Props) {
  const place = useAnimatedStyle(() => ({
    opacity: zoom.value >= fromZoom ? 1 : 0,
    transform: [
      { translateX: onPixel(at.x * zoom.value) },
      { translateY: onPixel(at.y * zoom.value) },
      { scale: isDot ? dotScale(zoom.value) : 1 },
    ],
  }));
  return (
    <Animated.View style={[layerStyles.origin, layerStyles.moving, place]}>
      {children}
    </Animated.View>
  );
}
