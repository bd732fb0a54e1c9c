import { secondsInMinute } from 'date-fns/constants';
import type { MiddlewareHandler } from 'hono';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { BaseContext } from '../context.ts';
import { createLimitError } from '../security/rateLimits.ts';
import { getClientAddress } from './getClientAddress.ts';

/** Limits the requests of one client address to this replica. It counts in memory, so a flood costs no query. */
export function limitRequests(context: BaseContext, requestsPerMinute: number): MiddlewareHandler {
  const limiter = new RateLimiterMemory({
    points: requestsPerMinute * context.configuration.RATE_LIMIT_MULTIPLIER,
    duration: secondsInMinute,
  });
  return async (http, next) => {
    await limiter.consume(getClientAddress(context, http)).catch((state: RateLimiterRes) => {
      throw createLimitError('requests_per_address', state);
    });
    await next();
  };
}
