import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import type { Land } from '../../../domain/map/lands';
import { themedStyles } from '../../../theme/themedStyles';
import { Marker } from './Marker';

const RADIUS = 36;
const WAVES = 3;
/** Milliseconds. */
const WAVE = 800;
export const RIPPLE_DURATION = WAVES * WAVE;

/** Rings that spread from a country. With reduced motion they end at once, unseen. */
export function Ripple(props: { land: Land; zoom: DerivedValue<number> }) {
  const styles = useStyles();
  const spread = useSharedValue(0);
  useEffect(() => {
    const wave = withTiming(1, {
      duration: WAVE,
      easing: Easing.out(Easing.quad),
    });
    spread.value = withRepeat(wave, WAVES);
  }, [spread]);
  const spreading = useAnimatedStyle(() => ({
    opacity: 1 - spread.value,
    transform: [{ scale: 0.15 + 0.85 * spread.value }],
  }));
  return (
    <Marker at={props.land.anchor} zoom={props.zoom}>
      <Animated.View
        testID={`earned-${props.land.code}`}
        style={[styles.ring, spreading]}
      />
    </Marker>
  );
}

const useStyles = themedStyles(palette => ({
  ring: {
    position: 'absolute',
    left: -RADIUS,
    top: -RADIUS,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    borderWidth: 4,
    borderColor: palette.primary,
    // Keeps the ring in sight over visited land, which has its colour.
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: palette.mapBorder,
  },
}));
