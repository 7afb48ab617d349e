import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { SwipeList } from '../../../components/common/SwipeList';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { Conversation } from '../../../domain/chat';
import { useLanguage } from '../../../i18n/useLanguage';
import { ChatRow } from '../components/ChatRow';

interface Props {
  conversations: Conversation[];
  onOpen: (conversation: Conversation) => void;
  onDelete: (conversation: Conversation) => void;
  onBack: () => void;
}

export function ChatHistoryView({
  conversations,
  onOpen,
  onDelete,
  onBack,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Screen title={t('assistant.history')} onBack={onBack}>
      <SwipeList
        data={conversations}
        onDelete={onDelete}
        renderRow={item => (
          <ChatRow
            conversation={item}
            t={t}
            language={language}
            onOpen={onOpen}
            onDelete={onDelete}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={History}
            title={t('assistant.noHistory')}
            detail={t('assistant.noHistoryDetail')}
          />
        }
      />
    </Screen>
  );
}
