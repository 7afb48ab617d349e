// A sample chat for stories.
import type { Conversation, Message } from '../src/domain/chat';

const time = '2025-01-01T12:00:00.000Z';

export const CONVERSATION: Conversation = {
  id: 'chat',
  countryIso2: 'PE',
  title: 'Best time to visit Peru?',
  createdAt: time,
  updatedAt: time,
};

export const QUESTION: Message = {
  id: 'question',
  conversationId: CONVERSATION.id,
  role: 'user',
  text: CONVERSATION.title,
  status: 'sent',
  countryIso2: 'PE',
  topic: 'bestTime',
  createdAt: time,
};

export const REPLY: Message = {
  ...QUESTION,
  id: 'reply',
  role: 'assistant',
  text: 'This is a sample reply.',
  countryIso2: null,
  topic: null,
};
