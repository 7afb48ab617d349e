import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { isNear, type Camera } from '../../../domain/map/camera';
import type { Motion } from '../../../domain/map/placeLabels';
import {
  nextMarkers,
  planMarkers,
  type Markers,
  type Setting,
} from '../../../domain/map/markers';
import {
  firstTiles,
  nextTiles,
  planTiles,
  type Tile,
} from '../../../domain/map/tilePlan';
import type { CameraRig } from './useCamera';

/** A smaller move than this costs nothing: the tiles are ready for more. */
const UNNOTICED = { pan: 24, zoom: 0.08 };

/** Frames of tiles to each frame of markers, when both have work. */
const TILE_TURNS = 2;

interface Scene extends Markers {
  tiles: readonly Tile[];
  /** The camera at the last rest. */
  restedAt: Camera;
}

function createScene(first: Camera, firstSetting: Setting) {
  let setting = firstSetting;
  let camera = first;
  let motion: Motion = 'resting';
  let plan = planTiles(first, first, setting.stage);
  /** Null while the plan is for a flight. */
  let plannedFor: Camera | null = first;
  let markers: Markers | null = null;
  /** Whether the names are to be chosen anew, and not kept where they are. */
  let afresh = true;
  let frame: number | null = null;
  let turn = 0;

  const store = createStore<Scene>(() => ({
    tiles: firstTiles(plan),
    dots: [],
    labels: [],
    restedAt: first,
  }));

  function drawTiles({ tiles }: Scene) {
    return { tiles: nextTiles(tiles, plan) };
  }
  function showMarkers(scene: Scene) {
    markers ??= planMarkers(
      camera,
      setting,
      afresh ? [] : scene.labels,
      motion,
    );
    afresh = false;
    return nextMarkers(scene, markers);
  }
  function attempt(job: (scene: Scene) => Partial<Scene>) {
    const scene = store.getState();
    const next = { ...scene, ...job(scene) };
    const changed = !shallow(scene, next);
    if (changed) {
      store.setState(next);
    }
    return changed;
  }
  /** Does one job in each frame, until neither has anything left. */
  function wake() {
    frame ??= requestAnimationFrame(() => {
      frame = null;
      turn = (turn + 1) % (TILE_TURNS + 1);
      if (
        (turn ? [drawTiles, showMarkers] : [showMarkers, drawTiles]).some(
          attempt,
        )
      ) {
        wake();
      }
    });
  }

  function follow(now: Camera, goal: Camera | null, moving: Motion) {
    if (
      goal ||
      !plannedFor ||
      !isNear(plannedFor, now, { ...UNNOTICED, zoom: 0 })
    ) {
      plan = planTiles(now, goal ?? now, setting.stage);
      plannedFor = goal ? null : now;
    }
    camera = now;
    motion = moving;
    markers = null;
    wake();
  }

  return {
    ...store,
    /** `goal` is where a flight will end. */
    look(now: Camera, goal: Camera | null) {
      const zooms = !isNear(camera, now, {
        pan: Infinity,
        zoom: UNNOTICED.zoom / 2,
      });
      follow(now, goal, zooms ? 'zooming' : 'panning');
    },
    rest(now: Camera) {
      afresh ||= now.zoom !== store.getState().restedAt.zoom;
      store.setState({ restedAt: now });
      follow(now, null, 'resting');
    },
    set(next: Setting) {
      afresh ||=
        next.language !== setting.language ||
        next.fontScale !== setting.fontScale;
      setting = next;
      plannedFor = null;
      follow(camera, null, motion);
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
