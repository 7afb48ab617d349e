// Which chat is open, and the list of them. Asking is in askAssistant.
import uuid from 'react-native-uuid';
import type { Conversation, Message, Topic } from '../domain/chat';
import { sendsInWindow } from '../domain/rateLimit';
import { useChats } from './chatState';
import { commit, repository } from './database';

export function startNewChat(countryIso2: string | null = null) {
  useChats.setState({
    openId: uuid.v4(),
    countryIso2,
    topic: null,
    messages: [],
  });
}

export async function openChat({ id, countryIso2 }: Conversation) {
  const messages = await repository.readMessages(id);
  useChats.setState({ openId: id, countryIso2, topic: null, messages });
}

/** A chat keeps its country, so choosing another starts a new one. */
export function chooseCountry(countryIso2: string | null) {
  const chat = useChats.getState();
  const stored = chat.conversations.find(({ id }) => id === chat.openId);
  const current = stored?.countryIso2 ?? chat.countryIso2;
  if (countryIso2 && current && countryIso2 !== current) {
    startNewChat();
  }
  useChats.setState({ countryIso2, topic: chat.topic });
}

export const chooseTopic = (topic: Topic | null) =>
  useChats.setState({ topic });

/** Reads the list and the open chat. With none open yet, goes on with the latest. */
export async function reloadChats() {
  const [conversations, sends] = await Promise.all([
    repository.readConversations(),
    repository.readSends(),
  ]);
  const { openId } = useChats.getState();
  const latest: Conversation | undefined = conversations[0];
  const id = openId ?? latest?.id ?? uuid.v4();
  const messages = await repository.readMessages(id);
  useChats.setState(now => ({
    loaded: true,
    conversations,
    sends,
    // Another chat may have been opened meanwhile.
    ...(now.openId === openId && { openId: id, messages }),
    ...(!now.openId && { countryIso2: latest?.countryIso2 ?? null }),
  }));
}

const without = <Row extends { id: string }>(rows: Row[], ids: string[]) =>
  rows.filter(row => !ids.includes(row.id));

/** Reads what storing a question, or its outcome, can have changed. */
export async function refreshFrom(question: Message) {
  const id = question.conversationId;
  const [conversation, changed, sends] = await Promise.all([
    repository.readConversation(id),
    repository.readMessagesFrom(question),
    repository.readSends(),
  ]);
  const changedIds = changed.map(message => message.id);
  useChats.setState(old => ({
    sends,
    ...(conversation && {
      conversations: [conversation, ...without(old.conversations, [id])].sort(
        (a, b) => +(a.updatedAt < b.updatedAt) - +(a.updatedAt > b.updatedAt),
      ),
    }),
    ...(old.openId === id && {
      messages: [...without(old.messages, changedIds), ...changed],
    }),
  }));
}

export function deleteChat(id: string) {
  return commit(
    () => repository.deleteConversation(id),
    () => {
      if (useChats.getState().openId === id) {
        startNewChat();
      }
      useChats.setState(old => ({
        conversations: without(old.conversations, [id]),
      }));
    },
  );
}

/** After the clock is set back, stores the sends as of now, so that their hour can run out. */
export function settleFutureSends(now: number) {
  const { sends } = useChats.getState();
  if (sends.some(sentAt => sentAt > now)) {
    useChats.setState({ sends: sendsInWindow(sends, now) });
    void commit(() => repository.settleSends(now));
  }
}
