import type { RateLimiterAbstract } from 'rate-limiter-flexible';

export interface CounterOptions {
  keyPrefix: string;
  points: number;
  /** In seconds. */
  duration: number;
}

export type ReleaseSlot = () => Promise<unknown>;

/** Where the counts are kept: this process's memory, or a Redis that replicas share. */
export interface LimitStore {
  createCounter(options: CounterOptions): RateLimiterAbstract;
  /** Resolves to nothing when `capacity` slots are taken already. */
  takeSlot(capacity: number): Promise<ReleaseSlot | undefined>;
  ping(): Promise<unknown>;
  close(): void;
}
