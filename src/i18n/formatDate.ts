import type { TFunction } from 'i18next';

// Only the English pattern names the month.
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);

/** Formats YYYY-MM-DD from its digits: by way of a Date, a time zone could move it. */
export function formatDate(t: TFunction, date: string) {
  const [year, month, day] = date.split('-').map(Number);
  return t('common.date', {
    year,
    month,
    day,
    monthName: MONTH_NAMES[month - 1],
  });
}
