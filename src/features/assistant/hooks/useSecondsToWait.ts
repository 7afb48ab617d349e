import { useEffect, useReducer } from 'react';
import {
  secondsLeftIn,
  secondsUntilNextSend,
  type Pause,
} from '../../../domain/rateLimit';
import { settleFutureSends } from '../../../store/chats';

/** Counts down the device's hourly limit, and a pause that the relay asked for. */
export function useSecondsToWait(sends: number[], relayPause: Pause | null) {
  const [ticks, tick] = useReducer(count => count + 1, 0);
  const device = secondsUntilNextSend(sends, Date.now());
  const relay = secondsLeftIn(relayPause, Date.now());
  const waiting = device + relay > 0;
  useEffect(() => {
    if (waiting) {
      settleFutureSends(Date.now());
      const timer = setTimeout(tick, 1000);
      return () => clearTimeout(timer);
    }
  }, [waiting, ticks]);
  return { device, relay };
}
