import type { MiddlewareHandler } from 'hono';

/** Leaves an error response with the default headers, so that it is not cached. */
export function setSuccessHeaders(headers: Record<string, string>): MiddlewareHandler {
  return async (http, next) => {
    await next();
    if (http.res.ok) for (const [name, value] of Object.entries(headers)) http.header(name, value);
  };
}
