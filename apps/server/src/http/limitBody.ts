import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './ApiError.ts';

const DEFAULT_MAX_BODY_BYTES = 32 * 1024;

export function limitBody(maxBodyBytes = DEFAULT_MAX_BODY_BYTES): MiddlewareHandler {
  const checkSize = bodyLimit({
    maxSize: maxBodyBytes,
    onError: () => {
      throw new ApiError('payload_too_large', `The request body must be at most ${maxBodyBytes} bytes`);
    },
  });
  return async (http, next) => {
    // It reads a chunked body, which fails when the client disconnects.
    await checkSize(http, async () => {}).catch((cause: unknown) => {
      throw cause instanceof ApiError
        ? cause
        : new ApiError('invalid_request', 'The request body is incomplete', { cause });
    });
    await next();
  };
}
