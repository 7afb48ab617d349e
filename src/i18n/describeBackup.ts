import type { TFunction } from 'i18next';
import { SIZE_LIMIT_MB, type BackupFault } from '../domain/backup/format';
import type { MergeSummary } from '../domain/backup/merge';
import { shorten } from '../domain/text';

const VALUE_LIMIT = 40;

type Counts = Partial<
  Record<'stamps' | 'wishes' | 'chats' | 'settings', number>
>;

/** "3 stamps, 1 chat", or nothing when all are zero. */
const listOf = (t: TFunction, counts: Counts) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([what, count]) => t(`backup.${what as keyof Counts}`, { count }))
    .join(t('common.listSeparator'));

export const describeHeld = (t: TFunction, held: Counts) =>
  t('backup.held', {
    list: listOf(t, held) || t('backup.stamps', { count: 0 }),
  });

/** A line for each kind of change. With none, there is nothing to restore. */
export const describeChanges = (t: TFunction, summary: MergeSummary) =>
  (['added', 'updated'] as const).flatMap(change => {
    const list = listOf(t, summary[change]);
    return list ? [t(`backup.${change}`, { list })] : [];
  });

export const describeFault = (t: TFunction, fault: BackupFault) =>
  t(`backup.${fault.kind}`, {
    limit: SIZE_LIMIT_MB,
    place: 'place' in fault ? fault.place : '',
    value:
      'value' in fault ? shorten(JSON.stringify(fault.value), VALUE_LIMIT) : '',
  });
