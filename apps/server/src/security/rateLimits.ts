import type { Client } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { BaseContext } from '../context.ts';
import type { Transaction } from '../database/database.ts';
import { ApiError } from '../http/ApiError.ts';
import { computeHmac } from './computeHmac.ts';

const STORE_OPTIONS = { tableName: 'RateLimit', keyPrefix: '', clearExpiredByTimeout: false };

/** A fixed window per subject (user id, phone number, client address), shared by all replicas. */
export interface RateLimit {
  name: string;
  points: number;
  durationSeconds: number;
}

function createLimiter(context: BaseContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...STORE_OPTIONS,
    storeClient: context.pool,
    tableCreated: true,
    points: limit.points * context.configuration.RATE_LIMIT_MULTIPLIER,
    duration: limit.durationSeconds,
  });
}

function createKey(context: BaseContext, limitName: string, subject: string): string {
  return `${computeHmac(context, subject)}:${limitName}`;
}

export function createLimitError(limitName: string, state: RateLimiterRes): ApiError {
  return new ApiError('rate_limited', `Rate limit ${limitName} is exceeded`, {
    retryAfterSeconds: Math.ceil(state.msBeforeNext / 1000),
  });
}

/** Counts one event. Throws `rate_limited` when it exceeds the limit. */
export async function consumeRateLimit(
  context: BaseContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(createKey(context, limit.name, subject));
  } catch (error) {
    throw error instanceof RateLimiterRes ? createLimitError(limit.name, error) : error;
  }
}

/** Throws `rate_limited` when no points remain. Counts nothing. */
export async function checkRateLimit(context: BaseContext, limit: RateLimit, subject: string): Promise<void> {
  const state = await createLimiter(context, limit).get(createKey(context, limit.name, subject));
  if (state?.remainingPoints === 0) throw createLimitError(limit.name, state);
}

/** Counts `points` events, or refunds them when negative, without enforcing the limit. */
export async function adjustRateLimit(
  context: BaseContext,
  limit: RateLimit,
  subject: string,
  points: number,
): Promise<void> {
  await createLimiter(context, limit).penalty(createKey(context, limit.name, subject), points);
}

export async function deleteRateLimits(
  context: BaseContext,
  transaction: Transaction,
  subject: string,
): Promise<void> {
  const keyPattern = createKey(context, '%', subject);
  await transaction.execute(
    transaction.raw.sql`DELETE FROM "RateLimit" WHERE key LIKE ${keyPattern}`.affectedCount().build(),
  );
}

export async function deleteExpiredRateLimits(context: BaseContext): Promise<void> {
  // rate-limiter-flexible measures its windows with the system clock.
  await context.pool.query('DELETE FROM "RateLimit" WHERE expire < $1', [Date.now()]);
}

/** The library inserts by column position and Prisma orders columns by name, so the library creates its table. */
export function createRateLimitTable(client: Client): Promise<void> {
  return new Promise((resolve, reject) => {
    new RateLimiterPostgres({ ...STORE_OPTIONS, storeClient: client, points: 1, duration: 1 }, (error) =>
      error ? reject(error) : resolve(),
    );
  });
}
