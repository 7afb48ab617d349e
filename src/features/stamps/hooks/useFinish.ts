import { useEffect, useState } from 'react';
import { showToast } from '../../../components/common/toast';

/**
 * Closes a sheet with a toast. Closing waits a render, for the leave guard to stand
 * down; the toast waits for the sheet to go, or it would go with it.
 */
export function useFinish(close: () => void) {
  const [toast, finish] = useState<string | null>(null);
  useEffect(() => {
    if (toast !== null) {
      close();
      return () => showToast(toast);
    }
  }, [toast, close]);
  return { finished: toast !== null, finish };
}
