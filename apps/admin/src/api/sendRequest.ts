import { ADMIN_API_PATH, CSRF_HEADER, type OperatorSession } from '@legal-rights/contracts/admin/session';
import type { ErrorResponse } from '@legal-rights/contracts/errors';
import ky, { isHTTPError, type Options } from 'ky';
import { HttpError } from 'react-admin';
import { CONNECTION_ERROR_MESSAGE, getErrorMessage } from '../i18n/errorMessages.ts';

/** Long enough to upload a photo on a slow connection. */
const TIMEOUT_MS = 120_000;

/** Rejects with an `HttpError` whose message is for the operator. */
export async function sendRequest<Result>(path: string, options: Options = {}): Promise<Result> {
  // Fetched for every change, because a sign-in in another browser tab replaces the token.
  const isChange = options.method !== undefined && !(options.method === 'POST' && path === 'session');
  const csrfToken = isChange ? (await sendRequest<OperatorSession>('session')).csrfToken : undefined;
  try {
    const response = await ky(`${ADMIN_API_PATH}/${path}`, {
      ...options,
      headers: { [CSRF_HEADER]: csrfToken },
      retry: 0,
      timeout: TIMEOUT_MS,
    });
    return (response.status === 204 ? undefined : await response.json()) as Result;
  } catch (error) {
    if (!isHTTPError(error)) throw new HttpError(CONNECTION_ERROR_MESSAGE, 0);
    const code = (error.data as Partial<ErrorResponse> | undefined)?.error?.code;
    throw new HttpError(getErrorMessage(code), error.response.status);
  }
}
