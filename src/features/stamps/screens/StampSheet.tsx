import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { DeleteStampDialog } from '../../../components/common/DeleteStampDialog';
import { getCountry } from '../../../domain/catalogue';
import { useJournal } from '../../../store/journal';
import type { ScreenProps } from '../../../types/routes';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useStampForm } from '../hooks/useStampForm';
import { StampSheetView } from './StampSheet.view';

export function StampSheet({ route, navigation }: ScreenProps<'StampSheet'>) {
  const { iso2, stampId } = route.params;
  const { t } = useTranslation();
  // As they were when the sheet opened: its own save must not change it while it closes.
  const [{ stamp, lastSavedDate }] = useState(() => {
    const journal = useJournal.getState();
    return {
      stamp: journal.stampsByCountry[iso2]?.find(each => each.id === stampId),
      lastSavedDate: journal.lastSavedDate,
    };
  });
  const close = useCallback(() => navigation.goBack(), [navigation]);
  const form = useStampForm(iso2, stamp);
  const leaving = useLeaveGuard(form.hasEdits);
  // Closing waits a render, for the leave guard to stand down.
  useEffect(
    () => (form.finished ? close() : undefined),
    [form.finished, close],
  );
  const [deleting, setDeleting] = useState(false);

  return (
    <>
      <StampSheetView
        country={getCountry(iso2)}
        fields={form.fields}
        check={form.check}
        busy={form.busy}
        lastSavedDate={stamp ? null : lastSavedDate}
        onChange={form.change}
        onSave={form.save}
        onDelete={stamp && (() => setDeleting(true))}
        onClose={close}
      />
      {leaving && (
        <ConfirmDialog
          title={t('stamps.discardTitle')}
          detail={t('stamps.discardDetail')}
          confirmLabel={t('stamps.discard')}
          cancelLabel={t('stamps.keepEditing')}
          {...leaving}
        />
      )}
      {stamp && deleting && (
        <DeleteStampDialog
          stamp={stamp}
          onConfirm={() => {
            setDeleting(false);
            void form.remove(stamp);
          }}
          onCancel={() => setDeleting(false)}
        />
      )}
    </>
  );
}
