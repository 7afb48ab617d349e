import { showSaveFailed, showToast } from '../../../components/common/toast';
import { formatPercent, measureProgress } from '../../../domain/progress';
import type { Stamp, StampFields } from '../../../domain/stamp';
import { i18n } from '../../../i18n/i18n';
import {
  saveStamps,
  useJournal,
  type StampTarget,
} from '../../../store/journal';

/** The new total, if the countries visited are no longer those of `before`. */
function describeEarned(before: unknown) {
  const { statuses } = useJournal.getState();
  if (statuses !== before) {
    const { visited, total, percent } = measureProgress(statuses);
    return i18n.t('stamps.earned', {
      visited,
      total,
      percent: formatPercent(percent),
    });
  }
}

/** Saves, says what came of it, and tells whether it was stored. */
export async function saveAndReport(
  targets: readonly StampTarget[],
  fields: StampFields,
  { stored, toast }: { stored?: Stamp; toast?: string } = {},
) {
  const before = useJournal.getState().statuses;
  const outcome = await saveStamps(targets, fields, stored);
  if (outcome === 'failed') {
    showSaveFailed();
  }
  if (outcome === 'failed' || outcome === 'invalid') {
    return false;
  }
  showToast(
    toast ?? i18n.t(`stamps.${outcome}`),
    'success',
    describeEarned(before),
  );
  return true;
}
