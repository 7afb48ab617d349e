import { useEffect, useMemo, useState } from 'react';
import { toMap, type Camera, type Size } from '../../../domain/map/camera';
import { distance, type Point } from '../../../domain/map/geometry';
import type { Land } from '../../../domain/map/lands';
import { locate } from '../../../domain/map/locate';

/** Milliseconds from a lift in which a second touch makes a double tap. */
const DOUBLE_TAP_WAIT = 180;
/** Points between the two taps. */
const DOUBLE_TAP_REACH = 40;
/** Milliseconds. Too short to notice, and long enough that a flick lights nothing. */
const HIGHLIGHT_WAIT = 40;
/** Milliseconds. The highlight stays while the next screen slides in. */
const HIGHLIGHT_LINGER = 400;

interface Touch {
  at: Point;
  land: Land | null;
  isSecond: boolean;
}

export interface Taps {
  press: (at: Point, camera: Camera, stopsFlight: boolean) => void;
  lift: () => void;
  cancel: () => void;
}

/** Turns touches that did not move into a highlight, and then a tap or a double tap. */
export function useTaps(
  view: Size,
  onTap: (land: Land) => void,
  onDoubleTap: (at: Point) => void,
) {
  const [touched, setTouched] = useState<Land | null>(null);

  const taps = useMemo((): Taps => {
    let touch: Touch | null = null;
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
    return {
      cancel,
      press(at, camera, stopsFlight) {
        const isSecond = !!touch && distance(touch.at, at) < DOUBLE_TAP_REACH;
        const land =
          isSecond || stopsFlight
            ? null
            : locate(toMap(camera, view, at), camera.zoom);
        cancel();
        touch = { at, land, isSecond };
        after(HIGHLIGHT_WAIT, () => setTouched(land));
      },
      lift() {
        if (!touch) {
          return;
        }
        const { at, land, isSecond } = touch;
        if (isSecond) {
          cancel();
          onDoubleTap(at);
          return;
        }
        setTouched(land);
        after(DOUBLE_TAP_WAIT, () => {
          touch = null;
          after(HIGHLIGHT_LINGER, cancel);
          if (land) {
            onTap(land);
          }
        });
      },
    };
  }, [view, onTap, onDoubleTap]);

  useEffect(() => taps.cancel, [taps]);

  return { taps, touched };
}
