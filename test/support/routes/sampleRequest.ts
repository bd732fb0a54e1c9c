import { ADMIN_API_PATH } from '@legal-rights/contracts/admin/session';
import { createApiClient, type ApiResponse } from '../createApiClient.ts';
import type { RouteFixture } from './routeFixture.ts';

export interface SampleRequest {
  /** Replaces the parameter or the wildcard of the path. */
  parameter?: string;
  query?: Record<string, string>;
  body?: unknown;
  /** Default: the credentials of the fixture's operator on a back-office route, otherwise of its citizen. */
  credentials?: Record<string, string>;
  headers?: Record<string, string>;
  /** Default: any 2xx status. */
  expectedStatus?: number;
}

/** By route name, such as `GET /me`. A function first creates what its request uses up, so it can be repeated. */
export type RouteSamples = Record<string, (fixture: RouteFixture) => SampleRequest | Promise<SampleRequest>>;

export function describeSample(
  { citizen, operator }: RouteFixture,
  routeName: string,
  { parameter = '', query, credentials, headers }: SampleRequest,
): { method: string; path: string; headers: Record<string, string> } {
  const [method = '', pattern = ''] = routeName.split(' ');
  const caller = pattern.startsWith(ADMIN_API_PATH) ? operator : citizen;
  return {
    method,
    path: `${pattern.replace(/:\w+|\*/, () => parameter)}?${new URLSearchParams(query)}`,
    headers: { ...(credentials ?? caller.headers), ...headers },
  };
}

export function sendSample(
  fixture: RouteFixture,
  routeName: string,
  sample: SampleRequest,
): Promise<ApiResponse> {
  const { method, path, headers } = describeSample(fixture, routeName, sample);
  return createApiClient(fixture.url)(method, path, sample.body, headers);
}

export function assertExpectedStatus(
  routeName: string,
  { expectedStatus }: SampleRequest,
  { status, body }: ApiResponse,
): void {
  if (expectedStatus ? status === expectedStatus : status < 300) return;
  throw new Error(`${routeName} responded with status ${status}: ${JSON.stringify(body)}`);
}
