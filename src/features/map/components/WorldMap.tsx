import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Language } from '../../../domain/language';
import {
  cameraFor,
  WORLD,
  type Stage,
  type Subject,
} from '../../../domain/map/framing';
import type { Land } from '../../../domain/map/lands';
import type { Statuses } from '../../../domain/status';
import { useCamera } from '../hooks/useCamera';
import { useMapGesture } from '../hooks/useMapGesture';
import { useMoves, type Moves } from '../hooks/useMoves';
import { useRedrawInFlight, useSheet } from '../hooks/useSheet';
import { useSubject } from '../hooks/useSubject';
import { useTaps } from '../hooks/useTaps';
import { useBrowserInput } from '../hooks/useBrowserInput';
import { mapActions, type MapAction } from '../utils/mapActions';
import { Layers } from './Layers';

export interface WorldMapProps {
  statuses: Statuses;
  /** What to show. Each new object starts a flight; null leaves the camera alone. */
  subject: Subject | null;
  outlined: Land | null;
  /** A country to mark as newly stamped. */
  earned: Land | null;
  onTap: (land: Land) => void;
  /** The traveller has moved the map off its subject. */
  onMove: () => void;
}

interface Props extends WorldMapProps {
  stage: Stage;
  language: Language;
  /** For a screen reader. */
  summary: string;
  labelOf: (action: MapAction) => string;
  ref?: Ref<Moves>;
}

export function WorldMap(props: Props) {
  const { stage, statuses, subject, outlined, earned, onTap, onMove } = props;
  const surface = useRef<View>(null);

  const [first] = useState(() => cameraFor(subject ?? WORLD, stage));
  const { sheet, marked, redraw } = useSheet(first, stage);
  const rig = useCamera(first, redraw);
  useRedrawInFlight(rig, sheet, stage, redraw);

  const moves = useMoves(rig, stage, onMove);
  useImperativeHandle(props.ref, () => moves, [moves]);
  useSubject(subject, earned, stage, moves);
  useBrowserInput(surface, moves);

  const { taps, touched } = useTaps(stage, onTap, moves.zoomIn);
  const gesture = useMapGesture(rig, stage, taps, onMove);

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={surface}
        testID="world-map"
        accessible
        role="img"
        aria-label={props.summary}
        {...mapActions(moves, stage, props.labelOf)}
        style={styles.surface}
      >
        <Layers
          live={rig.live}
          view={stage}
          sheet={sheet}
          marked={marked}
          statuses={statuses}
          language={props.language}
          outlined={earned ?? outlined}
          touched={touched}
          earned={earned}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
