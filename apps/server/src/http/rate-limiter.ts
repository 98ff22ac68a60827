import { createHmac } from 'node:crypto';
import { SECOND_MS } from '@restaurant-list/core/time';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Settings } from '../settings';
import { RateLimitError } from './errors';

interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

export interface RateLimiter {
  /** Counts one attempt for `key`, and throws a RateLimitError past the limit. */
  consume(key: string): Promise<void>;
  /** Takes back one attempt that `consume` counted. */
  refund(key: string): Promise<void>;
}

/** Creates limiters whose counters are in PostgreSQL, and so are shared between instances. */
export interface RateLimiters {
  /** RATE_LIMIT_SCALE multiplies this limit. */
  createRequestLimiter(limit: RateLimit): RateLimiter;
  /** For guesses at a secret. No setting raises this limit. */
  createGuessLimiter(limit: RateLimit): RateLimiter;
}

export function createRateLimiters(
  pool: pg.Pool,
  { rateLimitScale, secretKey }: Pick<Settings, 'rateLimitScale' | 'secretKey'>,
): RateLimiters {
  // Keys contain emails and IP addresses, which must not outlive an account.
  const hashKey = (key: string) => createHmac('sha256', secretKey).update(key).digest('base64url');

  function createLimiter(tableName: string, { name, maxCount, windowMs }: RateLimit): RateLimiter {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName,
      tableCreated: true,
      keyPrefix: name,
      points: maxCount,
      duration: windowMs / SECOND_MS,
    });
    return {
      async consume(key) {
        try {
          await limiter.consume(hashKey(key));
        } catch (rejection) {
          if (!(rejection instanceof RateLimiterRes)) throw rejection;
          throw new RateLimitError(Math.ceil(rejection.msBeforeNext / SECOND_MS));
        }
      },
      async refund(key) {
        await limiter.reward(hashKey(key));
      },
    };
  }

  return {
    createRequestLimiter: (limit) =>
      createLimiter('request_counters', {
        ...limit,
        maxCount: Math.ceil(limit.maxCount * rateLimitScale),
      }),
    createGuessLimiter: (limit) => createLimiter('guess_counters', limit),
  };
}
