import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { Text } from '../../../components/ui/Text';
import {
  LANGUAGE_CHOICES,
  THEME_CHOICES,
  type Settings,
} from '../../../domain/settings';
import { space } from '../../../theme/measures';

// Each in its own language, so that it can be found from any other.
const LANGUAGE_NAMES = {
  en: 'English',
  'zh-Hant': '繁體中文',
  'zh-Hans': '简体中文',
};

interface Props {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function LookSettings({ settings, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="label">{t('profile.theme')}</Text>
      <ChoiceChips
        wrap
        label={t('profile.theme')}
        options={THEME_CHOICES}
        chosen={settings.theme}
        labelOf={theme => t(`profile.${theme}`)}
        onChoose={theme => onChange({ theme })}
      />
      <Text variant="label" style={styles.second}>
        {t('profile.language')}
      </Text>
      <ChoiceChips
        wrap
        label={t('profile.language')}
        options={LANGUAGE_CHOICES}
        chosen={settings.language}
        labelOf={language =>
          language === 'system' ? t('profile.system') : LANGUAGE_NAMES[language]
        }
        onChoose={language => onChange({ language })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ second: { marginTop: space.s } });
