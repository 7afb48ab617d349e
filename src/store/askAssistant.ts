import uuid from 'react-native-uuid';
import { assistantClient } from '../api/assistantClient';
import type { AssistantRequest } from '../api/contract';
import { RelayLimited } from '../api/relayClient';
import { findCountry } from '../domain/catalogue';
import {
  HISTORY_LIMIT,
  isSendable,
  titleFor,
  type Message,
} from '../domain/chat';
import type { Language } from '../domain/language';
import { secondsLeftIn, secondsUntilNextSend } from '../domain/rateLimit';
import { codesWithStatus } from '../domain/status';
import { tidy } from '../domain/text';
import { chooseTopic, refreshFrom } from './chats';
import { useChats } from './chatState';
import { commit, repository } from './database';
import { useJournal } from './journal';

export const isAssistantSetUp = assistantClient !== null;

export interface Asking {
  language: Language;
  /** Called if the question cannot be stored, or later its reply. */
  onSaveFailed: () => void;
}

/** All that leaves the device: no id, date or note. */
function buildRequest(question: Message, language: Language): AssistantRequest {
  const { statuses } = useJournal.getState();
  const { messages } = useChats.getState();
  return {
    country: findCountry(question.countryIso2)?.names.en ?? null,
    topic: question.topic,
    messages: [...messages.filter(({ id }) => id !== question.id), question]
      .slice(-HISTORY_LIMIT)
      .map(({ role, text }) => ({ role, text })),
    language,
    visited: codesWithStatus(statuses, 'visited'),
    wish: codesWithStatus(statuses, 'wish'),
  };
}

function note(
  list: 'awaiting' | 'unsavedReplies',
  id: string,
  value: string | undefined,
) {
  useChats.setState(old => ({ [list]: { ...old[list], [id]: value } }));
}

/** Nothing if the assistant could not answer. */
async function fetchReply(request: AssistantRequest) {
  try {
    return (await assistantClient?.send(request))?.text;
  } catch (error) {
    if (error instanceof RelayLimited) {
      const relayPause = { from: Date.now(), seconds: error.seconds };
      useChats.setState({ relayPause });
    }
  }
}

async function answer(
  question: Message,
  request: AssistantRequest,
  { onSaveFailed }: Asking,
) {
  const { id, conversationId } = question;
  const refresh = () => refreshFrom(question);
  const text =
    useChats.getState().unsavedReplies[id] ?? (await fetchReply(request));
  if (text === undefined) {
    // If this write fails too, the question reads as failed all the same.
    await commit(() => repository.markFailed(id), refresh);
  } else {
    const reply: Message = {
      id: uuid.v4(),
      conversationId,
      role: 'assistant',
      text,
      status: 'sent',
      countryIso2: null,
      topic: null,
      createdAt: new Date().toISOString(),
    };
    const saved = await commit(() => repository.saveReply(id, reply), refresh);
    note('unsavedReplies', id, saved ? undefined : text);
    if (!saved) {
      onSaveFailed();
    }
  }
  note('awaiting', conversationId, undefined);
}

type Question = Pick<
  Message,
  'id' | 'conversationId' | 'text' | 'countryIso2' | 'topic'
>;

/** Resolves to whether the question was stored. Its reply follows. */
async function send(fields: Question, asking: Asking, sentAt?: number) {
  const { id, conversationId, text, countryIso2 } = fields;
  const { awaiting, relayPause } = useChats.getState();
  if (
    !isAssistantSetUp ||
    awaiting[conversationId] ||
    secondsLeftIn(relayPause, Date.now()) > 0
  ) {
    return false;
  }
  const now = new Date().toISOString();
  const question: Message = {
    ...fields,
    role: 'user',
    status: 'sending',
    createdAt: now,
  };
  const conversation = {
    id: conversationId,
    countryIso2,
    title: titleFor(text),
    createdAt: now,
    updatedAt: now,
  };
  // Before the write, during which another chat may be opened.
  const request = buildRequest(question, asking.language);

  note('awaiting', conversationId, id);
  const saved = await commit(
    () => repository.saveQuestion(conversation, question, sentAt),
    () => refreshFrom(question),
  );
  if (saved) {
    void answer(question, request, asking);
  } else {
    note('awaiting', conversationId, undefined);
    asking.onSaveFailed();
  }
  return saved;
}

/** Asks in the open chat, and resolves to whether the question was stored. */
export async function askAssistant(text: string, asking: Asking) {
  const { openId, countryIso2, topic, sends } = useChats.getState();
  const now = Date.now();
  if (!openId || !isSendable(text) || secondsUntilNextSend(sends, now) > 0) {
    return false;
  }
  const question = {
    id: uuid.v4(),
    conversationId: openId,
    text: tidy(text),
    countryIso2,
    topic,
  };
  const saved = await send(question, asking, now);
  // A topic is for one question. One chosen during the write is for the next.
  const chat = useChats.getState();
  if (saved && chat.openId === openId && chat.topic === topic) {
    chooseTopic(null);
  }
  return saved;
}

/** Asks the same again, about its own country and topic. The hourly limit counts it once. */
export const retryQuestion = (question: Message, asking: Asking) =>
  send(question, asking);
