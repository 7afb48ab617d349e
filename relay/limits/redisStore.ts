import { randomUUID } from 'node:crypto';
import { Redis } from 'ioredis';
import { RateLimiterRedis } from 'rate-limiter-flexible';
import { nameOfError, type Log } from '../log';
import type { LimitStore } from './store';

const SLOTS_KEY = 'relay:slots';
const PATIENCE_MS = 1000;

// A slot is a lease on Redis's own clock, so a replica that dies gives its slots back.
const TAKE_SLOT = `
local lease, capacity, leaseMs = ARGV[1], tonumber(ARGV[2]), tonumber(ARGV[3])
local time = redis.call('time')
local now = time[1] * 1000 + math.floor(time[2] / 1000)
redis.call('zremrangebyscore', KEYS[1], '-inf', now)
if redis.call('zcard', KEYS[1]) >= capacity then return 0 end
return redis.call('zadd', KEYS[1], now + leaseMs, lease)`;

async function connect(url: string, log: Log) {
  const redis = new Redis(url, {
    lazyConnect: true,
    // While Redis is away, requests are refused at once, not queued or sent again.
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    commandTimeout: PATIENCE_MS,
    retryStrategy: () => 500,
  });
  let fault: string | undefined;
  redis.on('error', error => {
    // One line for an outage, not one for each attempt to reconnect.
    if (!fault) {
      fault = nameOfError(error);
      log({ event: 'redis-down', detail: fault });
    }
  });
  redis.on('ready', () => {
    fault = undefined;
    log({ event: 'redis-ready' });
  });
  try {
    await redis.connect();
  } catch (error) {
    redis.disconnect();
    throw new Error(
      `RELAY_REDIS_URL cannot be used (${fault ?? nameOfError(error)}): check its address and password`,
    );
  }
  return redis;
}

export async function connectRedisStore(
  url: string,
  longestRequestMs: number,
  log: Log,
): Promise<LimitStore> {
  const redis = await connect(url, log);
  const leaseMs = longestRequestMs + PATIENCE_MS;
  return {
    createCounter: options =>
      new RateLimiterRedis({ ...options, storeClient: redis }),
    async takeSlot(capacity) {
      const lease = randomUUID();
      const taken = await redis.eval(
        TAKE_SLOT,
        1,
        SLOTS_KEY,
        lease,
        capacity,
        leaseMs,
      );
      // If the release is lost, the lease runs out by itself.
      const release = () => redis.zrem(SLOTS_KEY, lease).catch(() => {});
      return taken ? release : undefined;
    },
    ping: () => redis.ping(),
    close: () => redis.disconnect(),
  };
}
