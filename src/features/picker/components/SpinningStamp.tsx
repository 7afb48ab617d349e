import Stamp from 'lucide-react-native/icons/stamp';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '../../../theme/ThemeProvider';

export const SPIN_MS = 700;

export function SpinningStamp() {
  const { t } = useTranslation();
  const palette = usePalette();
  const turns = useSharedValue(0);
  useEffect(() => turns.set(withTiming(2, { duration: SPIN_MS })), [turns]);
  const spin = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turns.get() * 360}deg` }],
  }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('picker.picking')}
      style={[styles.stamp, spin]}
    >
      <Stamp size={64} strokeWidth={1.5} color={palette.primary} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ stamp: { alignSelf: 'center' } });
