import History from 'lucide-react-native/icons/history';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { LoadFailed } from '../../../components/common/LoadFailed';
import { Screen } from '../../../components/common/Screen';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { nameIn } from '../../../domain/language';
import { useLanguage } from '../../../i18n/useLanguage';
import { Composer } from '../components/Composer';
import { EmptyChat } from '../components/EmptyChat';
import { isCountdown, Notice, type Hindrance } from '../components/Notice';
import { Subject, type SubjectProps } from '../components/Subject';
import { Transcript, type TranscriptProps } from '../components/Transcript';
import { styles } from './AssistantTab.styles';

interface Props {
  /** Null until the chats are read. */
  chatId: string | null;
  onRetryLoad?: () => void;
  transcript: Omit<TranscriptProps, 'canRetry'>;
  hindrance?: Hindrance;
  secondsToWait: number;
  keyboardShown: boolean;
  subject: SubjectProps;
  onSend: (text: string) => Promise<boolean>;
  onNewChat: () => void;
  onHistory: () => void;
}

function Chat(props: Props & { chatId: string }) {
  const { chatId, transcript, hindrance, subject } = props;
  const { messages, awaitedId } = transcript;
  const { t } = useTranslation();
  const language = useLanguage();
  const canSend = !awaitedId && !hindrance;
  // A retry is not a new message, so the device's limit leaves it alone.
  const canRetry = !awaitedId && (!hindrance || hindrance === 'limited');
  const readyQuestion =
    subject.country &&
    subject.topic &&
    t(`question.${subject.topic}`, {
      country: nameIn(subject.country, language),
    });

  return (
    <>
      {/* A small phone has no room for it above the keyboard. */}
      {!props.keyboardShown && <Subject {...subject} />}
      <View style={styles.fill}>
        {messages.length > 0 ? (
          <Transcript key={chatId} {...transcript} canRetry={canRetry} />
        ) : (
          <EmptyChat />
        )}
      </View>
      {canSend &&
        readyQuestion &&
        !messages.some(({ text }) => text === readyQuestion) && (
          <Button
            kind="outline"
            icon={Sparkles}
            label={readyQuestion}
            onPress={() => props.onSend(readyQuestion)}
            style={styles.inset}
          />
        )}
      {hindrance && (
        <Notice hindrance={hindrance} secondsToWait={props.secondsToWait} />
      )}
      <Composer
        chatId={chatId}
        editable={!hindrance || isCountdown(hindrance)}
        canSend={canSend}
        onSend={props.onSend}
      />
    </>
  );
}

export function AssistantTabView(props: Props) {
  const { t } = useTranslation();
  return (
    // Outermost, since it measures itself against the top of the screen.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        title={t('tab.Assistant')}
        actions={
          <>
            <IconButton
              label={t('assistant.history')}
              icon={History}
              onPress={props.onHistory}
            />
            <IconButton
              label={t('assistant.newChat')}
              icon={SquarePen}
              onPress={props.onNewChat}
            />
          </>
        }
      >
        {props.onRetryLoad && (
          <View style={styles.inset}>
            <LoadFailed onRetry={props.onRetryLoad} />
          </View>
        )}
        {props.chatId && <Chat {...props} chatId={props.chatId} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}
