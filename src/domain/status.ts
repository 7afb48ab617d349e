export const STATUSES = ['visited', 'wish', 'unexplored'] as const;
export type CountryStatus = (typeof STATUSES)[number];

/** Holds the visited and wished countries; every other one is unexplored. */
export type Statuses = ReadonlyMap<string, 'visited' | 'wish'>;

export function deriveStatuses(
  visited: readonly string[],
  wished: readonly string[],
): Statuses {
  const statuses = new Map<string, 'visited' | 'wish'>();
  wished.forEach(iso2 => statuses.set(iso2, 'wish'));
  visited.forEach(iso2 => statuses.set(iso2, 'visited'));
  return statuses;
}

export function statusOf(statuses: Statuses, iso2: string): CountryStatus {
  return statuses.get(iso2) ?? 'unexplored';
}

export function codesWithStatus(statuses: Statuses, wanted: CountryStatus) {
  return [...statuses.keys()]
    .filter(iso2 => statuses.get(iso2) === wanted)
    .sort();
}
