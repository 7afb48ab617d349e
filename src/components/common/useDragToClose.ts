import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../theme/measures';

const START_DISTANCE = 10;
const CLOSE_DISTANCE = 80;

/** A sheet follows a finger downwards. It slides back even as it closes, since closing may be refused. */
export function useDragToClose(onClose: () => void) {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(START_DISTANCE)
        .onUpdate(event => offset.set(Math.max(0, event.translationY)))
        .onEnd((event, completed) => {
          if (completed && event.translationY > CLOSE_DISTANCE) {
            scheduleOnRN(onClose);
          }
          offset.set(withTiming(0, { duration: motion.enter }));
        }),
    [offset, onClose],
  );
  return { gesture, style };
}
