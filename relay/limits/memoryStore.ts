import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { LimitStore } from './store';

export function createMemoryStore(): LimitStore {
  let taken = 0;
  return {
    createCounter: options => new RateLimiterMemory(options),
    async takeSlot(capacity) {
      if (taken >= capacity) {
        return undefined;
      }
      taken++;
      return async () => taken--;
    },
    ping: async () => {},
    close: () => {},
  };
}
