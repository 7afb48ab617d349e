/** One visited country's stamps, summed up. */
export interface Visit {
  iso2: string;
  stampCount: number;
  firstDate: string;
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
    const year = entry.slice(0, 4);
    years.set(year, [...(years.get(year) ?? []), entry.slice(-2)]);
  }
  return [...years].map(([year, countries]) => ({ year, countries })).reverse();
}
