import type { Conversation, Message } from '../chat';
import { isConversation, isMessage, isStamp, isWish } from '../records';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import type { Stamp, WishItem } from '../stamp';
import type { Contents } from './format';

interface Changes<Row> {
  added: Row[];
  /** Each takes the place of the stored row with its id. */
  updated: Row[];
}

export interface Merge {
  stamps: Changes<Stamp>;
  conversations: Changes<Conversation>;
  /** Each goes last in its chat, as a question that is asked again does. */
  messages: Message[];
  wishes: WishItem[];
  /** The wished countries that the backup's stamps make visited. */
  fulfilled: string[];
  settings: Partial<Settings>;
}

/** A stored row that cannot be shown always gives way. */
function compare<Row extends { id: string }>(
  stored: Row[],
  incoming: Row[],
  isSound: (row: unknown) => boolean,
  isLater: (theirs: Row, ours: Row) => boolean,
) {
  const byId = new Map(stored.map(row => [row.id, row]));
  const winners = incoming.filter(row => {
    const ours = byId.get(row.id);
    return !ours || isLater(row, ours) || !isSound(ours);
  });
  return {
    winners,
    added: winners.filter(row => !byId.has(row.id)),
    updated: winners.filter(row => byId.has(row.id)),
  };
}

const editedLater = (
  theirs: { updatedAt: string },
  ours: { updatedAt: string },
) => theirs.updatedAt > ours.updatedAt;

const answeredSince = (theirs: Message, ours: Message) =>
  theirs.status === 'sent' && ours.status !== 'sent';

/** A setting that the traveller has changed here stays. */
function settingsToTake(ours: Settings, theirs: Settings) {
  const names = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];
  return Object.fromEntries(
    names
      .filter(
        name =>
          ours[name] === DEFAULT_SETTINGS[name] && theirs[name] !== ours[name],
      )
      .map(name => [name, theirs[name]]),
  );
}

/** What restoring `backup` changes in `stored`. */
export function planMerge(stored: Contents, backup: Contents): Merge {
  const stamps = compare(stored.stamps, backup.stamps, isStamp, editedLater);
  const replaced = new Set(stamps.updated.map(stamp => stamp.id));
  const visited = new Set(
    stored.stamps
      .filter(stamp => !replaced.has(stamp.id) && isStamp(stamp))
      .concat(stamps.winners)
      .map(stamp => stamp.countryIso2),
  );
  const wished = stored.wishes.filter(isWish).map(wish => wish.countryIso2);
  return {
    stamps,
    conversations: compare(
      stored.conversations,
      backup.conversations,
      isConversation,
      editedLater,
    ),
    messages: compare(
      stored.messages,
      backup.messages,
      isMessage,
      answeredSince,
    ).winners,
    wishes: backup.wishes.filter(
      ({ countryIso2 }) =>
        !visited.has(countryIso2) && !wished.includes(countryIso2),
    ),
    fulfilled: wished.filter(iso2 => visited.has(iso2)),
    settings: settingsToTake(stored.settings, backup.settings),
  };
}

export const countHeld = (backup: Contents) => ({
  stamps: backup.stamps.length,
  wishes: backup.wishes.length,
  chats: backup.conversations.length,
});

export type MergeSummary = ReturnType<typeof summarise>;

/** The counts that the traveller is told before restoring. */
export function summarise(backup: Contents, merge: Merge) {
  const addedChats = merge.conversations.added.length;
  const changedChats = new Set([
    ...merge.conversations.added.map(chat => chat.id),
    ...merge.conversations.updated.map(chat => chat.id),
    ...merge.messages.map(message => message.conversationId),
  ]);
  return {
    held: countHeld(backup),
    added: {
      stamps: merge.stamps.added.length,
      wishes: merge.wishes.length,
      chats: addedChats,
    },
    updated: {
      stamps: merge.stamps.updated.length,
      chats: changedChats.size - addedChats,
      settings: Object.keys(merge.settings).length,
    },
  };
}
