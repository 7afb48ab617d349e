import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import {
  reportFailure,
  showSaveFailed,
  showToast,
} from '../../../components/common/toast';
import {
  checkStamp,
  type Stamp,
  type StampFields,
} from '../../../domain/stamp';
import { deleteStamp, saveStamp } from '../../../store/journal';
import { today } from '../../../store/today';

export function useStampForm(countryIso2: string, stamp: Stamp | undefined) {
  const { t } = useTranslation();
  const [initial] = useState(() => ({
    id: stamp?.id ?? uuid.v4(),
    visitDate: stamp?.visitDate ?? today(),
    note: stamp?.note ?? '',
  }));
  const [fields, setFields] = useState<StampFields>(initial);
  const [busy, setBusy] = useState(false);
  // State changes a render too late to stop a second tap in the same frame.
  const locked = useRef(false);
  const [finished, setFinished] = useState(false);

  /** The write gives the toast to close with, or nothing to stay open. */
  async function submit(write: () => Promise<string | undefined>) {
    if (locked.current) {
      return;
    }
    locked.current = true;
    setBusy(true);
    const toast = await write();
    if (toast) {
      showToast(toast);
      setFinished(true);
    } else {
      locked.current = false;
      setBusy(false);
    }
  }

  return {
    fields,
    busy,
    finished,
    check: checkStamp(fields, today(), stamp?.visitDate),
    hasEdits:
      !finished &&
      (fields.visitDate !== initial.visitDate || fields.note !== initial.note),
    change: (changes: Partial<StampFields>) =>
      setFields(old => ({ ...old, ...changes })),
    save: () =>
      submit(async () => {
        const outcome = await saveStamp({
          ...fields,
          id: initial.id,
          countryIso2,
        });
        if (outcome === 'failed') {
          showSaveFailed();
        } else if (outcome !== 'invalid') {
          return t(`stamps.${outcome}`);
        }
      }),
    remove: (doomed: Stamp) =>
      submit(async () =>
        (await reportFailure(deleteStamp(doomed)))
          ? t('stamps.deleted')
          : undefined,
      ),
  };
}
