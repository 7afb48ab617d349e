import { create } from 'zustand';
import type { Conversation, Message, Topic } from '../domain/chat';
import type { Pause } from '../domain/rateLimit';

export interface ChatState {
  /** Chats are read when the Assistant is built, not at launch. */
  loaded: boolean;
  conversations: Conversation[];
  sends: number[];
  /** The chat on screen. A new one has an id, and no row until its first question. */
  openId: string | null;
  messages: Message[];
  /** What the next question is about. */
  countryIso2: string | null;
  topic: Topic | null;
  /** The question being answered in each chat, by the chat's id. */
  awaiting: Record<string, string | undefined>;
  /** Replies that arrived and could not be stored, by their questions' ids, for Retry. */
  unsavedReplies: Record<string, string | undefined>;
  /** The wait that the relay last asked for. */
  relayPause: Pause | null;
}

export const useChats = create<ChatState>(() => ({
  loaded: false,
  conversations: [],
  sends: [],
  openId: null,
  messages: [],
  countryIso2: null,
  topic: null,
  awaiting: {},
  unsavedReplies: {},
  relayPause: null,
}));

export const resetChats = () => useChats.setState(useChats.getInitialState());
