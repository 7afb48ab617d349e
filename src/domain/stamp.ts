import {
  findDateProblem,
  firstDayOf,
  isSameVisit,
  type VisitDate,
} from './dates';
import { countCodePoints, tidy } from './text';

/** In code points. */
export const NOTE_LIMIT = 280;
export const RECENT_LIMIT = 10;

export interface Stamp extends VisitDate {
  id: string;
  countryIso2: string;
  note: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface WishItem {
  countryIso2: string;
  addedAt: string;
}

/** At most one of these. With none, every stamp. */
export interface StampFilter {
  id?: string;
  iso2?: string;
  year?: string;
}

/** What the traveller types. The date keeps its day until it is saved, whatever the precision. */
export interface StampFields extends VisitDate {
  note: string;
}

/**
 * When a stamp was last edited, once it is saved as `next`. A restore keeps the later of two
 * copies, so saving no change must not count, and an edit must outdate what it replaces
 * even if this clock is behind.
 */
export function editTime(
  stored: Stamp,
  next: Omit<Stamp, 'createdAt' | 'updatedAt'>,
  now: Date,
) {
  const unchanged =
    next.countryIso2 === stored.countryIso2 &&
    next.note === stored.note &&
    isSameVisit(next, stored);
  const justAfter = new Date(Date.parse(stored.updatedAt) + 1);
  return unchanged
    ? stored.updatedAt
    : (justAfter > now ? justAfter : now).toISOString();
}

/**
 * `storedDate` is the date of the stamp being edited. Left alone it is always
 * valid, so flying west over the date line locks no note.
 */
export function checkStamp(
  fields: StampFields,
  today: string,
  storedDate?: string,
) {
  const date = firstDayOf(fields);
  const dateProblem = date === storedDate ? null : findDateProblem(date, today);
  const noteLength = countCodePoints(tidy(fields.note));
  return {
    dateProblem,
    noteLength,
    valid: !dateProblem && noteLength <= NOTE_LIMIT,
  };
}
