import type { Conversation, Message } from '../chat';
import { findBadField, isTime, type Shape } from '../records';
import type { Settings } from '../settings';
import type { Stamp, WishItem } from '../stamp';
import {
  BackupError,
  ENTRIES,
  fieldsOf,
  FORMAT,
  VERSION,
  type Contents,
} from './format';
import { mapInSlices } from './slices';

const badValue = (place: string, value: unknown) =>
  new BackupError(
    value === null || value === undefined
      ? { kind: 'missingValue', place }
      : { kind: 'badValue', place, value },
  );

/** Read as UTF-8, UTF-16 has a NUL beside each letter, and other encodings have gaps. */
const isMisread = (text: string) =>
  // A gap at the very end is half of a character, where the file was cut.
  text.includes('\0') || text.slice(0, -3).includes('\ufffd');

function parse(text: string) {
  // A byte order mark counts as white space here.
  const json = text.trim();
  if (!json) {
    throw new BackupError({ kind: 'empty' });
  }
  if (!/^[\ufffd\0\s]*\{/.test(json)) {
    throw new BackupError({ kind: 'foreign' });
  }
  if (isMisread(json)) {
    throw new BackupError({ kind: 'notUtf8' });
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError({ kind: 'cutOff' });
  }
}

function readEntry<Row>(shape: Shape, entry: unknown, place: string) {
  const row = fieldsOf(shape, entry);
  const badField = findBadField(shape, row);
  if (badField) {
    throw badValue(`${place}.${badField}`, row[badField]);
  }
  for (const name in shape) {
    // Times are compared as text, so all take one form.
    if (shape[name] === isTime) {
      row[name] = new Date(String(row[name])).toISOString();
    }
  }
  return row as Row;
}

/** Reads lists of one kind of entry, in which no `key` may come twice. */
function listReader<Row>(shape: Shape, key: keyof Row & string) {
  const seen = new Set<unknown>();
  return (list: unknown, place: string) => {
    if (!Array.isArray(list)) {
      throw badValue(place, list);
    }
    return mapInSlices(list, (entry, n) => {
      const row = readEntry<Row>(shape, entry, `${place}[${n}]`);
      const value = row[key];
      if (seen.has(value)) {
        throw new BackupError({
          kind: 'repeated',
          place: `${place}[${n}].${key}`,
          value,
        });
      }
      seen.add(value);
      return row;
    });
  };
}

/** Gives all of the file, or throws a BackupError for its first fault. */
export async function readBackup(text: string): Promise<Contents> {
  const file = parse(text);
  if (file.format !== FORMAT) {
    throw new BackupError({ kind: 'foreign' });
  }
  if (file.version !== VERSION) {
    throw file.version > VERSION
      ? new BackupError({ kind: 'newer' })
      : badValue('version', file.version);
  }
  const readStamps = listReader<Stamp>(ENTRIES.stamp, 'id');
  const readWishes = listReader<WishItem>(ENTRIES.wish, 'countryIso2');
  const readChats = listReader<Conversation>(ENTRIES.chat, 'id');
  const readMessages = listReader<Message>(ENTRIES.message, 'id');
  const contents: Contents = {
    settings: readEntry<Settings>(ENTRIES.settings, file.settings, 'settings'),
    stamps: await readStamps(file.stamps, 'stamps'),
    wishes: await readWishes(file.wishes, 'wishes'),
    conversations: await readChats(file.chats, 'chats'),
    messages: [],
  };
  for (const [n, { id }] of contents.conversations.entries()) {
    const place = `chats[${n}].messages`;
    for (const message of await readMessages(file.chats[n].messages, place)) {
      contents.messages.push({ ...message, conversationId: id });
    }
  }
  return contents;
}
