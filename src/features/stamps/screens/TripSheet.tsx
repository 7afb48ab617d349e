import { useEffect, useState } from 'react';
import uuid from 'react-native-uuid';
import {
  selectNextTrip,
  stopSelecting,
  useSelection,
} from '../../../store/selection';
import type { ScreenProps } from '../../../types/routes';
import { LeaveGuard } from '../components/LeaveGuard';
import { useClosingWrite } from '../hooks/useClosingWrite';
import { useStampForm } from '../hooks/useStampForm';
import { saveAndReport } from '../utils/saveAndReport';
import { StampSheetView } from './StampSheet.view';

/** One date and note for all the countries of the selection. */
export function TripSheet({ navigation }: ScreenProps<'TripSheet'>) {
  const [{ targets, lastPrecision }] = useState(() => {
    const selection = useSelection.getState();
    return {
      lastPrecision: selection.lastPrecision,
      targets: (selection.codes ?? []).map(countryIso2 => ({
        id: uuid.v4(),
        countryIso2,
      })),
    };
  });
  const { hasEdits, ...form } = useStampForm(
    undefined,
    lastPrecision ?? undefined,
  );
  const { phase, closeAfter } = useClosingWrite();

  // A browser's Forward can come here after the selection has ended.
  const empty = targets.length === 0;
  useEffect(() => {
    if (empty) {
      navigation.goBack();
    }
  }, [empty, navigation]);

  const saveThen = (next: () => void) =>
    closeAfter(async () => {
      const saved = await saveAndReport(targets, form.fields);
      if (saved) {
        next();
      }
      return saved;
    });

  return empty ? null : (
    <>
      <StampSheetView
        {...form}
        codes={targets.map(target => target.countryIso2)}
        // Someone entering one trip after another has a date to give for each.
        focusDate={lastPrecision !== null}
        busy={phase !== 'idle'}
        onSave={() => saveThen(stopSelecting)}
        onSaveAndNext={() =>
          saveThen(() => selectNextTrip(form.fields.precision))
        }
        onClose={navigation.goBack}
      />
      <LeaveGuard hasEdits={hasEdits} phase={phase} />
    </>
  );
}
