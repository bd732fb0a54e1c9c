import type { ErrorCode, ErrorResponse } from '@legal-rights/contracts/errors';

export type ApiFailure =
  /** No response arrived. The server may still have processed the request. */
  | { kind: 'offline' }
  | { kind: 'timeout' }
  /** The API responded with one of its error codes. */
  | ({ kind: 'rejected'; status: number } & Omit<ErrorResponse['error'], 'message'>)
  /** The response is not the API's, such as the page of a proxy or a captive portal. */
  | { kind: 'unexpected'; status?: number };

export type ApiResult<Data> = { ok: true; data: Data } | { ok: false; failure: ApiFailure };

export function getErrorCode(failure: ApiFailure | undefined): ErrorCode | undefined {
  return failure?.kind === 'rejected' ? failure.code : undefined;
}

export function getFailure(result: ApiResult<unknown>): ApiFailure | undefined {
  return result.ok ? undefined : result.failure;
}

export function hasErrorCode(result: ApiResult<unknown>, code: ErrorCode): boolean {
  return getErrorCode(getFailure(result)) === code;
}
