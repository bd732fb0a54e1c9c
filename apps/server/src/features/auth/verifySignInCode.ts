import type { VerifyRequest } from '@legal-rights/contracts/auth';
import { secondsInHour } from 'date-fns/constants';
import type { ServerContext } from '../../context.ts';
import { consumeRateLimit, type RateLimit } from '../../security/rateLimits.ts';
import { redeemCode } from './verificationCodes.ts';

const VERIFICATION_LIMIT: RateLimit = {
  name: 'verifications_per_address',
  points: 100,
  durationSeconds: secondsInHour,
};

/** Resolves when the caller has proven ownership of `phone`. */
export async function verifySignInCode(
  context: ServerContext,
  { phone, code }: VerifyRequest,
  clientAddress: string,
): Promise<void> {
  await consumeRateLimit(context, VERIFICATION_LIMIT, clientAddress);
  await redeemCode(context, { subject: phone, target: phone, code });
}
