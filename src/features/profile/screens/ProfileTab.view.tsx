import { useTranslation } from 'react-i18next';
import { FirstStampPrompt } from '../../../components/common/FirstStampPrompt';
import { Flag } from '../../../components/common/Flag';
import { Screen } from '../../../components/common/Screen';
import { Button } from '../../../components/ui/Button';
import { Chevron } from '../../../components/ui/Chevron';
import { Row } from '../../../components/ui/Row';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Text } from '../../../components/ui/Text';
import { getCountry } from '../../../domain/catalogue';
import { nameIn } from '../../../domain/language';
import type { Settings } from '../../../domain/settings';
import type { Stamp } from '../../../domain/stamp';
import type { Visit } from '../../../domain/timeline';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { LookSettings } from '../components/LookSettings';
import { Timeline } from '../components/Timeline';
import { styles } from './ProfileTab.styles';

interface Props {
  recent: Stamp[];
  visits: Visit[];
  settings: Settings;
  onOpenCountry: (iso2: string) => void;
  onBrowse: () => void;
  onSettings: (changes: Partial<Settings>) => void;
  onCredits: () => void;
  onErase: () => void;
}

export function ProfileTabView(props: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Screen scrolls title={t('tab.Profile')}>
      {props.recent.length === 0 ? (
        <FirstStampPrompt
          title={t('profile.empty')}
          onBrowse={props.onBrowse}
        />
      ) : (
        <>
          <SectionTitle title={t('profile.recent')} />
          {props.recent.map(({ id, countryIso2, visitDate }) => (
            <Row
              key={id}
              testID="recent-stamp"
              leading={<Flag country={getCountry(countryIso2)} />}
              title={nameIn(getCountry(countryIso2), language)}
              detail={formatDate(t, visitDate)}
              trailing={<Chevron />}
              onPress={() => props.onOpenCountry(countryIso2)}
            />
          ))}
          <SectionTitle title={t('profile.timeline')} />
          <Timeline visits={props.visits} />
        </>
      )}
      <SectionTitle title={t('profile.settings')} />
      <LookSettings settings={props.settings} onChange={props.onSettings} />
      <Row
        title={t('credits.title')}
        trailing={<Chevron />}
        onPress={props.onCredits}
      />
      <Button
        kind="dangerOutline"
        label={t('profile.erase')}
        onPress={props.onErase}
      />
      <Text variant="caption" color="textSecondary" style={styles.footnote}>
        {t('profile.onDevice')}
      </Text>
    </Screen>
  );
}
