import { reportFailure, showToast } from '../components/common/toast';
import type { Stamp } from '../domain/stamp';
import { i18n } from '../i18n/i18n';
import { deleteStamp } from '../store/journal';

/** Deletes a stamp, says what came of it, and tells whether it is gone. */
export async function deleteAndReport(stamp: Stamp) {
  const deleted = await reportFailure(deleteStamp(stamp));
  if (deleted) {
    showToast(i18n.t('stamps.deleted'));
  }
  return deleted;
}
