import { readLastView, writeLastView } from '../db/lastView';
import type { Place } from '../domain/map/framing';

/** Where the map opens, or null for the traveller's part of the world. */
export let lastView: Place | null = null;

// Without it the map merely opens elsewhere, so a failure is of no concern.
const ignore = () => null;

export async function loadLastView() {
  lastView = await readLastView().catch(ignore);
}

/** Null forgets it. */
export function keepLastView(view: Place | null) {
  lastView = view;
  return writeLastView(view).catch(ignore);
}
