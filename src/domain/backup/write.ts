import { findBadField, type Shape } from '../records';
import { ENTRIES, fieldsOf, FORMAT, VERSION, type Contents } from './format';
import { mapInSlices } from './slices';

/** A stored row that a restore would refuse is left out, and counted. */
export async function writeBackup(stored: Contents, savedAt: Date) {
  let written = 0;
  async function entries(shape: Shape, rows: unknown[]) {
    const checked = await mapInSlices(rows, row =>
      findBadField(shape, row) ? null : fieldsOf(shape, row),
    );
    const sound = checked.filter(entry => entry !== null);
    written += sound.length;
    return sound;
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
    stamps: await entries(ENTRIES.stamp, stamps),
    wishes: await entries(ENTRIES.wish, wishes),
    chats: await entries(ENTRIES.chat, conversations),
  };
  for (const chat of file.chats) {
    chat.messages = await entries(ENTRIES.message, byChat.get(chat.id) ?? []);
  }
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
