import { useEffect, useMemo, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP, isSecondTap } from '../../../components/ui/doubleTap';
import type { Camera } from '../../../domain/map/camera';
import { distance, type Point } from '../../../domain/map/geometry';
import type { Land } from '../../../domain/map/lands';

/** Milliseconds from a lift in which a second touch makes a double tap, as on both phones. */
const DOUBLE_TAP_WAIT = 300;
/** Points between the two taps. */
const DOUBLE_TAP_REACH = 40;
/** Milliseconds. A finger that is still there is resting, and not starting a drag. */
const REST_WAIT = 120;
/** Milliseconds. The highlight stays while the next screen slides in. */
const HIGHLIGHT_LINGER = 400;

interface Touch {
  at: Point;
  land: Land | null;
  /** The tap that this one makes a double tap of. */
  first?: Touch;
}

export interface TapHandlers {
  /** While true, a tap acts as the finger lifts, and acts again to undo that if it proves a double tap. */
  selecting: boolean;
  /** Any tap, on land or sea. */
  onLift: () => void;
  /** The finger has lifted from a land, and the tap may yet become a double tap. */
  onAim: (land: Land) => void;
  onTap: (land: Land) => void;
}

/** Turns touches that did not move into a highlight, and then a tap or a double tap. */
export function useTaps(
  landAt: (at: Point, camera: Camera) => Land | null,
  { selecting, onLift, onAim, onTap }: TapHandlers,
  onDoubleTap: (at: Point) => void,
) {
  /** `under` is the finger, while it rests. */
  const [touched, setTouched] = useState<{ land: Land; under?: Point } | null>(
    null,
  );

  const taps = useMemo(() => {
    let touch: Touch | null = null;
    let followsControl = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const after = (delay: number, next: () => void) => {
      clearTimeout(timer);
      timer = setTimeout(next, delay);
    };
    const cancel = () => {
      clearTimeout(timer);
      touch = null;
      setTouched(null);
    };
    // Picking neighbours is quick work, and two of them are no double tap.
    const doubles = (first: Touch, { at, land }: Touch) =>
      selecting
        ? first.land === land && distance(first.at, at) < DOUBLE_TAP.reach
        : distance(first.at, at) < DOUBLE_TAP_REACH;

    return {
      cancel,
      /** For the surface's responder, which sees the touch as the app's other controls do. */
      notice(event: GestureResponderEvent) {
        followsControl = isSecondTap(event, true);
        return false;
      },
      press(at: Point, camera: Camera, stopsFlight: boolean) {
        const next: Touch = {
          at,
          land: stopsFlight ? null : landAt(at, camera),
        };
        next.first = touch && doubles(touch, next) ? touch : undefined;
        cancel();
        touch = next;
        const { land, first } = next;
        if (land && !first) {
          after(REST_WAIT, () => setTouched({ land, under: at }));
        }
      },
      lift() {
        if (!touch || followsControl) {
          return cancel();
        }
        const { at, land, first } = touch;
        onLift();
        if (land && selecting) {
          onTap(land);
        }
        if (first) {
          cancel();
          return onDoubleTap(at);
        }
        const opens = selecting ? null : land;
        setTouched(opens && { land: opens });
        if (opens) {
          onAim(opens);
        }
        after(DOUBLE_TAP_WAIT, () => {
          touch = null;
          if (opens) {
            after(HIGHLIGHT_LINGER, cancel);
            onTap(opens);
          }
        });
      },
    };
  }, [landAt, selecting, onLift, onAim, onTap, onDoubleTap]);

  useEffect(() => taps.cancel, [taps]);

  return { taps, touched };
}

export type Taps = ReturnType<typeof useTaps>['taps'];
