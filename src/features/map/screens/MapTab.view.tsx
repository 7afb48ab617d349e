import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Marks, Tone } from '../../../components/common/map/colors';
import { SelectionBar } from '../../../components/common/SelectionBar';
import type { Camera } from '../../../domain/map/camera';
import {
  cameraFor,
  limitAt,
  placeOf,
  type Place,
  type Region,
} from '../../../domain/map/framing';
import { measureProgress } from '../../../domain/progress';
import type { Statuses } from '../../../domain/status';
import { useLanguage } from '../../../i18n/useLanguage';
import { Legend } from '../components/Legend';
import { MapButtons } from '../components/MapButtons';
import { ProgressCard } from '../components/ProgressCard';
import { RegionChips } from '../components/RegionChips';
import { WorldMap, type WorldMapProps } from '../components/WorldMap';
import { ZoomButtons } from '../components/ZoomButtons';
import type { Moves } from '../hooks/useMoves';
import { useStage } from '../hooks/useStage';
import { useStyles } from './MapTab.styles';

interface Props extends WorldMapProps {
  statuses: Statuses;
  /** The countries picked for a trip, or null outside that mode. */
  selected: readonly string[] | null;
  onRestAt: (place: Place) => void;
  onChooseRegion: (region: Region) => void;
  onSurprise: () => void;
  onOpenList: () => void;
  onStartSelecting: () => void;
  onCancelSelecting: () => void;
  onContinue: () => void;
}

export function MapTabView(props: Props) {
  const { statuses, selected, subject, onRestAt } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { stage, screenProps, gapProps, buttonsRef } = useStage();
  const moves = useRef<Moves>(null);

  const marks = useMemo(
    (): Marks =>
      new Map<string, Tone>([
        ...statuses,
        ...(selected ?? []).map(code => [code, 'selected'] as const),
      ]),
    [statuses, selected],
  );
  const [restingLimit, setRestingLimit] =
    useState<ReturnType<typeof limitAt>>(null);
  const onRest = useCallback(
    (camera: Camera) => {
      setRestingLimit(limitAt(camera, stage!));
      onRestAt(placeOf(camera, stage!));
    },
    [stage, onRestAt],
  );

  const progress = useMemo(() => measureProgress(statuses), [statuses]);
  const { visited, wish, total } = progress;
  const wide = !!stage && stage.width > 1.3 * stage.height;
  const safe = { paddingTop: top, paddingLeft: left, paddingRight: right };

  return (
    <View {...screenProps} style={styles.screen}>
      {stage && (
        <WorldMap
          ref={moves}
          stage={stage}
          marks={marks}
          subject={subject}
          shown={props.shown}
          earned={props.earned}
          selecting={selected !== null}
          language={language}
          labelOf={action => t(`map.${action}`)}
          summary={t('map.summary', { visited, wish, total })}
          onLift={props.onLift}
          onAim={props.onAim}
          onTap={props.onTap}
          onMove={props.onMove}
          onRest={onRest}
        />
      )}
      <View style={[styles.statusBarShade, { height: top }]} />
      <View style={[styles.overlays, safe]}>
        <View style={[styles.header, wide && styles.sideBySide]}>
          <View style={[styles.progress, wide && styles.wideProgress]}>
            <ProgressCard progress={progress} onOpenList={props.onOpenList} />
          </View>
          <View style={[styles.open, wide && styles.rest]}>
            <RegionChips
              chosen={subject && 'region' in subject ? subject.region : null}
              onChoose={props.onChooseRegion}
            />
          </View>
        </View>
        <View {...gapProps} style={styles.gap}>
          <View ref={buttonsRef} style={styles.zoom}>
            <ZoomButtons
              moves={moves}
              limit={
                subject && stage
                  ? limitAt(cameraFor(subject, stage), stage)
                  : restingLimit
              }
            />
          </View>
        </View>
        <View style={[styles.open, wide && styles.sideBySide]}>
          <View style={styles.legend}>
            <Legend />
          </View>
          <View style={[styles.open, wide && styles.rest]}>
            {selected ? (
              <SelectionBar
                count={selected.length}
                onCancel={props.onCancelSelecting}
                onContinue={props.onContinue}
              />
            ) : (
              <MapButtons
                onStartSelecting={props.onStartSelecting}
                onSurprise={props.onSurprise}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}
