import type { Conversation, Message } from '../domain/chat';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { RECENT_LIMIT, type Stamp, type WishItem } from '../domain/stamp';
import type { Repository } from './repository';

// Maps keep the order of insertion, as `seq` does in SQLite.
const emptyTables = () => ({
  stamps: new Map<string, Stamp>(),
  wishes: new Map<string, WishItem>(),
  conversations: new Map<string, Conversation>(),
  messages: new Map<string, Message>(),
  sends: [] as number[],
  settings: DEFAULT_SETTINGS,
});

/** The greatest key first, and among equals the row inserted last. */
function descending<Row>(rows: Map<string, Row>, key: (row: Row) => string) {
  return [...rows.values()]
    .sort((a, b) => Number(key(a) > key(b)) - Number(key(a) < key(b)))
    .reverse();
}

function patch<Row>(rows: Map<string, Row>, id: string, changes: Partial<Row>) {
  const row = rows.get(id);
  if (row) {
    rows.set(id, { ...row, ...changes });
  }
  return Boolean(row);
}

/** The repository without SQLite, for tests. It passes the same contract suite. */
export function createMemoryRepository(): Repository {
  let tables = emptyTables();
  const allStamps = () =>
    descending(tables.stamps, s => s.visitDate + s.createdAt);
  const stampsOf = (iso2: string) =>
    allStamps().filter(s => s.countryIso2 === iso2);

  return {
    async readOverview() {
      const visited = new Set(allStamps().map(stamp => stamp.countryIso2));
      return {
        visits: [...visited].sort().map(iso2 => {
          const stamps = stampsOf(iso2).reverse();
          return {
            iso2,
            stampCount: stamps.length,
            firstDate: stamps[0].visitDate,
          };
        }),
        wishes: descending(tables.wishes, wish => wish.countryIso2).reverse(),
        recent: allStamps().slice(0, RECENT_LIMIT),
        lastSavedDate:
          descending(tables.stamps, s => s.updatedAt)[0]?.visitDate ?? null,
      };
    },
    readStamps: async iso2 => stampsOf(iso2),
    async saveStamp(stamp) {
      const { visitDate, note, updatedAt } = stamp;
      if (!patch(tables.stamps, stamp.id, { visitDate, note, updatedAt })) {
        tables.stamps.set(stamp.id, stamp);
      }
      tables.wishes.delete(stamp.countryIso2);
    },
    async deleteStamp(id) {
      tables.stamps.delete(id);
    },
    async addWish(wish) {
      if (
        !tables.wishes.has(wish.countryIso2) &&
        !stampsOf(wish.countryIso2).length
      ) {
        tables.wishes.set(wish.countryIso2, wish);
      }
    },
    async removeWish(iso2) {
      tables.wishes.delete(iso2);
    },

    readSettings: async () => tables.settings,
    async updateSettings(changes) {
      tables.settings = { ...tables.settings, ...changes };
    },

    readConversations: async () =>
      descending(tables.conversations, c => c.updatedAt),
    readMessages: async conversationId =>
      [...tables.messages.values()].filter(
        m => m.conversationId === conversationId,
      ),
    async saveQuestion(conversation, question, sends) {
      const { id, countryIso2, updatedAt } = conversation;
      if (!patch(tables.conversations, id, { countryIso2, updatedAt })) {
        tables.conversations.set(id, conversation);
      }
      tables.messages.delete(question.id);
      tables.messages.set(question.id, question);
      tables.sends = sends;
    },
    async saveReply(questionId, reply) {
      if (patch(tables.messages, questionId, { status: 'sent' })) {
        tables.messages.set(reply.id, reply);
      }
      patch(tables.conversations, reply.conversationId, {
        updatedAt: reply.createdAt,
      });
    },
    async markFailed(questionId) {
      patch(tables.messages, questionId, { status: 'failed' });
    },
    async deleteConversation(id) {
      tables.conversations.delete(id);
      tables.messages = new Map(
        [...tables.messages].filter(([, m]) => m.conversationId !== id),
      );
    },
    readSends: async () => tables.sends,
    async saveSends(sends) {
      tables.sends = sends;
    },

    async eraseAll() {
      tables = emptyTables();
    },
  };
}
