import type { CodeRequest, CodeResponse, TokenResponse, VerifyRequest } from '@legal-rights/contracts/auth';
import type { ApiResult } from '../../api/apiResult';
import type { AppRuntime } from '../../runtime/AppRuntime';
import { DraftFormStore } from '../drafts/DraftFormStore';

export function requestSignInCode(
  runtime: AppRuntime,
  request: CodeRequest,
): Promise<ApiResult<CodeResponse>> {
  return runtime.api.requestPublic('POST /auth/code', { json: request });
}

/** Drafts and cached conversations of an expired session are kept only for the same phone number. */
export async function signIn(runtime: AppRuntime, request: VerifyRequest): Promise<ApiResult<TokenResponse>> {
  const result = await runtime.api.requestPublic<TokenResponse>('POST /auth/verify', { json: request });
  if (result.ok) {
    if (runtime.session.get()?.phone !== request.phone) await runtime.clearAccountScope();
    await runtime.session.set({ phone: request.phone, tokens: result.data });
  }
  return result;
}

/** Clears the device before it revokes the session, so that signing out works without a connection. */
export async function signOut(runtime: AppRuntime): Promise<void> {
  const refreshToken = runtime.session.get()?.tokens?.refreshToken;
  await Promise.all([
    runtime.clearAccountScope(),
    runtime.session.set(null),
    runtime.getStore(DraftFormStore).clearForms(),
  ]);
  if (refreshToken) await runtime.api.requestPublic('POST /auth/sign-out', { json: { refreshToken } });
}

export async function deleteAccount(runtime: AppRuntime): Promise<ApiResult<void>> {
  const result = await runtime.api.request('DELETE /me');
  if (result.ok) await Promise.all([runtime.clearAccountScope(), runtime.clearDeviceScope()]);
  return result;
}
