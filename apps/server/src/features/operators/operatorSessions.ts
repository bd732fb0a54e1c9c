import { randomBytes } from 'node:crypto';
import type { OperatorCredentials, OperatorSession } from '@legal-rights/contracts/admin/session';
import { addSeconds } from 'date-fns/addSeconds';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { BaseContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { computeHmac } from '../../security/computeHmac.ts';
import { consumeRateLimit, type RateLimit } from '../../security/rateLimits.ts';
import { runAuditedTransaction } from './auditLog.ts';
import { verifyPassword } from './passwords.ts';

export const SESSION_TTL_SECONDS = 12 * secondsInHour;

/** There is no limit per email: a generated password cannot be guessed, and it would let anyone lock an operator out. */
const SIGN_IN_LIMIT: RateLimit = {
  name: 'operator_sign_ins_per_address',
  points: 20,
  durationSeconds: 15 * secondsInMinute,
};

/** Returns the session token. */
export async function createOperatorSession(
  context: BaseContext,
  { email, password }: OperatorCredentials,
  clientAddress: string,
): Promise<string> {
  await consumeRateLimit(context, SIGN_IN_LIMIT, clientAddress);
  const operator = await context.db.orm.public.Operator.where({ email, isActive: true }).first();
  if (!(await verifyPassword(password, operator?.passwordHash)) || !operator) {
    throw new ApiError('credentials_invalid', 'email or password is wrong');
  }
  const token = randomBytes(32).toString('base64url');
  await runAuditedTransaction(context, operator.id, async ({ transaction, now, recordAction }) => {
    const sessions = transaction.orm.public.OperatorSession;
    await sessions.where((session) => session.expiresAt.lte(now)).deleteAndCount();
    await sessions.create({
      tokenHash: computeHmac(context, token),
      operatorId: operator.id,
      createdAt: now,
      expiresAt: addSeconds(now, SESSION_TTL_SECONDS),
    });
    await recordAction('operator_signed_in', operator.id);
  });
  return token;
}

export async function getOperatorSession(context: BaseContext, token: string): Promise<OperatorSession> {
  const session = await context.db.orm.public.OperatorSession.where({
    tokenHash: computeHmac(context, token),
  })
    .where((row) => row.expiresAt.gt(context.clock.now()))
    .include('operator')
    .first();
  if (!session?.operator.isActive) throw new ApiError('unauthorized', 'An operator session is required');
  const { id, fullName } = session.operator;
  return { id, fullName, csrfToken: computeHmac(context, 'csrf', token) };
}

export async function deleteOperatorSession(context: BaseContext, token: string): Promise<void> {
  await context.db.orm.public.OperatorSession.where({
    tokenHash: computeHmac(context, token),
  }).deleteAndCount();
}
