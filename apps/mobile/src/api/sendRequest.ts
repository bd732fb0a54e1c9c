import type { ErrorResponse } from '@legal-rights/contracts/errors';
import ky, { isHTTPError, isTimeoutError } from 'ky';
import type { AppServices } from '../runtime/services';
import type { ApiFailure, ApiResult } from './apiResult';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Method and path template, such as `GET /conversations/:id`. */
export type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface RequestOptions {
  /** Replaces `:id` in the route. */
  id?: string;
  query?: Record<string, string | number | boolean | undefined>;
  json?: unknown;
  body?: FormData;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

function classifyError(error: unknown): ApiFailure {
  if (isTimeoutError(error)) return { kind: 'timeout' };
  if (error instanceof SyntaxError) return { kind: 'unexpected' };
  // On a phone, fetch reports a connection failure as a plain Error, not as ky's NetworkError.
  if (!isHTTPError(error)) return { kind: 'offline' };
  const { status } = error.response;
  const details = (error.data as Partial<ErrorResponse> | undefined)?.error;
  return details?.code ? { ...details, kind: 'rejected', status } : { kind: 'unexpected', status };
}

/** Sends one request. Never rejects. */
export async function sendRequest<Data>(
  services: Pick<AppServices, 'apiUrl' | 'fetch'>,
  route: Route,
  { id = '', query, timeoutMs = DEFAULT_TIMEOUT_MS, ...options }: RequestOptions,
): Promise<ApiResult<Data>> {
  const [method, path = ''] = route.split(' /');
  try {
    const text = await ky(path.replace(':id', encodeURIComponent(id)), {
      ...options,
      method,
      baseUrl: services.apiUrl.replace(/\/?$/, '/'),
      searchParams: query,
      fetch: services.fetch,
      timeout: timeoutMs,
      totalTimeout: timeoutMs,
      retry: 0,
    }).text();
    return { ok: true, data: (text === '' ? undefined : JSON.parse(text)) as Data };
  } catch (error) {
    return { ok: false, failure: classifyError(error) };
  }
}
