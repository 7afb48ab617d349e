import { useMemo } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Camera } from '../../../domain/map/camera';
import {
  cameraDuring,
  springBack,
  stayAt,
  type Flight,
} from '../../../domain/map/flight';

/**
 * The one camera. It lives on the UI thread, where its worklets must be called, and
 * React hears of it only through `onRest`.
 */
export function useCamera(first: Camera, onRest: (camera: Camera) => void) {
  const flight = useSharedValue(stayAt(first));
  const time = useSharedValue(1);
  const live = useDerivedValue(() => cameraDuring(flight.value, time.value));

  return useMemo(() => {
    const current = () => {
      'worklet';
      return cameraDuring(flight.value, time.value);
    };
    const destination = () => {
      'worklet';
      return flight.value.to;
    };
    const isFlying = () => {
      'worklet';
      return time.value < 1;
    };
    /** Ends any flight, and puts the camera there for a gesture that goes on. */
    const hold = (camera: Camera) => {
      'worklet';
      flight.value = stayAt(camera);
      time.value = 1;
    };
    const rest = () => {
      'worklet';
      scheduleOnRN(onRest, flight.value.to);
    };
    // With reduced motion, withTiming goes straight to the end.
    const takeOff = (next: Flight, onLanding: () => void) => {
      'worklet';
      flight.value = next;
      time.value = 0;
      time.value = withTiming(
        1,
        { duration: next.duration, easing: Easing.linear },
        finished => {
          if (finished) {
            onLanding();
          }
        },
      );
    };
    const settle = () => {
      'worklet';
      const back = springBack(flight.value.to);
      if (back) {
        takeOff(back, rest);
      } else {
        rest();
      }
    };
    const fly = (next: Flight) => {
      'worklet';
      takeOff(next, settle);
    };
    return { live, current, destination, isFlying, hold, settle, fly };
  }, [flight, time, live, onRest]);
}

export type CameraRig = ReturnType<typeof useCamera>;
