import type { RefreshRequest, TokenResponse } from '@legal-rights/contracts/auth';
import { createState } from '../runtime/createState';
import type { AppServices } from '../runtime/services';
import type { StoredValue } from '../storage/StorageScope';
import { getErrorCode, hasErrorCode, type ApiFailure, type ApiResult } from './apiResult';
import { sendRequest, type RequestOptions, type Route } from './sendRequest';

export interface Session {
  /** Owner of the data in the account scope. */
  phone: string;
  /** Null once the server has refused to refresh them. */
  tokens: TokenResponse | null;
}

const UNAUTHORIZED: ApiResult<never> = {
  ok: false,
  failure: { kind: 'rejected', status: 401, code: 'unauthorized' },
};

/** An expired token and a locked feature are part of normal use. */
const UNREPORTED_STATUSES = [401, 402];

export class ApiClient {
  /** False from a connection failure until the next response. */
  readonly isOnline = createState(true);
  private readonly services: AppServices;
  private readonly session: StoredValue<Session | null>;
  private activeRefresh: Promise<ApiResult<TokenResponse>> | undefined;

  constructor(services: AppServices, session: StoredValue<Session | null>) {
    this.services = services;
    this.session = session;
  }

  /** Calls a route that needs no account. No token is sent. */
  async requestPublic<Data = void>(route: Route, options: RequestOptions = {}): Promise<ApiResult<Data>> {
    const result = await sendRequest<Data>(this.services, route, options);
    if (result.ok) this.isOnline.set(true);
    else this.recordFailure(route, result.failure);
    return result;
  }

  /** Calls a route as the signed-in user. After a 401, it refreshes the tokens and repeats the call once. */
  async request<Data = void>(route: Route, options: RequestOptions = {}): Promise<ApiResult<Data>> {
    const session = this.session.get();
    const sendWithToken = async (): Promise<ApiResult<Data>> => {
      const { phone, tokens } = this.session.get() ?? {};
      // One user's request must not be repeated with the token of the next.
      if (!tokens || phone !== session?.phone) return UNAUTHORIZED;
      return this.requestPublic(route, {
        ...options,
        headers: { ...options.headers, Authorization: `Bearer ${tokens.token}` },
      });
    };

    const result = await sendWithToken();
    if (!session?.tokens || !hasErrorCode(result, 'unauthorized')) return result;
    if (this.session.get() === session) {
      this.activeRefresh ??= this.refreshTokens(session, session.tokens.refreshToken);
      const refreshResult = await this.activeRefresh;
      if (!refreshResult.ok) return refreshResult;
    }
    return sendWithToken();
  }

  async checkConnection(): Promise<void> {
    const result = await sendRequest(this.services, 'GET /health', {});
    if (result.ok) this.isOnline.set(true);
  }

  /** Only an explicit refusal ends the session. A lost response keeps the tokens for the next attempt. */
  private async refreshTokens(session: Session, refreshToken: string): Promise<ApiResult<TokenResponse>> {
    const result = await this.requestPublic<TokenResponse>('POST /auth/refresh', {
      json: { refreshToken } satisfies RefreshRequest,
    });
    if (this.session.get() === session && (result.ok || hasErrorCode(result, 'unauthorized'))) {
      await this.session.set({ ...session, tokens: result.ok ? result.data : null });
    }
    this.activeRefresh = undefined;
    return result;
  }

  private recordFailure(route: Route, failure: ApiFailure): void {
    if (failure.kind !== 'timeout') this.isOnline.set(failure.kind !== 'offline');
    const status = 'status' in failure ? failure.status : undefined;
    if (failure.kind === 'offline' || UNREPORTED_STATUSES.includes(status ?? 0)) return;
    this.services.monitoring.reportFailedCall({
      route,
      reason: getErrorCode(failure) ?? failure.kind,
      status,
    });
  }
}
