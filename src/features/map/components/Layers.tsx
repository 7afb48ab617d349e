import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import type { Language } from '../../../domain/language';
import { toScreen, type Camera, type Size } from '../../../domain/map/camera';
import type { Land } from '../../../domain/map/lands';
import { drawingOf, type Sheet } from '../../../domain/map/sheet';
import type { Statuses } from '../../../domain/status';
import { layerStyles, placement } from '../utils/layerStyles';
import { onPixel } from '../utils/onPixel';
import { Backdrop } from './Backdrop';
import { Dots, Names } from './Markers';
import { Outline } from './Outline';
import { Ripple } from './Ripple';
import { Shapes } from './Shapes';

interface Props {
  live: DerivedValue<Camera>;
  view: Size;
  sheet: Sheet;
  marked: Sheet;
  statuses: Statuses;
  language: Language;
  outlined: Land | null;
  touched: Land | null;
  earned: Land | null;
}

/** Everything that the camera moves: pictures, which it scales, and markers, which it does not. */
export function Layers(props: Props) {
  const { live, view, sheet, marked, statuses, outlined, touched, earned } =
    props;
  const drawing = useMemo(() => drawingOf(sheet), [sheet]);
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
        <Backdrop statuses={statuses} />
        <Shapes sheet={sheet} drawing={drawing} statuses={statuses} />
        {outlined && (
          <Outline land={outlined} sheet={sheet} drawing={drawing} />
        )}
        {touched && (
          <Outline land={touched} sheet={sheet} drawing={drawing} pressed />
        )}
      </Animated.View>
      <Animated.View style={[layerStyles.origin, layerStyles.moving, markers]}>
        <Dots area={marked} statuses={statuses} zoom={zoom} />
        {earned && <Ripple key={earned.code} land={earned} zoom={zoom} />}
        <Names
          language={props.language}
          area={marked}
          statuses={statuses}
          zoom={zoom}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, pointerEvents: 'none' },
});
