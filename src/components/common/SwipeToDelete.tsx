import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, radius, space } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { usePalette } from '../../theme/ThemeProvider';

const START_DISTANCE = 12;
const DELETE_DISTANCE = 64;

interface Props {
  /** Asks for the deletion; the row itself slides back. */
  onDelete: () => void;
  /** Names the gesture for tests. */
  id: string;
  /** A row must ignore presses while `swiping`: a mouse released over it clicks it. */
  children: (swiping: boolean) => ReactNode;
}

export function SwipeToDelete({ onDelete, id, children }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const [swiping, setSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`swipe-${id}`)
        .activeOffsetX(-START_DISTANCE)
        .failOffsetY([-START_DISTANCE, START_DISTANCE])
        .onStart(() => scheduleOnRN(setSwiping, true))
        .onUpdate(event => offset.set(Math.min(0, event.translationX)))
        .onEnd((event, completed) => {
          if (completed && event.translationX < -DELETE_DISTANCE) {
            scheduleOnRN(onDelete);
          }
          offset.set(
            withTiming(0, { duration: motion.exit }, () =>
              scheduleOnRN(setSwiping, false),
            ),
          );
        }),
    [id, offset, onDelete],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View>
        {swiping && (
          <View style={styles.behind}>
            <Trash2 size={22} strokeWidth={1.8} color={palette.onDanger} />
          </View>
        )}
        <Animated.View style={slide}>{children(swiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(palette => ({
  behind: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.l,
    borderRadius: radius.card,
    backgroundColor: palette.danger,
  },
}));
