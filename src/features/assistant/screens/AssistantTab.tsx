import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import uuid from 'react-native-uuid';
import { showSaveFailed } from '../../../components/common/toast';
import { findCountry } from '../../../domain/catalogue';
import type { Message } from '../../../domain/chat';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { useLoad } from '../../../hooks/useLoad';
import { useLanguage } from '../../../i18n/useLanguage';
import { askAssistant, isAssistantSetUp } from '../../../store/askAssistant';
import { loadChats, setSubject, startNewChat } from '../../../store/chats';
import { useChats } from '../../../store/chatState';
import type { Hindrance } from '../components/Notice';
import { useOffline } from '../hooks/useOffline';
import { useSecondsToWait } from '../hooks/useSecondsToWait';
import { AssistantTabView } from './AssistantTab.view';

function findHindrance(
  offline: boolean,
  secondsToWait: number,
): Hindrance | undefined {
  if (!isAssistantSetUp) {
    return 'notSetUp';
  }
  if (offline) {
    return 'offline';
  }
  return secondsToWait > 0 ? 'limited' : undefined;
}

export function AssistantTab() {
  const navigation = useNavigation();
  const language = useLanguage();
  const chat = useChats();
  const retryLoad = useLoad(loadChats);
  const secondsToWait = useSecondsToWait(chat.sends);
  const hindrance = findHindrance(useOffline(), secondsToWait);
  const keyboardShown = useKeyboardShown();
  // Kept until the question is stored, so that sending again after a late write adds no twin.
  const draftId = useRef(uuid.v4());

  const ask = useCallback(
    async (draft: Pick<Message, 'id' | 'text'>) => {
      const outcome = await askAssistant(draft, language);
      if (outcome === 'failed') {
        showSaveFailed();
      } else if (outcome === 'asked' && draft.id === draftId.current) {
        draftId.current = uuid.v4();
      }
      return outcome === 'asked';
    },
    [language],
  );

  return (
    <AssistantTabView
      loaded={chat.loaded}
      onRetryLoad={retryLoad}
      messages={chat.messages}
      awaitedId={chat.awaiting[chat.openId ?? '']}
      hindrance={hindrance}
      secondsToWait={secondsToWait}
      keyboardShown={keyboardShown}
      subject={{
        country: findCountry(chat.countryIso2),
        topic: chat.topic,
        onChooseCountry: () => navigation.navigate('CountryChooser'),
        onClearCountry: () => setSubject({ countryIso2: null }),
        onTopic: topic => setSubject({ topic }),
      }}
      onSend={text => ask({ id: draftId.current, text })}
      onRetry={ask}
      onNewChat={() => startNewChat()}
      onHistory={() => navigation.navigate('ChatHistory')}
    />
  );
}
