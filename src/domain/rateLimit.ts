// A sliding window over the times of past sends, in milliseconds, oldest first.
import { millisecondsInHour } from 'date-fns/constants';

export const SENDS_PER_HOUR = 20;

/**
 * The sends that still count. One in the future means that the clock was set back:
 * it counts as sent now, so that the wait is an hour at most.
 */
export function sendsInWindow(sends: readonly number[], now: number) {
  return sends
    .map(sentAt => Math.min(sentAt, now))
    .filter(sentAt => sentAt > now - millisecondsInHour);
}

/** Zero when a message may be sent. */
export function secondsUntilNextSend(sends: readonly number[], now: number) {
  const counted = sendsInWindow(sends, now);
  if (counted.length < SENDS_PER_HOUR) {
    return 0;
  }
  const freedAt = counted[counted.length - SENDS_PER_HOUR] + millisecondsInHour;
  return Math.ceil((freedAt - now) / 1000);
}

export interface Pause {
  /** In milliseconds. */
  from: number;
  seconds: number;
}

/** A clock set back before its start ends it, which costs one more refusal at worst. */
export function secondsLeftIn(pause: Pause | null, now: number) {
  return pause && now >= pause.from
    ? Math.max(0, Math.ceil(pause.seconds - (now - pause.from) / 1000))
    : 0;
}
