import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors.ts';
import { hashToken } from './secrets.ts';
import { addMilliseconds, type Clock } from './time.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts on its own pool connection, so call it before a transaction, never inside one. */
export interface RateLimiter {
  /** Counts one use by `key` and throws a 429 when that exceeds `limit`. */
  consume(limit: RateLimit, key: string): Promise<void>;
  reset(limit: RateLimit, key: string): Promise<void>;
}

export function createRateLimiter(pool: pg.Pool, clock: Clock): RateLimiter {
  function createStore(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowMs / 1000,
    });
  }

  // Keys are hashed because they hold email and IP addresses.
  return {
    async consume(limit, key) {
      try {
        await createStore(limit).consume(hashToken(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const detail = `${limit.name} exceeds ${limit.maxCount} per ${limit.windowMs / 1000} s`;
        throw new ApiError(429, 'rate_limited', detail, {
          retryAt: addMilliseconds(clock.now(), error.msBeforeNext),
        });
      }
    },
    async reset(limit, key) {
      await createStore(limit).delete(hashToken(key));
    },
  };
}
