import Globe from 'lucide-react-native/icons/globe';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Flag } from '../../../components/common/Flag';
import { Chevron } from '../../../components/ui/Chevron';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Country } from '../../../domain/catalogue';
import { TOPICS, type Topic } from '../../../domain/chat';
import { nameIn } from '../../../domain/language';
import { useLanguage } from '../../../i18n/useLanguage';
import { size, space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';

export interface SubjectProps {
  country: Country | undefined;
  topic: Topic | null;
  onChooseCountry: () => void;
  onClearCountry: () => void;
  onTopic: (topic: Topic | null) => void;
}

const Topics = memo(
  ({ topic, onTopic }: Pick<SubjectProps, 'topic' | 'onTopic'>) => {
    const { t } = useTranslation();
    return (
      <ChoiceChips
        label={t('assistant.topic')}
        options={TOPICS}
        chosen={topic}
        labelOf={option => t(`topic.${option}`)}
        onChoose={option => onTopic(option === topic ? null : option)}
      />
    );
  },
);

/** What the chat is about. Both parts are optional. */
export function Subject(props: SubjectProps) {
  const { country, topic } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  return (
    <View style={styles.subject}>
      <View style={styles.countryRow}>
        <Touchable onPress={props.onChooseCountry} style={styles.country}>
          {country ? (
            <Flag country={country} size={20} />
          ) : (
            <Icon shape={Globe} size={20} color="primary" />
          )}
          <Text variant="label" style={styles.name}>
            {country ? nameIn(country, language) : t('assistant.chooseCountry')}
          </Text>
          <Chevron />
        </Touchable>
        {country && (
          <IconButton
            label={t('assistant.clearCountry')}
            icon={X}
            color="textSecondary"
            onPress={props.onClearCountry}
          />
        )}
      </View>
      <Topics topic={topic} onTopic={props.onTopic} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  subject: {
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.card,
  },
  countryRow: { flexDirection: 'row', alignItems: 'center' },
  country: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
  },
  name: { flexShrink: 1 },
}));
