import SettingsIcon from 'lucide-react-native/icons/settings';
import { useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { FirstStampPrompt } from '../../../components/common/FirstStampPrompt';
import { Screen } from '../../../components/common/Screen';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Text } from '../../../components/ui/Text';
import type { Settings } from '../../../domain/settings';
import type { Stamp } from '../../../domain/stamp';
import type { Visit } from '../../../domain/timeline';
import { space } from '../../../theme/measures';
import { LookSettings } from '../components/LookSettings';
import { RecentStamps } from '../components/RecentStamps';
import { Timeline } from '../components/Timeline';
import { styles } from './ProfileTab.styles';

interface Props {
  recent: Stamp[];
  visits: Visit[];
  settings: Settings;
  /** A backup is being saved or restored. */
  busy: boolean;
  scroller: RefObject<ScrollView | null>;
  onOpenCountry: (iso2: string) => void;
  onAllStamps: (year?: string) => void;
  onBrowse: () => void;
  onSettings: (changes: Partial<Settings>) => void;
  onSaveBackup: () => void;
  onRestoreBackup: () => void;
  onCredits: () => void;
  onErase: () => void;
}

export function ProfileTabView(props: Props) {
  const { t } = useTranslation();
  const animated = !useReducedMotion();
  const journeyHeight = useRef(0);
  const showSettings = () =>
    props.scroller.current?.scrollTo({
      y: space.m + journeyHeight.current,
      animated,
    });
  return (
    <Screen
      scrolls
      scroller={props.scroller}
      title={t('tab.Profile')}
      actions={
        <IconButton
          label={t('profile.settings')}
          icon={SettingsIcon}
          onPress={showSettings}
        />
      }
    >
      <View
        style={styles.journey}
        onLayout={event =>
          (journeyHeight.current = event.nativeEvent.layout.height)
        }
      >
        {props.recent.length === 0 ? (
          <>
            <FirstStampPrompt
              title={t('profile.empty')}
              onBrowse={props.onBrowse}
            />
            <Button
              kind="outline"
              label={t('backup.restoreOffer')}
              disabled={props.busy}
              onPress={props.onRestoreBackup}
            />
          </>
        ) : (
          <>
            <Row
              title={t('journal.title')}
              chevron
              onPress={() => props.onAllStamps()}
            />
            <SectionTitle title={t('profile.recent')} />
            <RecentStamps
              stamps={props.recent}
              onOpenCountry={props.onOpenCountry}
            />
            <SectionTitle title={t('profile.timeline')} />
            <Timeline visits={props.visits} onOpenYear={props.onAllStamps} />
          </>
        )}
      </View>
      <SectionTitle title={t('profile.settings')} />
      <LookSettings settings={props.settings} onChange={props.onSettings} />
      <Row
        title={t('backup.save')}
        chevron
        disabled={props.busy}
        onPress={props.onSaveBackup}
      />
      <Row
        title={t('backup.restore')}
        chevron
        disabled={props.busy}
        onPress={props.onRestoreBackup}
      />
      <Row title={t('credits.title')} chevron onPress={props.onCredits} />
      <Button
        kind="dangerOutline"
        label={t('profile.erase')}
        disabled={props.busy}
        onPress={props.onErase}
      />
      <Text variant="caption" color="textSecondary" style={styles.footnote}>
        {t('profile.onDevice')}
      </Text>
    </Screen>
  );
}
