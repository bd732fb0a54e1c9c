import type { TokenResponse } from '@legal-rights/contracts/auth';
import { addMinutes } from 'date-fns/addMinutes';
import { jwtVerify, SignJWT } from 'jose';
import type { BaseContext } from '../../context.ts';
import type { Row } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { memoizeByObject } from '../../memoizeByObject.ts';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_TTL_MINUTES = 15;
const MAX_CACHED_TOKEN_COUNT = 10_000;

type Audience = 'access' | 'refresh';

interface SessionClaims {
  sid: string;
  generation: number;
}

type VerifiedClaims = SessionClaims & { exp: number };

const importSigningKey = memoizeByObject(({ TOKEN_SECRET }: BaseContext['configuration']) =>
  crypto.subtle.importKey('raw', Buffer.from(TOKEN_SECRET), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

export async function signTokens(
  context: BaseContext,
  authUid: string,
  session: Row<'Session'>,
): Promise<TokenResponse> {
  const key = await importSigningKey(context.configuration);
  const now = context.clock.now();
  const signToken = (audience: Audience, expiresAt: Date): Promise<string> =>
    new SignJWT({ sid: session.id, generation: session.generation } satisfies SessionClaims)
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(authUid)
      .setAudience(audience)
      .setIssuedAt(now)
      .setExpirationTime(expiresAt)
      .sign(key);
  return {
    token: await signToken('access', addMinutes(now, ACCESS_TOKEN_TTL_MINUTES)),
    refreshToken: await signToken('refresh', session.expiresAt),
  };
}

/** Checks the signature, audience and expiry. The caller checks that the session still exists. */
export async function verifyToken(
  context: BaseContext,
  audience: Audience,
  token: string,
): Promise<VerifiedClaims> {
  const key = await importSigningKey(context.configuration);
  try {
    const options = { algorithms: [ALGORITHM], audience, currentDate: context.clock.now() };
    return (await jwtVerify<VerifiedClaims>(token, key, options)).payload;
  } catch (cause) {
    throw new ApiError('unauthorized', `The ${audience} token is missing, invalid or expired`, { cause });
  }
}

const getClaimsCache = memoizeByObject(() => new Map<string, VerifiedClaims>());

/** As `verifyToken`, but checks a token's signature once, because WebCrypto costs a trip to the thread pool. */
export async function verifyAccessToken(context: BaseContext, token: string): Promise<SessionClaims> {
  const cache = getClaimsCache(context.configuration);
  const cachedClaims = cache.get(token);
  if (cachedClaims && context.clock.now().getTime() < cachedClaims.exp * 1000) return cachedClaims;
  const claims = await verifyToken(context, 'access', token);
  if (cache.size >= MAX_CACHED_TOKEN_COUNT) cache.clear();
  cache.set(token, claims);
  return claims;
}
