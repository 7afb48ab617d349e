// What a stored row must be for the app to show it. Any other is kept, and skipped.
import { findCountry } from './catalogue';
import {
  MESSAGE_STATUSES,
  ROLES,
  TOPICS,
  type Conversation,
  type Message,
} from './chat';
import { isDate, PRECISIONS } from './dates';
import type { Stamp, WishItem } from './stamp';

export type Check = (value: unknown, row: unknown) => boolean;
/** A check for each field. */
export type Shape = Record<string, Check>;

export const isText = (value: unknown) => typeof value === 'string';
export const oneOf =
  (choices: readonly unknown[]): Check =>
  value =>
    choices.includes(value);
export const orNull =
  (check: Check): Check =>
  (value, row) =>
    value === null || check(value, row);

const isCountryCode = (value: unknown) =>
  isText(value) && findCountry(value) !== undefined;

/** ISO 8601, with its zone. */
export const isTime = (value: unknown) =>
  isText(value) &&
  /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/.test(value) &&
  !Number.isNaN(Date.parse(value));

export const STAMP = {
  id: isText,
  countryIso2: isCountryCode,
  precision: oneOf(PRECISIONS),
  visitDate: isDate,
  note: orNull(isText),
  createdAt: isText,
  updatedAt: isText,
};

export const WISH = { countryIso2: isCountryCode, addedAt: isText };

export const CONVERSATION = {
  id: isText,
  countryIso2: orNull(isCountryCode),
  title: isText,
  createdAt: isText,
  updatedAt: isTime,
};

export const MESSAGE = {
  id: isText,
  conversationId: isText,
  role: oneOf(ROLES),
  text: isText,
  status: oneOf(MESSAGE_STATUSES),
  countryIso2: orNull(isCountryCode),
  topic: orNull(oneOf(TOPICS)),
  createdAt: isText,
};

export function findBadField(shape: Shape, row: unknown) {
  const fields = Object(row);
  for (const field in shape) {
    if (!shape[field](fields[field], row)) {
      return field;
    }
  }
}

const fits =
  <Row>(shape: Shape) =>
  (row: unknown): row is Row =>
    findBadField(shape, row) === undefined;

export const isStamp = fits<Stamp>(STAMP);
export const isWish = fits<WishItem>(WISH);
export const isConversation = fits<Conversation>(CONVERSATION);
export const isMessage = fits<Message>(MESSAGE);
