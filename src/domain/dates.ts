// A visit date is a calendar string, YYYY-MM-DD, and never an instant.
import { parseISO } from 'date-fns/parseISO';

export const EARLIEST_DATE = '1900-01-01';

export const PRECISIONS = ['day', 'month', 'year'] as const;
export type Precision = (typeof PRECISIONS)[number];

/** When a visit was. Known only to the month or the year, it is stored as that period's first day. */
export interface VisitDate {
  visitDate: string;
  precision: Precision;
}

export type DateProblem = 'notADate' | 'tooEarly' | 'future';

/** Noon UTC on that day, for pickers that are told to work in UTC. */
export const toPickerInstant = (date: string) => parseISO(`${date}T12:00:00Z`);
export const fromPickerInstant = (instant: Date) =>
  instant.toISOString().slice(0, 10);

/** A day that the calendar has. Plain arithmetic, since it runs on every stamp read. */
export function isDate(value: unknown) {
  if (typeof value !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(value)) {
    return false;
  }
  const [year, month, day] = value.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
}

export function findDateProblem(
  date: string,
  today: string,
): DateProblem | null {
  if (!isDate(date)) {
    return 'notADate';
  }
  if (date < EARLIEST_DATE) {
    return 'tooEarly';
  }
  return date > today ? 'future' : null;
}

/** While a year is being typed, it has fewer than four digits. */
export const yearOf = (date: string) => date.split('-')[0];
export const monthOf = (date: string) => date.split('-')[1];

/** The date as it is stored: the first day of the period that it is known to. */
export function firstDayOf({ visitDate, precision }: VisitDate) {
  const month = precision === 'month' ? monthOf(visitDate) : '01';
  return precision === 'day' ? visitDate : `${yearOf(visitDate)}-${month}-01`;
}

/** The day on which an instant falls, by the JavaScript engine's time zone. */
export function localDateOf(instant: Date) {
  const day = Date.UTC(
    instant.getFullYear(),
    instant.getMonth(),
    instant.getDate(),
  );
  return fromPickerInstant(new Date(day));
}

export const isSameVisit = (a: VisitDate, b: VisitDate) =>
  a.precision === b.precision && firstDayOf(a) === firstDayOf(b);
