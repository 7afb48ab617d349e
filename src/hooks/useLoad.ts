import { useCallback, useEffect, useState } from 'react';

/** Runs a read when the screen opens. While it has failed, gives the way to run it again. */
export function useLoad(load: () => Promise<void>) {
  const [failed, setFailed] = useState(false);
  const run = useCallback(() => {
    setFailed(false);
    load().catch(() => setFailed(true));
  }, [load]);
  useEffect(run, [run]);
  return failed ? run : undefined;
}
