// The backup file. It is a released format, described in docs/data.md.
import {
  MESSAGE_LIMIT,
  TITLE_LIMIT,
  type Conversation,
  type Message,
} from '../chat';
import { EARLIEST_DATE, firstDayOf, isDate } from '../dates';
import {
  CONVERSATION,
  isText,
  isTime,
  MESSAGE,
  oneOf,
  orNull,
  STAMP,
  WISH,
  type Check,
  type Shape,
} from '../records';
import { SETTING_CHOICES, type Settings } from '../settings';
import { NOTE_LIMIT, type Stamp, type WishItem } from '../stamp';
import { countCodePoints } from '../text';

export const FORMAT = 'country-visit-tracker-backup';
export const VERSION = 1;
export const SIZE_LIMIT_MB = 50;

const ID_LIMIT = 100;
const DAY_MS = 24 * 60 * 60 * 1000;

/** All that a backup holds, as the tables have it. Each list is in the order of insertion. */
export interface Contents {
  stamps: Stamp[];
  wishes: WishItem[];
  conversations: Conversation[];
  messages: Message[];
  settings: Settings;
}

export type BackupFault =
  | {
      kind:
        | 'unreadable'
        | 'tooLarge'
        | 'empty'
        | 'notUtf8'
        | 'cutOff'
        | 'foreign'
        | 'newer';
    }
  /** `place` is a path into the file, such as `stamps[3].visitDate`. */
  | { kind: 'missingValue'; place: string }
  | { kind: 'badValue' | 'repeated'; place: string; value: unknown };

export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(`The backup is refused: ${fault.kind}`);
  }
}

// SQLite's drivers end a string at a NUL.
const textUpTo =
  (limit: number): Check =>
  value =>
    isText(value) &&
    !value.includes('\0') &&
    (value.length <= limit || countCodePoints(value) <= limit);

const filledUpTo =
  (limit: number): Check =>
  (value, row) =>
    textUpTo(limit)(value, row) && /\S/.test(String(value));

/** Not in the future by any clock that it has met, in any time zone. */
function isVisitDate(value: unknown, row: unknown) {
  const stamp = row as Stamp;
  return (
    isDate(value) &&
    stamp.visitDate >= EARLIEST_DATE &&
    stamp.visitDate === firstDayOf(stamp) &&
    [Date.now(), stamp.createdAt, stamp.updatedAt].some(
      clock => Date.parse(stamp.visitDate) - DAY_MS <= +new Date(clock),
    )
  );
}

const id = filledUpTo(ID_LIMIT);
const times = { createdAt: isTime, updatedAt: isTime };

/** A stored row's checks, and the limits that the app keeps to when it writes one. */
export const ENTRIES = {
  stamp: {
    ...STAMP,
    ...times,
    id,
    visitDate: isVisitDate,
    note: orNull(textUpTo(NOTE_LIMIT)),
  },
  wish: { ...WISH, addedAt: isTime },
  chat: { ...CONVERSATION, ...times, id, title: textUpTo(TITLE_LIMIT) },
  message: {
    id,
    role: MESSAGE.role,
    text: filledUpTo(MESSAGE_LIMIT),
    status: MESSAGE.status,
    countryIso2: MESSAGE.countryIso2,
    topic: MESSAGE.topic,
    createdAt: isTime,
  },
  settings: Object.fromEntries(
    Object.entries(SETTING_CHOICES).map(([name, choices]) => [
      name,
      oneOf(choices),
    ]),
  ),
} satisfies Record<string, Shape>;

/** The fields that the shape names, and no others. One left out is null. */
export function fieldsOf(shape: Shape, row: unknown) {
  const fields: Record<string, unknown> = {};
  for (const name in shape) {
    fields[name] = Object(row)[name] ?? null;
  }
  return fields;
}
