import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { reportFailure, showToast } from '../../../components/common/toast';
import type { Conversation } from '../../../domain/chat';
import { deleteChat, openChat } from '../../../store/chats';
import { useChats } from '../../../store/chatState';
import type { ScreenProps } from '../../../types/routes';
import { ChatHistoryView } from './ChatHistory.view';

export function ChatHistory({ navigation }: ScreenProps<'ChatHistory'>) {
  const { t } = useTranslation();
  const conversations = useChats(state => state.conversations);
  const [toDelete, setToDelete] = useState<Conversation | null>(null);
  const open = useCallback(
    (conversation: Conversation) =>
      openChat(conversation).then(
        () => navigation.isFocused() && navigation.goBack(),
        () => showToast(t('common.loadFailed'), 'error'),
      ),
    [navigation, t],
  );
  return (
    <>
      <ChatHistoryView
        conversations={conversations}
        onOpen={open}
        onDelete={setToDelete}
        onBack={navigation.goBack}
      />
      {toDelete && (
        <ConfirmDialog
          title={t('assistant.deleteTitle')}
          detail={toDelete.title}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setToDelete(null);
            void reportFailure(deleteChat(toDelete.id));
          }}
          onCancel={() => setToDelete(null)}
        />
      )}
    </>
  );
}
