import { COUNTRIES, type Country } from './catalogue';
import type { Settings } from './settings';
import type { Statuses } from './status';

export type PickerOptions = Pick<
  Settings,
  'pickerContinent' | 'pickerExcludeVisited'
>;

export function eligibleCountries(options: PickerOptions, statuses: Statuses) {
  return COUNTRIES.filter(
    ({ iso2, continent }) =>
      ['any', continent].includes(options.pickerContinent) &&
      !(options.pickerExcludeVisited && statuses.get(iso2) === 'visited'),
  );
}

/** Uniform over the eligible, less the previous pick when there is a choice. */
export function drawCountry(
  eligible: readonly Country[],
  previous: Country | undefined,
  random: () => number,
): Country | undefined {
  const pool =
    eligible.length > 1 ? eligible.filter(c => c !== previous) : eligible;
  return pool[Math.floor(random() * pool.length)];
}
