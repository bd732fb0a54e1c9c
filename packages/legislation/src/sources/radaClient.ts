import { setTimeout as sleep } from 'node:timers/promises';
import ky, { HTTPError } from 'ky';
import { SourceUnavailableError } from './legislationSource.ts';

export interface RadaClientOptions {
  baseUrl: string;
  /** Pause between requests. The Rada asks for 5-7 s. */
  requestIntervalMs?: number;
  /** Limit for one request, its retries and its body. */
  timeoutMs?: number;
}

export interface RadaResponse {
  body: string;
  lastModified: string | null;
}

interface RequestOptions {
  ifModifiedSince?: string | null;
  signal?: AbortSignal;
}

/** Resolves to `undefined` for 304 Not Modified. */
export type RadaClient = (path: string, options: RequestOptions) => Promise<RadaResponse | undefined>;

/** Errors with these statuses concern one document. Any other failure concerns the API as a whole. */
const DOCUMENT_ERROR_STATUSES = [400, 404, 410, 500];

export function createRadaClient({
  baseUrl,
  requestIntervalMs = 6000,
  timeoutMs = 300_000,
}: RadaClientOptions): RadaClient {
  const http = ky.create({
    baseUrl: baseUrl.replace(/\/?$/, '/'),
    headers: { 'user-agent': 'OpenData' },
    timeout: 60_000,
    retry: { limit: 2, delay: (attemptCount) => requestIntervalMs * attemptCount, maxRetryAfter: timeoutMs },
    throwHttpErrors: (status) => status !== 304,
  });
  let nextRequestTime = 0;

  return async function requestDocument(path, { ifModifiedSince, signal }) {
    await sleep(Math.max(0, nextRequestTime - performance.now()), undefined, { signal });
    try {
      const response = await http
        .get(path, {
          headers: { 'if-modified-since': ifModifiedSince ?? undefined },
          signal: AbortSignal.any([AbortSignal.timeout(timeoutMs), ...(signal ? [signal] : [])]),
        })
        .catch((error: unknown) => {
          if (error instanceof HTTPError && DOCUMENT_ERROR_STATUSES.includes(error.response.status))
            throw error;
          throw new SourceUnavailableError(`the Rada API at ${baseUrl} is unreachable: ${String(error)}`, {
            cause: error,
          });
        });
      if (response.status === 304) return undefined;
      return { body: await response.text(), lastModified: response.headers.get('last-modified') };
    } finally {
      nextRequestTime = performance.now() + requestIntervalMs;
    }
  };
}
