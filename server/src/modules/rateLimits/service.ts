import { hash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../database/client.js';
import { SECOND_MS } from '../../durations.js';
import { HttpError } from '../../http/HttpError.js';
import { rateLimits } from './tables.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/**
 * Counts one use of `limit` by `key` across all server instances, and throws 429 `rate_limited` beyond `maxCount`.
 * It takes a connection of its own, so call it outside a transaction.
 */
export async function consumeRateLimit(database: Database, limit: RateLimit, key: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / SECOND_MS,
  });
  try {
    // Keys include email and IP addresses, which the table need not hold in plain text.
    await limiter.consume(hash('sha256', key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const detail = `Limit ${limit.name} allows ${limit.maxCount} requests in ${limiter.duration} seconds`;
    throw new HttpError(429, 'rate_limited', detail, {
      retryAfterSeconds: Math.ceil(rejection.msBeforeNext / SECOND_MS),
    });
  }
}
