import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

export type WritePhase = 'idle' | 'writing' | 'written';

/** Runs one write at a time, and closes the sheet once one has landed. */
export function useClosingWrite() {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<WritePhase>('idle');
  // State changes a render too late to stop a second tap in the same frame.
  const locked = useRef(false);

  // Closing waits a render, for the leave guard to stand down.
  useEffect(() => {
    if (phase === 'written') {
      navigation.goBack();
    }
  }, [phase, navigation]);

  async function closeAfter(write: () => Promise<boolean>) {
    if (!locked.current) {
      locked.current = true;
      setPhase('writing');
      locked.current = await write();
      setPhase(locked.current ? 'written' : 'idle');
    }
  }
  return { phase, closeAfter };
}
