import { findDateProblem, type VisitDate } from './dates';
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

/** What the traveller types. */
export interface StampFields {
  visitDate: string;
  note: string;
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
  const dateProblem =
    fields.visitDate === storedDate
      ? null
      : findDateProblem(fields.visitDate, today);
  const noteLength = countCodePoints(tidy(fields.note));
  return {
    dateProblem,
    noteLength,
    valid: !dateProblem && noteLength <= NOTE_LIMIT,
  };
}
