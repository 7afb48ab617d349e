// Which chat is open, and the list of them. Asking is in askAssistant.
import uuid from 'react-native-uuid';
import type { Conversation, Message } from '../domain/chat';
import { sendsInWindow } from '../domain/rateLimit';
import { useChats, type ChatState } from './chatState';
import { commit, repository } from './database';

function showChat(
  openId: string,
  countryIso2: string | null,
  messages: Message[],
) {
  useChats.setState({ openId, countryIso2, messages, topic: null });
}

export function startNewChat(countryIso2: string | null = null) {
  showChat(uuid.v4(), countryIso2, []);
}

export async function openChat({ id, countryIso2 }: Conversation) {
  showChat(id, countryIso2, await repository.readMessages(id));
}

export async function reloadChats() {
  const { openId } = useChats.getState();
  const [conversations, sends, messages] = await Promise.all([
    repository.readConversations(),
    repository.readSends(),
    openId ? repository.readMessages(openId) : [],
  ]);
  // Another chat may have been opened meanwhile.
  useChats.setState(now => ({
    conversations,
    sends,
    ...(now.openId === openId && { messages }),
  }));
}

/** Goes on with the latest chat, unless one has been started already. */
export async function loadChats() {
  await reloadChats();
  const [latest] = useChats.getState().conversations;
  const messages = latest ? await repository.readMessages(latest.id) : [];
  if (!useChats.getState().openId) {
    showChat(latest?.id ?? uuid.v4(), latest?.countryIso2 ?? null, messages);
  }
  useChats.setState({ loaded: true });
}

export function deleteChat(id: string) {
  return commit(async () => {
    await repository.deleteConversation(id);
    if (useChats.getState().openId === id) {
      startNewChat();
    }
    await reloadChats();
  });
}

/** After the clock is set back, stores the sends as of now, so that their hour can run out. */
export function settleFutureSends(now: number) {
  const { sends } = useChats.getState();
  if (sends.some(sentAt => sentAt > now)) {
    const settled = sendsInWindow(sends, now);
    useChats.setState({ sends: settled });
    void commit(() => repository.saveSends(settled));
  }
}

export function setSubject(
  subject: Partial<Pick<ChatState, 'countryIso2' | 'topic'>>,
) {
  useChats.setState(subject);
}
