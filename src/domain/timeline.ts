import { yearOf } from './dates';
import type { Stamp } from './stamp';

/** One visited country's stamps, summed up. */
export interface Visit {
  iso2: string;
  stampCount: number;
  firstDate: string;
}

export interface StampYear {
  year: string;
  stampCount: number;
}

export interface TimelineYear {
  year: string;
  /** First visited that year, in the order of those visits. */
  countries: string[];
}

/** The newest year comes first. */
export function buildTimeline(visits: readonly Visit[]): TimelineYear[] {
  const years = new Map<string, string[]>();
  const inOrder = visits.map(visit => `${visit.firstDate}${visit.iso2}`).sort();
  for (const entry of inOrder) {
    const year = yearOf(entry);
    years.set(year, [...(years.get(year) ?? []), entry.slice(-2)]);
  }
  return [...years].map(([year, countries]) => ({ year, countries })).reverse();
}

/** Stamps in order of date, with each year's name before its first. */
export const withYearHeadings = (stamps: readonly Stamp[]) =>
  stamps.flatMap((stamp, n) => {
    const year = yearOf(stamp.visitDate);
    return n > 0 && stamps[n - 1].visitDate.startsWith(year)
      ? [stamp]
      : [year, stamp];
  });
