import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { toScreen, type Camera, type Size } from '../../../domain/map/camera';
import type { Land } from '../../../domain/map/lands';
import type { Marks } from '../../../components/common/map/colors';
import type { SceneStore } from '../hooks/useScene';
import { layerStyles, onPixel, placement } from '../utils/layerStyles';
import { Dots, Names } from './Markers';
import { Ripple } from './Ripple';
import { TileLevels } from './TileLevels';

interface Props {
  live: DerivedValue<Camera>;
  view: Size;
  scene: SceneStore;
  marks: Marks;
  outlined: Land | null;
  earned: Land | null;
}

/** Everything that the camera moves: pictures, which it scales, and markers, which it does not. */
export function Layers({ live, view, scene, marks, outlined, earned }: Props) {
  // Markers follow this alone, so a pan costs them nothing.
  const zoom = useDerivedValue(() => live.value.zoom);

  const pictures = useAnimatedStyle(() => {
    const corner = toScreen(live.value, view, { x: 0, y: 0 });
    return placement(corner.x, corner.y, live.value.zoom);
  });
  const markers = useAnimatedStyle(() => {
    const corner = toScreen(live.value, view, { x: 0, y: 0 });
    return placement(onPixel(corner.x), onPixel(corner.y), 1);
  });

  return (
    <View style={styles.layers}>
      <Animated.View
        testID="map-camera"
        style={[layerStyles.origin, layerStyles.moving, pictures]}
      >
        <TileLevels scene={scene} marks={marks} outlined={outlined} />
      </Animated.View>
      <Animated.View style={[layerStyles.origin, layerStyles.moving, markers]}>
        <Dots scene={scene} marks={marks} outlined={outlined} zoom={zoom} />
        {earned && (
          <Ripple key={earned.code} land={earned} scene={scene} zoom={zoom} />
        )}
        <Names scene={scene} marks={marks} zoom={zoom} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A cursor of its own, or a browser would restyle every tile when the surface's changes.
  layers: { flex: 1, pointerEvents: 'none', cursor: 'auto' },
});
