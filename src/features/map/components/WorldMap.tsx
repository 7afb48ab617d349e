import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type Ref,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Marks } from '../../../components/common/map/colors';
import { nameIn, type Language } from '../../../domain/language';
import { toMap, type Camera } from '../../../domain/map/camera';
import {
  cameraFor,
  WORLD,
  type Stage,
  type Subject,
} from '../../../domain/map/framing';
import type { Point } from '../../../domain/map/geometry';
import type { Land } from '../../../domain/map/lands';
import { locateInScene } from '../../../domain/map/locate';
import { useBrowserInput } from '../hooks/useBrowserInput';
import { useCamera } from '../hooks/useCamera';
import { useMapGesture } from '../hooks/useMapGesture';
import { useMoves, type Moves } from '../hooks/useMoves';
import { useScene, useSceneFollows } from '../hooks/useScene';
import { useSubject } from '../hooks/useSubject';
import { useTaps, type TapHandlers } from '../hooks/useTaps';
import { mapActions, type MapAction } from '../utils/mapActions';
import { FingerName } from './FingerName';
import { Layers } from './Layers';

export interface WorldMapProps extends Omit<TapHandlers, 'selecting'> {
  /** What to show. Each new object starts a flight; null leaves the camera alone. */
  subject: Subject | null;
  /** A country to outline and to name. */
  shown: Land | null;
  /** A country to mark as newly stamped. */
  earned: Land | null;
  /** The traveller has moved the map off its subject. */
  onMove: () => void;
}

interface Props extends WorldMapProps, TapHandlers {
  marks: Marks;
  stage: Stage;
  language: Language;
  /** For a screen reader. */
  summary: string;
  labelOf: (action: MapAction) => string;
  onRest: (camera: Camera) => void;
  ref?: Ref<Moves>;
}

export function WorldMap(props: Props) {
  const { stage, language, marks, subject, earned, onMove, onRest } = props;
  const surface = useRef<View>(null);
  const fontScale = Math.min(2, useWindowDimensions().fontScale);
  const pinned = earned ?? props.shown;

  const [first] = useState(() => cameraFor(subject ?? WORLD, stage));
  const scene = useScene(
    first,
    useMemo(
      () => ({
        stage,
        language,
        fontScale,
        pinned,
        isMarked: (land: Land) => marks.has(land.code),
      }),
      [stage, language, fontScale, pinned, marks],
    ),
  );
  const rig = useCamera(
    first,
    useCallback(
      (camera: Camera) => {
        scene.rest(camera);
        onRest(camera);
      },
      [scene, onRest],
    ),
  );
  useSceneFollows(rig, first, scene.look);

  const moves = useMoves(rig, stage, onMove);
  useImperativeHandle(props.ref, () => moves, [moves]);
  useSubject(subject, earned, stage, moves);
  useBrowserInput(surface, moves);

  const landAt = useCallback(
    (at: Point, camera: Camera) =>
      locateInScene(toMap(camera, stage, at), camera.zoom, scene.getState()),
    [scene, stage],
  );
  const { taps, touched } = useTaps(landAt, props, moves.zoomIn);
  const gesture = useMapGesture(rig, stage, taps, onMove);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          ref={surface}
          testID="world-map"
          accessible
          role="img"
          aria-label={props.summary}
          {...mapActions(moves, stage, props.labelOf)}
          onStartShouldSetResponderCapture={taps.notice}
          style={styles.surface}
        >
          <Layers
            live={rig.live}
            view={stage}
            scene={scene}
            marks={marks}
            outlined={touched?.land ?? props.shown}
            earned={earned}
          />
        </View>
      </GestureDetector>
      {touched?.under && (
        <FingerName
          name={nameIn(touched.land, language)}
          finger={touched.under}
          view={stage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
