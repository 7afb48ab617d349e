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

const badValue = (place: string, value: unknown) =>
  new BackupError(
    value === null || value === undefined
      ? { kind: 'missingValue', place }
      : { kind: 'badValue', place, value },
  );

function parse(text: string) {
  // A byte order mark counts as white space here.
  const json = text.trim();
  if (!json) {
    throw new BackupError({ kind: 'empty' });
  }
  // Read as UTF-8, UTF-16 has a NUL beside each letter, and any other encoding has gaps.
  const plain = json.split('\0').join('');
  const looksOurs = /^\ufffd*\s*\{/.test(plain);
  if (looksOurs && (plain !== json || /\ufffd[^\ufffd]/.test(json))) {
    throw new BackupError({ kind: 'notUtf8' });
  }
  try {
    return Object(JSON.parse(json));
  } catch {
    throw new BackupError({ kind: looksOurs ? 'cutOff' : 'foreign' });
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
    return list.map((entry, n) => {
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
export function readBackup(text: string): Contents {
  const file = parse(text);
  if (file.format !== FORMAT) {
    throw new BackupError({ kind: 'foreign' });
  }
  if (file.version !== VERSION) {
    throw file.version > VERSION
      ? new BackupError({ kind: 'newer' })
      : badValue('version', file.version);
  }
  const stamps = listReader<Stamp>(ENTRIES.stamp, 'id')(file.stamps, 'stamps');
  const wishes = listReader<WishItem>(ENTRIES.wish, 'countryIso2')(
    file.wishes,
    'wishes',
  );
  const conversations = listReader<Conversation>(ENTRIES.chat, 'id')(
    file.chats,
    'chats',
  );
  const readMessages = listReader<Message>(ENTRIES.message, 'id');
  return {
    stamps,
    wishes,
    conversations,
    messages: conversations.flatMap(({ id }, n) =>
      readMessages(file.chats[n].messages, `chats[${n}].messages`).map(
        message => ({ ...message, conversationId: id }),
      ),
    ),
    settings: readEntry<Settings>(ENTRIES.settings, file.settings, 'settings'),
  };
}
