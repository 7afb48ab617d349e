import type {
  RateLimiterAbstract,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { nameOfError } from '../log';
import { Refused, type Reason } from '../refusal';
import type { Settings } from '../settings';
import type { LimitStore } from './store';

const HOUR_SECONDS = 3600;

/** A relay that cannot count must not spend. */
function refuseUncounted(error: unknown): never {
  throw new Refused('limits-unavailable', { detail: nameOfError(error) });
}

const retryAfter = (ms: number) => ({
  headers: { 'Retry-After': String(Math.ceil(ms / 1000)) },
});

/** Counts one, even past the limit. */
const count = (counter: RateLimiterAbstract, key: string) =>
  counter.penalty(key).catch(refuseUncounted);

function refuseOver(limit: number, counted: RateLimiterRes, reason: Reason) {
  if (counted.consumedPoints > limit) {
    throw new Refused(reason, retryAfter(counted.msBeforeNext));
  }
}

const costNothing = (error: unknown) =>
  error instanceof Refused &&
  (error.reason === 'daily-limit' || error.particulars.unbilled);

export function createLimits(limits: Settings['limits'], store: LimitStore) {
  const hourly = store.createCounter({
    keyPrefix: 'relay:hourly',
    points: limits.hourly,
    duration: HOUR_SECONDS,
  });
  const daily = store.createCounter({
    keyPrefix: 'relay:daily',
    points: limits.daily,
    duration: 24 * HOUR_SECONDS,
  });

  /** Counts first, so that a burst cannot pass the total, and gives back what cost nothing. */
  async function withinDay<Result>(call: () => Promise<Result>) {
    const started = Date.now();
    const counted = await count(daily, 'all');
    try {
      refuseOver(limits.daily, counted, 'daily-limit');
      return await call();
    } catch (error) {
      const sameDay = Date.now() < started + counted.msBeforeNext;
      if (sameDay && costNothing(error)) {
        // If this is lost, the total errs on the safe side.
        await daily.reward('all').catch(() => {});
      }
      throw error;
    }
  }

  return {
    async admitClient(client: string) {
      refuseOver(limits.hourly, await count(hourly, client), 'hourly-limit');
    },

    async withinBudget<Result>(call: () => Promise<Result>) {
      const release = await store
        .takeSlot(limits.concurrent)
        .catch(refuseUncounted);
      if (!release) {
        throw new Refused('busy', retryAfter(1000));
      }
      try {
        return await withinDay(call);
      } finally {
        await release();
      }
    },

    checkHealth: () => store.ping().catch(refuseUncounted),
  };
}

export type Limits = ReturnType<typeof createLimits>;
