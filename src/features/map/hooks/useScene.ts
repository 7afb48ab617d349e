import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { isNear, type Camera } from '../../../domain/map/camera';
import {
  nextScene,
  planMarkers,
  type Markers,
  type Scene,
  type Setting,
} from '../../../domain/map/scene';
import { firstTiles, planTiles } from '../../../domain/map/tilePlan';
import type { CameraRig } from './useCamera';

/** A smaller move than this costs nothing: the tiles are ready for more. */
const UNNOTICED = { pan: 24, zoom: 0.08 };

function createScene(first: Camera, firstSetting: Setting) {
  let setting = firstSetting;
  let camera = first;
  let atRest = true;
  let plan = planTiles(first, first, setting.stage);
  let plannedFor: Camera | null = first;
  let markers: Markers | null = null;
  let frame: number | null = null;

  /** `restedAt` is the camera of the last rest. */
  const store = createStore<Scene & { restedAt: Camera }>(() => ({
    tiles: firstTiles(plan),
    dots: [],
    labels: [],
    restedAt: first,
  }));
  /** Whether the names are to be chosen afresh, and not kept where they are. */
  let afresh = true;

  function step() {
    frame = null;
    const scene = store.getState();
    markers ??= planMarkers(
      camera,
      setting,
      afresh ? [] : scene.labels,
      atRest,
    );
    afresh = false;
    const next = { ...scene, ...nextScene(scene, plan, markers) };
    if (!shallow(scene, next)) {
      store.setState(next);
      wake();
    }
  }
  function wake() {
    frame ??= requestAnimationFrame(step);
  }

  /** `goal` is where a flight will end. */
  function look(now: Camera, goal: Camera | null, resting = false) {
    if (
      goal ||
      !plannedFor ||
      !isNear(plannedFor, now, { ...UNNOTICED, zoom: 0 })
    ) {
      plan = planTiles(now, goal ?? now, setting.stage);
      plannedFor = goal ? null : now;
    }
    camera = now;
    atRest = resting;
    markers = null;
    wake();
  }

  return {
    ...store,
    look,
    rest(now: Camera) {
      afresh ||= now.zoom !== store.getState().restedAt.zoom;
      store.setState({ restedAt: now });
      look(now, null, true);
    },
    set(next: Setting) {
      setting = next;
      plannedFor = null;
      afresh = true;
      look(camera, null, atRest);
    },
    stop() {
      cancelAnimationFrame(frame ?? 0);
      frame = null;
    },
  };
}

export type SceneStore = ReturnType<typeof createScene>;

/** What the map shows. It is a store, so that a frame's new tiles render nothing else. */
export function useScene(first: Camera, setting: Setting) {
  const [scene] = useState(() => createScene(first, setting));
  useEffect(() => {
    scene.set(setting);
    return scene.stop;
  }, [scene, setting]);
  return scene;
}

/** Tells the scene of a moving camera, now and then. */
export function useSceneFollows(
  { live, isFlying, destination }: CameraRig,
  first: Camera,
  look: SceneStore['look'],
) {
  const told = useSharedValue(first);
  useAnimatedReaction(
    () => live.value,
    camera => {
      if (!isNear(told.value, camera, UNNOTICED)) {
        told.value = camera;
        scheduleOnRN(look, camera, isFlying() ? destination() : null);
      }
    },
  );
}
