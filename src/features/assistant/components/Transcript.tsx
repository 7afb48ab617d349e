import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/ui/EmptyState';
import { hasFailed, type Message } from '../../../domain/chat';
import { space } from '../../../theme/measures';
import { Bubble } from './Bubble';

interface Props {
  messages: Message[];
  awaitedId: string | undefined;
  canRetry: boolean;
  onRetry: (message: Message) => void;
}

export const Transcript = memo(
  ({ messages, awaitedId, canRetry, onRetry }: Props) => {
    const { t } = useTranslation();
    const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
    if (messages.length === 0) {
      return (
        <ScrollView
          testID="empty-chat"
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <EmptyState
            icon={Sparkles}
            title={t('assistant.emptyTitle')}
            detail={t('assistant.whatIsSent')}
          />
        </ScrollView>
      );
    }
    return (
      // Inverted, it opens on the latest message and stays there when the keyboard rises.
      <FlatList
        inverted
        tabIndex={0}
        data={newestFirst}
        initialNumToRender={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        renderItem={({ item }) => {
          const failed = hasFailed(item, awaitedId);
          return (
            <Bubble
              message={item}
              awaited={item.id === awaitedId && item.status === 'sending'}
              failed={failed}
              canRetry={failed && canRetry}
              onRetry={onRetry}
            />
          );
        }}
      />
    );
  },
);

const styles = StyleSheet.create({
  content: { padding: space.m, gap: space.row },
});
