import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

/** Holds back any way out of a screen with edits, Android's back included, until it is answered. */
export function useLeaveGuard(hasEdits: boolean) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(hasEdits, ({ data }) => setHeldBack(data.action));
  return (
    heldBack && {
      onConfirm: () => navigation.dispatch(heldBack),
      onCancel: () => setHeldBack(null),
    }
  );
}
