import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/common/toast';

/**
 * The ways out of a sheet: a write that lands closes it; any other way, Android's Back
 * included, asks first if it has edits, and is refused while a write may yet land.
 */
export function useSheetExit(hasEdits: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [phase, setPhase] = useState<'open' | 'writing' | 'written'>('open');
  // State changes a render too late to stop a second tap in the same frame.
  const locked = useRef(false);
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);

  usePreventRemove(
    phase === 'writing' || (phase === 'open' && hasEdits),
    ({ data }) =>
      phase === 'writing'
        ? showToast(t('stamps.cannotClose'), 'info')
        : setHeldBack(data.action),
  );
  // Closing waits a render, for the guard above to stand down.
  useEffect(() => {
    if (phase === 'written') {
      navigation.goBack();
    }
  }, [phase, navigation]);

  return {
    busy: phase !== 'open',
    async closeAfter(write: () => Promise<boolean>) {
      if (!locked.current) {
        locked.current = true;
        setPhase('writing');
        locked.current = await write();
        setPhase(locked.current ? 'written' : 'open');
      }
    },
    discarding: heldBack && {
      onConfirm: () => navigation.dispatch(heldBack),
      onCancel: () => setHeldBack(null),
    },
  };
}
