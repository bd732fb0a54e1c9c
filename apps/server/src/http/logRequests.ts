import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { convertToApiError } from './respondWithError.ts';

declare module 'hono' {
  interface ContextVariableMap {
    /** Set once a citizen is authenticated. */
    userId: string | undefined;
  }
}

/** Logs the route pattern instead of the URL, which can hold user input. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (http, next) => {
    const startTime = performance.now();
    await next();
    const errorCode = http.error && convertToApiError(http.error).code;
    const fields = {
      method: http.req.method,
      route: routePath(http, -1),
      status: http.res.status,
      errorCode,
      durationMs: Math.round(performance.now() - startTime),
      userId: http.get('userId'),
    };
    // Shedding load is intended, and would flood the error reporter.
    if (http.error && http.res.status >= 500 && errorCode !== 'model_busy')
      logger.error({ ...fields, err: http.error }, 'Request failed');
    else logger.info(fields, 'Request completed');
  };
}
