import {
  RateLimiterRes,
  type RateLimiterAbstract,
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

async function spend(counter: RateLimiterAbstract, key: string, over: Reason) {
  await counter.consume(key).catch((outcome: unknown) => {
    if (outcome instanceof RateLimiterRes) {
      throw new Refused(over, retryAfter(outcome.msBeforeNext));
    }
    refuseUncounted(outcome);
  });
}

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

  return {
    admitClient: (client: string) => spend(hourly, client, 'hourly-limit'),

    /** Only calls that go to the provider count towards the daily total. */
    async withinBudget<Result>(call: () => Promise<Result>) {
      const release = await store
        .takeSlot(limits.concurrent)
        .catch(refuseUncounted);
      if (!release) {
        throw new Refused('busy', retryAfter(1000));
      }
      try {
        await spend(daily, 'all', 'daily-limit');
        return await call();
      } finally {
        await release();
      }
    },

    checkHealth: () => store.ping().catch(refuseUncounted),
  };
}

export type Limits = ReturnType<typeof createLimits>;
