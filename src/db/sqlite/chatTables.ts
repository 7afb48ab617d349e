import { millisecondsInHour } from 'date-fns/constants';
import type { Conversation, Message } from '../../domain/chat';
import { isConversation, isMessage } from '../../domain/records';
import type { SqlDriver, SqlValue, Statement } from '../driver';

/** Reads skip the rows that the app does not understand. */
export interface ChatTables {
  /** The most recently used first. */
  readConversations(): Promise<Conversation[]>;
  readConversation(id: string): Promise<Conversation | undefined>;
  /** The oldest first. */
  readMessages(conversationId: string): Promise<Message[]>;
  /** That message, and those after it in its conversation. */
  readMessagesFrom(message: Message): Promise<Message[]>;
  /**
   * Puts the question last in its conversation, which keeps a country that it has.
   * `sentAt` counts it towards the hourly limit.
   */
  saveQuestion(
    conversation: Conversation,
    question: Message,
    sentAt?: number,
  ): Promise<void>;
  /** Marks the question sent and adds the reply, unless the question is gone. */
  saveReply(questionId: string, reply: Message): Promise<void>;
  markFailed(questionId: string): Promise<void>;
  deleteConversation(id: string): Promise<void>;
  /** The times behind the hourly limit, oldest first. */
  readSends(): Promise<number[]>;
  /** Drops the sends whose hour is over, and brings those in the future back to now. */
  settleSends(now: number): Promise<void>;
}

const CONVERSATION_COLUMNS = 'id, countryIso2, title, createdAt, updatedAt';
const MESSAGE_COLUMNS =
  'id, conversationId, role, text, status, countryIso2, topic, createdAt';
const MESSAGE_PLACES = '?, ?, ?, ?, ?, ?, ?, ?';

const messageValues = (m: Message) => [
  m.id,
  m.conversationId,
  m.role,
  m.text,
  m.status,
  m.countryIso2,
  m.topic,
  m.createdAt,
];

const setStatus = (id: string, status: Message['status']): Statement => [
  'UPDATE messages SET status = ? WHERE id = ?',
  [status, id],
];

const asText = (time: number) => new Date(time).toISOString();

const settleSends = (now: number): Statement[] => [
  ['DELETE FROM sends WHERE sentAt <= ?', [asText(now - millisecondsInHour)]],
  ['UPDATE sends SET sentAt = MIN(sentAt, ?)', [asText(now)]],
];

const addSend = (now: number): Statement[] => [
  ...settleSends(now),
  ['INSERT INTO sends (sentAt) VALUES (?)', [asText(now)]],
];

export function chatTables({ query, transact }: SqlDriver): ChatTables {
  const conversations = async (clause: string, ...params: SqlValue[]) =>
    (
      await query(
        `SELECT ${CONVERSATION_COLUMNS} FROM conversations ${clause}`,
        params,
      )
    ).filter(isConversation);

  const messages = async (condition: string, ...params: SqlValue[]) =>
    (
      await query(
        `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE ${condition} ORDER BY seq`,
        params,
      )
    ).filter(isMessage);

  return {
    readConversations: () => conversations('ORDER BY updatedAt DESC, seq DESC'),

    readConversation: async id => (await conversations('WHERE id = ?', id))[0],

    readMessages: id => messages('conversationId = ?', id),

    readMessagesFrom: ({ id, conversationId }) =>
      messages(
        'conversationId = ? AND seq >= (SELECT seq FROM messages WHERE id = ?)',
        conversationId,
        id,
      ),

    saveQuestion: (
      { id, countryIso2, title, createdAt, updatedAt },
      question,
      sentAt,
    ) =>
      transact([
        [
          'UPDATE conversations SET countryIso2 = COALESCE(countryIso2, ?), updatedAt = ? WHERE id = ?',
          [countryIso2, updatedAt, id],
        ],
        [
          `INSERT OR IGNORE INTO conversations (${CONVERSATION_COLUMNS}) VALUES (?, ?, ?, ?, ?)`,
          [id, countryIso2, title, createdAt, updatedAt],
        ],
        [
          `INSERT OR REPLACE INTO messages (${MESSAGE_COLUMNS}) VALUES (${MESSAGE_PLACES})`,
          messageValues(question),
        ],
        ...(sentAt === undefined ? [] : addSend(sentAt)),
      ]),

    saveReply: (questionId, reply) =>
      transact([
        setStatus(questionId, 'sent'),
        [
          `INSERT OR IGNORE INTO messages (${MESSAGE_COLUMNS}) SELECT ${MESSAGE_PLACES}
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
      return (rows as { sentAt: string }[])
        .map(row => Date.parse(row.sentAt))
        .filter(Number.isFinite);
    },

    settleSends: now => transact(settleSends(now)),
  };
}
