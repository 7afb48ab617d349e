import { useCallback, useEffect, useReducer, useState } from 'react';
import {
  checkStamp,
  type Stamp,
  type StampFields,
} from '../../../domain/stamp';
import { isSameVisit, type Precision } from '../../../domain/dates';
import { useJournal } from '../../../store/journal';
import { today } from '../../../store/today';

const CLOCK_CHECK_MS = 1000;

/** What is typed into a sheet, starting from the `stored` stamp or else from today. */
export function useStampForm(stored?: Stamp, precision: Precision = 'day') {
  // As they were when the sheet opened: its own save must not change it while it closes.
  const [{ initial, lastAdded }] = useState(() => ({
    initial: {
      visitDate: stored?.visitDate ?? today(),
      precision: stored?.precision ?? precision,
      note: stored?.note ?? '',
    },
    lastAdded: useJournal.getState().lastAdded,
  }));
  const [fields, setFields] = useState<StampFields>(initial);
  const check = checkStamp(fields, today(), stored?.visitDate);

  // Tomorrow becomes today at midnight, or on landing in another zone.
  const [, checkAgain] = useReducer(count => count + 1, 0);
  const future = check.dateProblem === 'future';
  useEffect(() => {
    if (future) {
      const timer = setInterval(checkAgain, CLOCK_CHECK_MS);
      return () => clearInterval(timer);
    }
  }, [future]);

  return {
    fields,
    check,
    lastAdded,
    hasEdits: !isSameVisit(fields, initial) || fields.note !== initial.note,
    onChange: useCallback(
      (changes: Partial<StampFields>) =>
        setFields(old => ({ ...old, ...changes })),
      [],
    ),
  };
}
