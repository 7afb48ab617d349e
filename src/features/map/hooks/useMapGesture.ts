import { useMemo } from 'react';
import { Gesture, type TouchData } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { drag, isNear, pinch, zoomAbout } from '../../../domain/map/camera';
import { fling, stepTo } from '../../../domain/map/flight';
import {
  worldCamera,
  zoomRange,
  type Stage,
} from '../../../domain/map/framing';
import { distance, type Point } from '../../../domain/map/geometry';
import { beforePaint } from '../utils/beforePaint';
import { gripOf } from '../utils/grip';
import type { CameraRig } from './useCamera';
import type { Taps } from './useTaps';

/** Points that a finger may slip and still tap. */
const TAP_SLOP = 8;
/** With no more than this still to go, the map is barely moving, and a touch on it is a tap. */
const BARELY_MOVING = { pan: 45, zoom: 0.08 };
/** Points a second. */
const SLOWEST_FLING = 150;
/** Milliseconds. No fling follows a finger that rested this long, or a pinch this recent. */
const FLING_WINDOW = 100;

/**
 * One recogniser, read through its raw touches. Separate pan and pinch recognisers each
 * swallow the movement before they activate, so the map would slip under the fingers.
 */
export function useMapGesture(
  rig: CameraRig,
  stage: Stage,
  taps: Taps,
  onGrab: () => void,
) {
  const reducedMotion = useReducedMotion();
  // Where the fingers are, and where they were when the camera last followed them.
  const fingers = useSharedValue(gripOf([]));
  const grip = useSharedValue(gripOf([]));
  const mayTap = useSharedValue(false);
  const draggedAt = useSharedValue(0);
  const pinched = useSharedValue({ at: 0, x: 0, y: 0 });

  return useMemo(() => {
    const { current, destination, hold, settle, fly } = rig;
    const { press, lift, cancel } = taps;
    const range = zoomRange(stage);
    const world = worldCamera(stage);

    const grab = () => {
      'worklet';
      if (mayTap.value) {
        mayTap.value = false;
        scheduleOnRN(cancel);
        scheduleOnRN(onGrab);
      }
    };

    const follow = () => {
      'worklet';
      const from = grip.value;
      const to = fingers.value;
      const travel = distance(from, to);
      if (
        mayTap.value ? travel < TAP_SLOP : travel === 0 && from.span === to.span
      ) {
        return;
      }
      grab();
      grip.value = to;
      if (from.count !== to.count) {
        return;
      }
      if (from.span > 0 && to.span > 0) {
        hold(pinch(current(), stage, from, to, to.span / from.span, range));
        pinched.value = { at: Date.now(), x: to.x, y: to.y };
      } else {
        hold(drag(current(), to.x - from.x, to.y - from.y));
        draggedAt.value = Date.now();
      }
    };

    /** A finger came or went: the map stays put, and follows the new set from here. */
    const regrip = (touches: TouchData[]) => {
      'worklet';
      follow();
      fingers.value = grip.value = gripOf(touches);
    };

    const release = (velocity: Point) => {
      'worklet';
      const camera = current();
      const now = Date.now();
      const flung =
        !reducedMotion &&
        Math.hypot(velocity.x, velocity.y) > SLOWEST_FLING &&
        now - draggedAt.value < FLING_WINDOW &&
        now - pinched.value.at > FLING_WINDOW;
      // The margins keep rounding from counting as a pinch past the limit.
      if (camera.zoom < range.min * 0.999) {
        fly(stepTo(camera, { ...world, x: camera.x }));
      } else if (camera.zoom > range.max * 1.001) {
        fly(stepTo(camera, zoomAbout(camera, stage, pinched.value, 1, range)));
      } else if (flung) {
        fly(fling(camera, velocity));
      } else {
        settle();
      }
    };

    return Gesture.Pan()
      .withTestId('world-map')
      .minDistance(0)
      .activeCursor('grabbing')
      .onTouchesDown(event => {
        const isFirst = grip.value.count === 0;
        regrip(event.allTouches);
        if (isFirst) {
          const camera = current();
          const stopsFlight = !isNear(camera, destination(), BARELY_MOVING);
          hold(camera);
          mayTap.value = true;
          scheduleOnRN(press, grip.value, camera, stopsFlight);
          if (stopsFlight) {
            scheduleOnRN(onGrab);
          }
        }
        if (grip.value.count > 1) {
          grab();
        }
      })
      .onTouchesMove(event => {
        fingers.value = gripOf(event.allTouches);
        beforePaint(follow);
      })
      .onTouchesUp(event => {
        // Some platforms still list the lifted finger.
        const lifted = event.changedTouches.map(touch => touch.id);
        regrip(event.allTouches.filter(({ id }) => !lifted.includes(id)));
        if (mayTap.value) {
          mayTap.value = false;
          scheduleOnRN(lift);
        }
      })
      .onFinalize(event => {
        // The system took the touch away before the finger lifted.
        if (mayTap.value) {
          mayTap.value = false;
          scheduleOnRN(cancel);
        }
        regrip([]);
        release({ x: event.velocityX, y: event.velocityY });
      });
  }, [
    rig,
    stage,
    taps,
    onGrab,
    reducedMotion,
    fingers,
    grip,
    mayTap,
    draggedAt,
    pinched,
  ]);
}
