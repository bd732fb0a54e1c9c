import { ERROR_STATUSES, type ErrorResponse } from '@legal-rights/contracts/errors';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ApiError } from './ApiError.ts';

export function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's body parsers throw 400, and its CSRF middleware 403.
  if (error instanceof HTTPException && error.status === 400) {
    return new ApiError('invalid_request', 'The request body is malformed');
  }
  if (error instanceof HTTPException && error.status === 403) {
    return new ApiError('forbidden', 'The request is forbidden');
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function respondWithError(error: Error, http: Context): Response {
  const { code, message, details } = convertToApiError(error);
  if (details.retryAfterSeconds !== undefined) http.header('Retry-After', String(details.retryAfterSeconds));
  return http.json({ error: { code, message, ...details } } satisfies ErrorResponse, ERROR_STATUSES[code]);
}
