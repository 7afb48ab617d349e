import type { Conversation, Message } from '../domain/chat';
import type { Settings } from '../domain/settings';
import type { Stamp, WishItem } from '../domain/stamp';
import type { Visit } from '../domain/timeline';

/** All that the tabs show. Its size does not grow with the number of stamps. */
export interface Overview {
  /** In the order of their codes, as are the wishes. */
  visits: Visit[];
  wishes: WishItem[];
  recent: Stamp[];
  lastSavedDate: string | null;
}

/**
 * Every write is atomic and can be repeated with the same result. Stamps come
 * newest first: by visit date, then creation time, then insertion.
 */
export interface Repository {
  readOverview(): Promise<Overview>;
  readStamps(iso2: string): Promise<Stamp[]>;
  /** Adds the stamp, or edits the one with its id, and drops the country's wish. */
  saveStamp(stamp: Stamp): Promise<void>;
  deleteStamp(id: string): Promise<void>;
  /** Does nothing for a visited country. */
  addWish(wish: WishItem): Promise<void>;
  removeWish(iso2: string): Promise<void>;

  readSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;

  /** The most recently used first. */
  readConversations(): Promise<Conversation[]>;
  /** The oldest first. */
  readMessages(conversationId: string): Promise<Message[]>;
  /** Puts the question last in its conversation, and stores the send times with it. */
  saveQuestion(
    conversation: Conversation,
    question: Message,
    sends: number[],
  ): Promise<void>;
  /** Marks the question sent and adds the reply, unless the question is gone. */
  saveReply(questionId: string, reply: Message): Promise<void>;
  markFailed(questionId: string): Promise<void>;
  deleteConversation(id: string): Promise<void>;
  /** The times behind the hourly limit, oldest first. */
  readSends(): Promise<number[]>;
  saveSends(sends: number[]): Promise<void>;

  eraseAll(): Promise<void>;
}
