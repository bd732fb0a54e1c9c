import type { TokenResponse } from '@legal-rights/contracts/auth';
import { addDays } from 'date-fns/addDays';
import type { BaseContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { signTokens, verifyToken } from './tokens.ts';

/** People open the app rarely, and then urgently. Each refresh restarts the period. */
const SESSION_IDLE_TIMEOUT_DAYS = 180;

/** Starts a session for a verified phone number. The first one creates the account. */
export async function createSession(context: BaseContext, phone: string): Promise<TokenResponse> {
  const { User, Session } = context.db.orm.public;
  const now = context.clock.now();
  const user = await User.upsert({
    create: { phone, createdAt: now },
    update: { phone },
    conflictOn: ['phone'],
  });
  const session = await Session.create({
    userId: user.id,
    createdAt: now,
    expiresAt: addDays(now, SESSION_IDLE_TIMEOUT_DAYS),
  });
  return signTokens(context, user.authUid, session);
}

/**
 * Rotates the refresh token. The previous token stays valid until the client uses a newer access or refresh
 * token, so a lost response can be retried after any delay. After that, its reuse revokes the session.
 */
export async function refreshSession(context: BaseContext, refreshToken: string): Promise<TokenResponse> {
  const { sid, generation } = await verifyToken(context, 'refresh', refreshToken);
  const sessions = context.db.orm.public.Session.where({ id: sid });
  const [session] = await sessions
    .where((row) => row.acknowledgedGeneration.lte(generation))
    .updateAll({
      generation: generation + 1,
      acknowledgedGeneration: generation,
      expiresAt: addDays(context.clock.now(), SESSION_IDLE_TIMEOUT_DAYS),
    });
  const user = session && (await context.db.orm.public.User.first({ id: session.userId }));
  if (!session || !user) {
    await sessions.deleteAndCount();
    throw new ApiError('unauthorized', 'The session has been revoked');
  }
  return signTokens(context, user.authUid, session);
}

export async function deleteSession(context: BaseContext, refreshToken: string): Promise<void> {
  const { sid } = await verifyToken(context, 'refresh', refreshToken);
  await context.db.orm.public.Session.where({ id: sid }).deleteAndCount();
}

export async function deleteExpiredSessions(context: BaseContext): Promise<void> {
  await context.db.orm.public.Session.where((session) =>
    session.expiresAt.lt(context.clock.now()),
  ).deleteAndCount();
}
