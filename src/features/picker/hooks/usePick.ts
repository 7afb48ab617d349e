import { useCallback, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Country } from '../../../domain/catalogue';
import {
  drawCountry,
  eligibleCountries,
  type PickerOptions,
} from '../../../domain/picker';
import { useJournal } from '../../../store/journal';
import { SPIN_MS } from '../components/SpinningStamp';

// Outlives the sheet, so that opening it again does not repeat the last pick either.
let previous: Country | undefined;

function draw(options: PickerOptions) {
  const eligible = eligibleCountries(options, useJournal.getState().statuses);
  const country = drawCountry(eligible, previous, Math.random);
  previous = country ?? previous;
  return country;
}

/** Draws when the sheet opens, when an option changes, and when asked. */
export function usePick({
  pickerContinent,
  pickerExcludeVisited,
}: PickerOptions) {
  const reducedMotion = useReducedMotion();
  const [round, setRound] = useState(0);
  const [pick, setPick] = useState<Country | 'spinning' | 'none'>('spinning');

  useEffect(() => {
    const options = { pickerContinent, pickerExcludeVisited };
    const reveal = () => setPick(draw(options) ?? 'none');
    if (
      reducedMotion ||
      !eligibleCountries(options, useJournal.getState().statuses).length
    ) {
      return reveal();
    }
    setPick('spinning');
    const timer = setTimeout(reveal, SPIN_MS);
    return () => clearTimeout(timer);
  }, [pickerContinent, pickerExcludeVisited, reducedMotion, round]);

  return { pick, pickAgain: useCallback(() => setRound(old => old + 1), []) };
}
