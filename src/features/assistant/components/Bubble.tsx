import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import type { Message } from '../../../domain/chat';
import { radius, space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';
import { usePalette } from '../../../theme/ThemeProvider';

const FAILURE_TEXT = {
  unanswered: 'assistant.failed',
  unsaved: 'common.saveFailed',
} as const;

interface Props {
  message: Message;
  awaited: boolean;
  failure?: keyof typeof FAILURE_TEXT;
  canRetry: boolean;
  onRetry: (message: Message) => void;
}

/** A message, and under a question what became of it. */
export const Bubble = memo(
  ({ message, awaited, failure, canRetry, onRetry }: Props) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const palette = usePalette();
    const mine = message.role === 'user';
    return (
      <View style={styles.entry}>
        <View
          testID={`message-${message.role}`}
          style={[styles.bubble, mine ? styles.mine : styles.theirs]}
        >
          <Text selectable color={mine ? 'onPrimary' : 'text'}>
            {message.text}
          </Text>
          {!mine && (
            <Text variant="caption" color="textSecondary">
              {t('assistant.visaNote')}
            </Text>
          )}
        </View>
        {awaited && (
          <View style={[styles.bubble, styles.theirs, styles.typing]}>
            <ActivityIndicator
              aria-label={t('assistant.typing')}
              color={palette.primary}
            />
            <Text
              variant="detail"
              color="textSecondary"
              style={styles.typingText}
            >
              {t('assistant.typing')}
            </Text>
          </View>
        )}
        {failure && (
          <View style={styles.failure}>
            <Text
              role="alert"
              variant="detail"
              color="danger"
              style={styles.failureText}
            >
              {t(FAILURE_TEXT[failure])}
            </Text>
            <Button
              kind="outline"
              icon={RotateCw}
              label={t('common.retry')}
              disabled={!canRetry}
              onPress={() => onRetry(message)}
            />
          </View>
        )}
      </View>
    );
  },
);

const useStyles = themedStyles(palette => ({
  entry: { gap: space.row },
  bubble: {
    maxWidth: '88%',
    gap: space.s,
    paddingHorizontal: 14,
    paddingVertical: space.row,
    borderRadius: radius.card,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: palette.primary },
  theirs: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  typing: { flexDirection: 'row', alignItems: 'center' },
  typingText: { flexShrink: 1 },
  failure: { alignItems: 'flex-end', gap: space.xs },
  failureText: { textAlign: 'right' },
}));
