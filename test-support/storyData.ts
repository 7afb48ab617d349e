// Sample values for stories.
import { COUNTRIES } from '../src/domain/catalogue';
import type { Stamp } from '../src/domain/stamp';
import { deriveStatuses } from '../src/domain/status';

const time = '2025-01-01T12:00:00.000Z';

export const nothing = () => {};

export const NO_STATUSES = deriveStatuses([], []);
export const SOME_STATUSES = deriveStatuses(
  ['FR', 'JP', 'PE', 'AL', 'AU'],
  ['CA', 'AR', 'KE'],
);
export const ALL_VISITED = deriveStatuses(
  COUNTRIES.map(country => country.iso2),
  [],
);

export const STAMPS: Stamp[] = [
  { visitDate: '2024-01-02', note: 'New Year in Lyon' },
  { visitDate: '2023-05-14', note: null },
].map(fields => ({
  ...fields,
  id: fields.visitDate,
  countryIso2: 'FR',
  precision: 'day',
  createdAt: time,
  updatedAt: time,
}));
