import type { Conversation, Message } from '../../domain/chat';
import type { SqlDriver, Statement } from '../driver';

export interface ChatTables {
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
}

const CONVERSATION_COLUMNS = 'id, countryIso2, title, createdAt, updatedAt';
const MESSAGE_COLUMNS =
  'id, conversationId, role, text, status, countryIso2, topic, createdAt';

const messageValues = (m: Message) => [
  m.id,
  m.conversationId,
  m.role,
  m.text,
  m.status,
  m.countryIso2 ?? null,
  m.topic ?? null,
  m.createdAt,
];

const setStatus = (id: string, status: Message['status']): Statement => [
  'UPDATE messages SET status = ? WHERE id = ?',
  [status, id],
];

const replaceSends = (sends: number[]): Statement[] => [
  ['DELETE FROM sends'],
  ...sends.map((sentAt): Statement => [
    'INSERT INTO sends (sentAt) VALUES (?)',
    [new Date(sentAt).toISOString()],
  ]),
];

export function chatTables({ query, transact }: SqlDriver): ChatTables {
  return {
    readConversations: () =>
      query(
        `SELECT ${CONVERSATION_COLUMNS} FROM conversations ORDER BY updatedAt DESC, seq DESC`,
      ) as Promise<Conversation[]>,

    readMessages: conversationId =>
      query(
        `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE conversationId = ? ORDER BY seq`,
        [conversationId],
      ) as Promise<Message[]>,

    saveQuestion: (
      { id, countryIso2, title, createdAt, updatedAt },
      question,
      sends,
    ) =>
      transact([
        [
          'UPDATE conversations SET countryIso2 = ?, updatedAt = ? WHERE id = ?',
          [countryIso2, updatedAt, id],
        ],
        [
          `INSERT OR IGNORE INTO conversations (${CONVERSATION_COLUMNS}) VALUES (?, ?, ?, ?, ?)`,
          [id, countryIso2, title, createdAt, updatedAt],
        ],
        [
          `INSERT OR REPLACE INTO messages (${MESSAGE_COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
          messageValues(question),
        ],
        ...replaceSends(sends),
      ]),

    saveReply: (questionId, reply) =>
      transact([
        setStatus(questionId, 'sent'),
        [
          `INSERT OR IGNORE INTO messages (${MESSAGE_COLUMNS}) SELECT ?, ?, ?, ?, ?, ?, ?, ?
           WHERE EXISTS (SELECT 1 FROM messages WHERE id = ?)`,
          [...messageValues(reply), questionId],
        ],
        [
          'UPDATE conversations SET updatedAt = ? WHERE id = ?',
          [reply.createdAt, reply.conversationId],
        ],
      ]),

    markFailed: questionId => transact([setStatus(questionId, 'failed')]),

    deleteConversation: id =>
      transact([['DELETE FROM conversations WHERE id = ?', [id]]]),

    async readSends() {
      const rows = await query('SELECT sentAt FROM sends ORDER BY sentAt');
      return (rows as { sentAt: string }[]).map(row => Date.parse(row.sentAt));
    },

    saveSends: sends => transact(replaceSends(sends)),
  };
}
