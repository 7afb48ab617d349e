import { startTransition, useCallback, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Camera, Size } from '../../../domain/map/camera';
import {
  coverage,
  markedArea,
  sheetFor,
  type Sheet,
} from '../../../domain/map/sheet';
import type { CameraRig } from './useCamera';

// A phone draws an Svg on the UI thread, so it is never done under the fingers. A flight
// can go much further, and gets a redraw when the picture has become poor, but seldom.
const LEAST_COVERAGE = 0.7;
const MOST_STRETCH = 3;
/** Milliseconds. */
const REDRAW_INTERVAL = 400;

const isSame = (a: Camera, b: Camera) =>
  a.x === b.x && a.y === b.y && a.zoom === b.zoom;

/** The sheet on show, and how to ask for one that fits another camera. */
export function useSheet(first: Camera, view: Size) {
  const [drawn, setDrawn] = useState(first);
  // A transition renders in slices, between which touches still get through.
  const redraw = useCallback(
    (camera: Camera) =>
      startTransition(() =>
        setDrawn(old => (isSame(old, camera) ? old : camera)),
      ),
    [],
  );
  return useMemo(
    () => ({
      sheet: sheetFor(drawn, view),
      marked: markedArea(drawn, view),
      redraw,
    }),
    [drawn, view, redraw],
  );
}

export function useRedrawInFlight(
  { live, isFlying }: CameraRig,
  sheet: Sheet,
  view: Size,
  redraw: (camera: Camera) => void,
) {
  const askedAt = useSharedValue(0);
  useAnimatedReaction(
    () => live.value,
    camera => {
      if (!isFlying()) {
        return;
      }
      const poor =
        camera.zoom > sheet.zoom * MOST_STRETCH ||
        coverage(sheet, camera, view) < LEAST_COVERAGE;
      if (poor && Date.now() - askedAt.value > REDRAW_INTERVAL) {
        askedAt.value = Date.now();
        scheduleOnRN(redraw, camera);
      }
    },
  );
}
