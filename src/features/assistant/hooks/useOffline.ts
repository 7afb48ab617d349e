import NetInfo from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';

// By default the library probes a Google host: a leak, and a false "offline" in mainland China.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function useOffline() {
  const [offline, setOffline] = useState(false);
  useEffect(
    () =>
      NetInfo.addEventListener(state =>
        setOffline(state.isConnected === false),
      ),
    [],
  );
  return offline;
}
