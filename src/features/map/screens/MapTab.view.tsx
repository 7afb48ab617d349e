import Dices from 'lucide-react-native/icons/dices';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/ui/Button';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { CONTINENTS } from '../../../domain/catalogue';
import type { Region } from '../../../domain/map/framing';
import { measureProgress } from '../../../domain/progress';
import { useLanguage } from '../../../i18n/useLanguage';
import { Legend } from '../components/Legend';
import { ProgressCard } from '../components/ProgressCard';
import { WorldMap, type WorldMapProps } from '../components/WorldMap';
import { ZoomButtons } from '../components/ZoomButtons';
import type { Moves } from '../hooks/useMoves';
import { useStage } from '../hooks/useStage';
import { useStyles } from './MapTab.styles';

const REGIONS: readonly Region[] = ['world', ...CONTINENTS];

interface Props extends WorldMapProps {
  onChooseRegion: (region: Region) => void;
  onSurprise: () => void;
  onOpenList: () => void;
}

export function MapTabView(props: Props) {
  const { onChooseRegion, onSurprise, onOpenList, ...map } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { stage, screenProps, gapProps } = useStage();
  const moves = useRef<Moves>(null);

  const progress = measureProgress(map.statuses);
  const { visited, wish, total } = progress;
  const wide = !!stage && stage.width > 1.3 * stage.height;
  const safe = { paddingTop: top, paddingLeft: left, paddingRight: right };

  return (
    <View {...screenProps} style={styles.screen}>
      {stage && (
        <WorldMap
          {...map}
          ref={moves}
          stage={stage}
          language={language}
          labelOf={action => t(`map.${action}`)}
          summary={t('map.summary', { visited, wish, total })}
        />
      )}
      <View style={[styles.statusBarShade, { height: top }]} />
      <View style={[styles.overlays, safe]}>
        <View style={[styles.header, wide && styles.wideHeader]}>
          <View style={[styles.progress, wide && styles.wideProgress]}>
            <ProgressCard progress={progress} onOpenList={onOpenList} />
          </View>
          <View style={[styles.regions, wide && styles.wideRegions]}>
            <ChoiceChips
              label={t('map.regions')}
              options={REGIONS}
              chosen={
                map.subject && 'region' in map.subject
                  ? map.subject.region
                  : null
              }
              labelOf={region =>
                t(region === 'world' ? 'map.world' : `continent.${region}`)
              }
              onChoose={onChooseRegion}
            />
          </View>
        </View>
        <View style={styles.body}>
          <View {...gapProps} style={[styles.gap, wide && styles.wideGap]} />
          <View style={styles.footer}>
            <Legend />
            <View style={styles.actions}>
              <ZoomButtons
                onZoomIn={() => moves.current?.zoomIn()}
                onZoomOut={() => moves.current?.zoomOut()}
              />
              <Button
                label={t('map.surpriseMe')}
                icon={Dices}
                onPress={onSurprise}
                style={styles.surprise}
              />
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}
