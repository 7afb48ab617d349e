import { useSyncExternalStore } from 'react';

// netinfo listens only to navigator.connection in Chromium, which misses some changes.
function subscribe(onChange: () => void) {
  const listening = new AbortController();
  window.addEventListener('online', onChange, listening);
  window.addEventListener('offline', onChange, listening);
  return () => listening.abort();
}

export const useOffline = () =>
  useSyncExternalStore(subscribe, () => !navigator.onLine);
