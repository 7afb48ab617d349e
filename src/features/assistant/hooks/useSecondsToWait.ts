import { useEffect, useReducer } from 'react';
import { secondsUntilNextSend } from '../../../domain/rateLimit';
import { settleFutureSends } from '../../../store/chats';

/** Counts down to the next message that the hourly limit allows. */
export function useSecondsToWait(sends: number[]) {
  const [ticks, tick] = useReducer(count => count + 1, 0);
  const seconds = secondsUntilNextSend(sends, Date.now());
  const waiting = seconds > 0;
  useEffect(() => {
    if (waiting) {
      settleFutureSends(Date.now());
      const timer = setTimeout(tick, 1000);
      return () => clearTimeout(timer);
    }
  }, [waiting, ticks]);
  return seconds;
}
