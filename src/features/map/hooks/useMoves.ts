import { useMemo } from 'react';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import {
  boxOnMap,
  shift,
  zoomAbout,
  type Camera,
} from '../../../domain/map/camera';
import { hopTo, stepTo } from '../../../domain/map/flight';
import {
  cameraFor,
  worldCamera,
  zoomRange,
  type Stage,
} from '../../../domain/map/framing';
import { type Point } from '../../../domain/map/geometry';
import type { Land } from '../../../domain/map/lands';
import { isLandIn, tierDrawnAt } from '../../../domain/map/shapesAt';
import type { CameraRig } from './useCamera';

const ZOOM_STEP = 2;

/** The camera's moves that start on the JavaScript thread: buttons, chips, taps, a wheel. */
export function useMoves(rig: CameraRig, stage: Stage, onMove: () => void) {
  return useMemo(() => {
    const { current, destination, hold, settle, fly } = rig;
    const range = zoomRange(stage);
    const world = worldCamera(stage);
    const centre = { x: stage.width / 2, y: stage.height / 2 };

    // From where the camera is heading, so that quick presses add up.
    const zoomBy = (factor: number, focus: Point) => {
      onMove();
      scheduleOnUI(() => {
        const to = zoomAbout(destination(), stage, focus, factor, range);
        fly(
          stepTo(current(), to.zoom > range.min ? to : { ...world, x: to.x }),
        );
      });
    };

    const flyTo = (to: Camera) => scheduleOnUI(() => fly(hopTo(current(), to)));

    return {
      zoomIn: (focus: Point = centre) => zoomBy(ZOOM_STEP, focus),
      zoomOut: () => zoomBy(1 / ZOOM_STEP, centre),
      /** By screen points. */
      moveBy(by: Point) {
        onMove();
        scheduleOnUI(() => fly(stepTo(current(), shift(destination(), by))));
      },
      /** One notch of a wheel, with no animation. `settle` follows the last one. */
      nudge(by: Point, factor: number, focus: Point) {
        onMove();
        scheduleOnUI(() =>
          hold(zoomAbout(shift(current(), by), stage, focus, factor, range)),
        );
      },
      settle: () => scheduleOnUI(settle),
      flyTo,
      /** Flies to a country only if none of it is in view. */
      reveal(land: Land) {
        const flyUnlessSeen = (camera: Camera) => {
          if (
            !isLandIn(
              land,
              boxOnMap(camera, stage, stage.clear),
              tierDrawnAt(camera.zoom),
            )
          ) {
            onMove();
            flyTo(cameraFor({ country: land.code }, stage));
          }
        };
        scheduleOnUI(() => scheduleOnRN(flyUnlessSeen, destination()));
      },
      /** After the stage changes: to a new framing, or where it was, within the new limits. */
      refit(to: Camera | null) {
        scheduleOnUI(() => {
          hold(to ?? zoomAbout(destination(), stage, centre, 1, range));
          settle();
        });
      },
    };
  }, [rig, stage, onMove]);
}

export type Moves = ReturnType<typeof useMoves>;
