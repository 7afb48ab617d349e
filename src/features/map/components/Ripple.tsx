import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Land } from '../../../domain/map/lands';
import { nearestLap } from '../../../domain/map/projection';
import { themedStyles } from '../../../theme/themedStyles';
import type { SceneStore } from '../hooks/useScene';
import { Marker } from './Marker';

const RADIUS = 36;
const WAVES = 3;
/** Milliseconds. */
const WAVE = 800;
export const RIPPLE_DURATION = WAVES * WAVE;

interface Props {
  land: Land;
  scene: SceneStore;
  zoom: DerivedValue<number>;
}

/** Rings that spread from a country. With reduced motion they end at once, unseen. */
export function Ripple({ land, scene, zoom }: Props) {
  const { x, y } = nearestLap(
    land.anchor,
    useStore(scene, state => state.restedAt),
  );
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
    <Marker x={x} y={y} zoom={zoom}>
      <Animated.View
        testID={`earned-${land.code}`}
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
    outlineColor: palette.card,
  },
}));
