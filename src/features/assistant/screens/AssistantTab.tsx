import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { showSaveFailed } from '../../../components/common/toast';
import { findCountry } from '../../../domain/catalogue';
import type { Message } from '../../../domain/chat';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { useLoad } from '../../../hooks/useLoad';
import { useLanguage } from '../../../i18n/useLanguage';
import {
  askAssistant,
  isAssistantSetUp,
  retryQuestion,
} from '../../../store/askAssistant';
import {
  chooseCountry,
  chooseTopic,
  reloadChats,
  startNewChat,
} from '../../../store/chats';
import { useChats } from '../../../store/chatState';
import type { Hindrance } from '../components/Notice';
import type { Scroller } from '../hooks/useNewestInView';
import { useOffline } from '../hooks/useOffline';
import { useSecondsToWait } from '../hooks/useSecondsToWait';
import { AssistantTabView } from './AssistantTab.view';

function findHindrance(
  offline: boolean,
  wait: { device: number; relay: number },
): Hindrance | undefined {
  if (!isAssistantSetUp) {
    return 'notSetUp';
  }
  if (offline) {
    return 'offline';
  }
  if (wait.relay > 0) {
    return 'relayLimited';
  }
  return wait.device > 0 ? 'limited' : undefined;
}

export function AssistantTab() {
  const navigation = useNavigation();
  const language = useLanguage();
  const chat = useChats();
  const retryLoad = useLoad(reloadChats);
  const wait = useSecondsToWait(chat.sends, chat.relayPause);
  const hindrance = findHindrance(useOffline(), wait);
  const keyboardShown = useKeyboardShown();
  const scroller = useRef<Scroller>(null);
  useScrollToTop(scroller);

  const retry = useCallback(
    (question: Message) =>
      retryQuestion(question, { language, onSaveFailed: showSaveFailed }),
    [language],
  );

  return (
    <AssistantTabView
      chatId={chat.loaded ? chat.openId : null}
      onRetryLoad={retryLoad}
      transcript={{
        messages: chat.messages,
        awaitedId: chat.awaiting[chat.openId ?? ''],
        unsavedReplies: chat.unsavedReplies,
        onRetry: retry,
        scroller,
      }}
      hindrance={hindrance}
      secondsToWait={wait.relay || wait.device}
      keyboardShown={keyboardShown}
      subject={{
        country: findCountry(chat.countryIso2),
        topic: chat.topic,
        onChooseCountry: () => navigation.navigate('CountryChooser'),
        onClearCountry: () => chooseCountry(null),
        onTopic: chooseTopic,
      }}
      onSend={text =>
        askAssistant(text, { language, onSaveFailed: showSaveFailed })
      }
      onNewChat={() => startNewChat()}
      onHistory={() => navigation.navigate('ChatHistory')}
    />
  );
}
