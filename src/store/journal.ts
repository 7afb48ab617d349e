// Stamps and wishes. The state is only ever what was read back from the database.
import { shallow } from 'zustand/shallow';
import type { Overview } from '../db/sqlite/journalTables';
import { firstDayOf } from '../domain/dates';
import {
  checkStamp,
  editTime,
  type Stamp,
  type StampFields,
  type WishItem,
} from '../domain/stamp';
import { deriveStatuses, statusOf, type Statuses } from '../domain/status';
import { tidy } from '../domain/text';
import { createInSight } from './createInSight';
import { commit, repository } from './database';
import { keepUnchanged } from './keepUnchanged';
import { stopSelecting } from './selection';
import { today } from './today';

/** A country's entry in `visits` is a new object exactly when its stamps may have changed. */
interface Journal extends Overview {
  statuses: Statuses;
  /** A country's first stamp that the map has yet to mark. */
  justEarned: string | null;
}

export const useJournal = createInSight<Journal>(() => ({
  visits: [],
  wishes: [],
  recent: [],
  lastAdded: null,
  statuses: new Map(),
  justEarned: null,
}));

function show(changes: Partial<Omit<Journal, 'statuses'>>) {
  useJournal.setState(old => {
    const { visits, wishes, justEarned } = { ...old, ...changes };
    const statuses = deriveStatuses(
      visits.map(visit => visit.iso2),
      wishes.map(wish => wish.countryIso2),
    );
    return {
      ...changes,
      // The same object while no status changes, so that the map has nothing to redraw.
      statuses: shallow(old.statuses, statuses) ? old.statuses : statuses,
      justEarned:
        statuses.get(justEarned ?? '') === 'visited' ? justEarned : null,
    };
  });
}

export async function loadJournal() {
  show({ ...(await repository.readOverview()), justEarned: null });
  stopSelecting();
}

const withWishesOf = (codes: readonly string[], read: WishItem[]) => [
  ...useJournal
    .getState()
    .wishes.filter(wish => !codes.includes(wish.countryIso2)),
  ...read,
];

async function reloadCountries(codes: readonly string[]) {
  const read = await repository.readOverview(codes);
  const { visits, recent, statuses, justEarned } = useJournal.getState();
  show({
    lastAdded: read.lastAdded,
    recent: keepUnchanged(recent, read.recent),
    visits: [
      ...visits.filter(visit => !codes.includes(visit.iso2)),
      ...read.visits,
    ],
    wishes: withWishesOf(codes, read.wishes),
    justEarned:
      read.visits.find(visit => statuses.get(visit.iso2) !== 'visited')?.iso2 ??
      justEarned,
  });
}

/** The id is fixed when the sheet opens, so that saving again writes the same stamp. */
export type StampTarget = Pick<Stamp, 'id' | 'countryIso2'>;

/** Gives every target the same date and note, all or none. `stored` is the stamp being edited. */
export async function saveStamps(
  targets: readonly StampTarget[],
  fields: StampFields,
  stored?: Stamp,
) {
  if (!checkStamp(fields, today(), stored?.visitDate).valid) {
    return 'invalid';
  }
  const codes = targets.map(target => target.countryIso2);
  const { statuses } = useJournal.getState();
  const now = new Date();
  const stamps = targets.map(target => {
    const stamp = {
      ...target,
      visitDate: firstDayOf(fields),
      precision: fields.precision,
      note: tidy(fields.note) || null,
      createdAt: now.toISOString(),
    };
    return {
      ...stamp,
      updatedAt: stored ? editTime(stored, stamp, now) : stamp.createdAt,
    };
  });
  const saved = await commit(
    () => repository.saveStamps(stamps),
    () => reloadCountries(stored ? [...codes, stored.countryIso2] : codes),
  );
  if (!saved) {
    return 'failed';
  }
  return codes.some(iso2 => statuses.get(iso2) === 'wish')
    ? 'moved'
    : 'stamped';
}

export function deleteStamp({ id, countryIso2 }: Stamp) {
  return commit(
    () => repository.deleteStamp(id),
    () => reloadCountries([countryIso2]),
  );
}

export function setWish(iso2: string, wished: boolean) {
  const addedAt = new Date().toISOString();
  return commit(
    () =>
      wished
        ? repository.addWish({ countryIso2: iso2, addedAt })
        : repository.removeWish(iso2),
    async () => {
      const read = await repository.readWishes([iso2]);
      show({ wishes: withWishesOf([iso2], read) });
    },
  );
}

export const clearJustEarned = () => useJournal.setState({ justEarned: null });

export const useStatus = (iso2: string) =>
  useJournal(state => statusOf(state.statuses, iso2));

export const useVisit = (iso2: string) =>
  useJournal(state => state.visits.find(visit => visit.iso2 === iso2));
