import uuid from 'react-native-uuid';
import { assistantClient } from '../api/assistantClient';
import type { AssistantRequest } from '../api/contract';
import { findCountry } from '../domain/catalogue';
import {
  HISTORY_LIMIT,
  isSendable,
  titleFor,
  type Message,
} from '../domain/chat';
import type { Language } from '../domain/language';
import { secondsUntilNextSend, sendsInWindow } from '../domain/rateLimit';
import { codesWithStatus } from '../domain/status';
import { tidy } from '../domain/text';
import { reloadChats } from './chats';
import { useChats, type ChatState } from './chatState';
import { commit, repository } from './database';
import { useJournal } from './journal';

export const isAssistantSetUp = assistantClient !== null;

/** All that leaves the device: no id, date or note. */
function buildRequest(
  chat: ChatState,
  question: Message,
  language: Language,
): AssistantRequest {
  const { statuses } = useJournal.getState();
  return {
    country: findCountry(chat.countryIso2)?.names.en ?? null,
    topic: chat.topic,
    messages: [
      ...chat.messages.filter(message => message.status === 'sent'),
      question,
    ]
      .slice(-HISTORY_LIMIT)
      .map(({ role, text }) => ({ role, text })),
    language,
    visited: codesWithStatus(statuses, 'visited'),
    wish: codesWithStatus(statuses, 'wish'),
  };
}

function setAwaiting(conversationId: string, questionId: string | undefined) {
  useChats.setState(old => ({
    awaiting: { ...old.awaiting, [conversationId]: questionId },
  }));
}

async function storeOutcome(
  { id, conversationId }: Message,
  replyText: string | undefined,
) {
  await commit(async () => {
    await (replyText === undefined
      ? repository.markFailed(id)
      : repository.saveReply(id, {
          id: uuid.v4(),
          conversationId,
          role: 'assistant',
          text: replyText,
          status: 'sent',
          countryIso2: null,
          topic: null,
          createdAt: new Date().toISOString(),
        }));
    await reloadChats();
  });
  setAwaiting(conversationId, undefined);
}

/**
 * Asks in the open chat, and resolves once the question is stored; the reply follows.
 * Asking again with the same id is a retry, which reuses the message.
 */
export async function askAssistant(
  draft: Pick<Message, 'id' | 'text'>,
  language: Language,
) {
  const chat = useChats.getState();
  const { openId, countryIso2 } = chat;
  const now = new Date();
  if (
    !assistantClient ||
    !openId ||
    chat.awaiting[openId] ||
    !isSendable(draft.text) ||
    secondsUntilNextSend(chat.sends, +now) > 0
  ) {
    return 'blocked';
  }
  const stampedAt = now.toISOString();
  const question: Message = {
    id: draft.id,
    conversationId: openId,
    role: 'user',
    text: tidy(draft.text),
    status: 'sending',
    countryIso2,
    topic: chat.topic,
    createdAt: stampedAt,
  };
  const title = titleFor(question.text);

  setAwaiting(openId, question.id);
  const saved = await commit(async () => {
    await repository.saveQuestion(
      {
        id: openId,
        countryIso2,
        title,
        createdAt: stampedAt,
        updatedAt: stampedAt,
      },
      question,
      [...sendsInWindow(chat.sends, +now), +now],
    );
    await reloadChats();
  });
  if (!saved) {
    setAwaiting(openId, undefined);
    return 'failed';
  }
  assistantClient.send(buildRequest(chat, question, language)).then(
    reply => storeOutcome(question, reply.text),
    () => storeOutcome(question, undefined),
  );
  return 'asked';
}
