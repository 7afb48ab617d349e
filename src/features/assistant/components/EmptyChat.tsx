import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/ui/EmptyState';
import { space } from '../../../theme/measures';

export function EmptyChat() {
  const { t } = useTranslation();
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

const styles = StyleSheet.create({ content: { padding: space.m } });
