import type { TFunction } from 'i18next';
import type { Precision, VisitDate } from '../domain/dates';

// Only the English pattern names the month.
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);

const PATTERNS = {
  day: 'common.date',
  month: 'stamps.monthPattern',
  year: 'stamps.yearPattern',
} as const;

/** Formats YYYY-MM-DD from its digits: by way of a Date, a time zone could move it. */
export function formatDate(
  t: TFunction,
  date: string,
  precision: Precision = 'day',
) {
  const [year, month, day] = date.split('-').map(Number);
  return t(PATTERNS[precision], {
    year,
    month,
    day,
    monthName: MONTH_NAMES[month - 1],
  });
}

/** A month by itself, from its two digits. */
export const formatMonth = (t: TFunction, digits: string) =>
  t('stamps.monthAlone', {
    month: Number(digits),
    monthName: MONTH_NAMES[Number(digits) - 1],
  });

/** "14 May 2023", "May 2023" or "2023", as closely as the visit is known. */
export const formatVisit = (t: TFunction, visit: VisitDate) =>
  formatDate(t, visit.visitDate, visit.precision);
