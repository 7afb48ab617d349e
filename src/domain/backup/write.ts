import { findBadField, type Shape } from '../records';
import { ENTRIES, fieldsOf, FORMAT, VERSION, type Contents } from './format';

/** A stored row that a restore would refuse is left out, and counted. */
export function writeBackup(stored: Contents, savedAt: Date) {
  let written = 0;
  function entries(shape: Shape, rows: unknown[]) {
    const sound = rows.filter(row => !findBadField(shape, row));
    written += sound.length;
    return sound.map(row => fieldsOf(shape, row));
  }

  const { stamps, wishes, conversations, messages, settings } = stored;
  const byChat = new Map<unknown, unknown[]>(
    conversations.map(chat => [chat.id, []]),
  );
  messages.forEach(message =>
    byChat.get(message.conversationId)?.push(message),
  );
  const file = {
    format: FORMAT,
    version: VERSION,
    savedAt,
    settings,
    stamps: entries(ENTRIES.stamp, stamps),
    wishes: entries(ENTRIES.wish, wishes),
    chats: entries(ENTRIES.chat, conversations).map(chat => ({
      ...chat,
      messages: entries(ENTRIES.message, byChat.get(chat.id) ?? []),
    })),
  };
  return {
    // The reader takes a bare replacement character for a sign of the wrong encoding.
    text: `${JSON.stringify(file, null, 2).replace(/\ufffd/g, '\\ufffd')}\n`,
    leftOut:
      stamps.length +
      wishes.length +
      conversations.length +
      messages.length -
      written,
  };
}
