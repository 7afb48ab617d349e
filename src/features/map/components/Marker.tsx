import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { layerStyles, placement } from '../utils/layerStyles';
import { markerPlace } from '../utils/markerPlace';
import type { MarkerProps } from './Marker.types';

/** Keeps its children on a map point, and their size steady through a pinch. */
export function Marker(props: MarkerProps) {
  const { at, zoom, fromZoom = 0, isDot = false, children } = props;
  const place = useAnimatedStyle(() => {
    const { x, y, scale } = markerPlace(at, zoom.value, isDot);
    return {
      opacity: zoom.value < fromZoom ? 0 : 1,
      transform: placement(x, y, scale).transform,
    };
  });
  return (
    <Animated.View style={[layerStyles.origin, place]}>
      {children}
    </Animated.View>
  );
}
