import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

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
    const fields = {
      method: http.req.method,
      route: routePath(http, -1),
      status: http.res.status,
      durationMs: Math.round(performance.now() - startTime),
      userId: http.get('userId'),
    };
    if (http.error && http.res.status >= 500) logger.error({ ...fields, err: http.error }, 'Request failed');
    else logger.info(fields, 'Request completed');
  };
}
