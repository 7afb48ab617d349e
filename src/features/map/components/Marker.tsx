import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { layerStyles, placement } from '../utils/layerStyles';
import { markerPlace, type MarkerProps } from '../utils/markerPlace';

/** Keeps its children on a map point, and their size steady through a pinch. */
export function Marker({ x, y, zoom, isDot = false, children }: MarkerProps) {
  const style = useAnimatedStyle(() => {
    const place = markerPlace({ x, y }, zoom.value, isDot);
    return placement(place.x, place.y, place.scale);
  });
  return (
    <Animated.View style={[layerStyles.origin, style]}>
      {children}
    </Animated.View>
  );
}
