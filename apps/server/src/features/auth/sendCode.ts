import type { CodeResponse } from '@legal-rights/contracts/auth';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { adjustRateLimit, consumeRateLimit, type RateLimit } from '../../security/rateLimits.ts';
import type { CodeMessage } from './mailer.ts';
import { generateCode, storeCode, type VerificationCode } from './verificationCodes.ts';

const ADDRESS_LIMIT: RateLimit = { name: 'codes_per_address', points: 30, durationSeconds: secondsInHour };
const SUBJECT_LIMITS: RateLimit[] = [
  { name: 'codes_per_minute', points: 3, durationSeconds: secondsInMinute },
  { name: 'codes_per_hour', points: 5, durationSeconds: secondsInHour },
  { name: 'codes_per_day', points: 10, durationSeconds: secondsInDay },
];

type AppliedLimit = [limit: RateLimit, subject: string];

interface CodeDelivery extends Omit<VerificationCode, 'code'> {
  message: Omit<CodeMessage, 'code'>;
  clientAddress: string;
  /** Bounds the codes that all callers together send to one country. */
  destinationLimit?: AppliedLimit;
}

export async function sendCode(context: ServerContext, delivery: CodeDelivery): Promise<CodeResponse> {
  const { subject, target, message } = delivery;
  const limits: AppliedLimit[] = [
    [ADDRESS_LIMIT, delivery.clientAddress],
    ...SUBJECT_LIMITS.map((limit): AppliedLimit => [limit, subject]),
    ...(delivery.destinationLimit ? [delivery.destinationLimit] : []),
  ];
  const consumedLimits: AppliedLimit[] = [];
  const code = generateCode();
  try {
    for (const limit of limits) {
      await consumeRateLimit(context, ...limit);
      consumedLimits.push(limit);
    }
    await context.mailer.sendCode({ ...message, code }).catch((cause: unknown) => {
      throw new ApiError('code_delivery_failed', 'The mail server did not accept the code', { cause });
    });
  } catch (error) {
    // Only sent codes count, so retries during an outage do not lock the user out afterwards.
    for (const limit of consumedLimits) await adjustRateLimit(context, ...limit, -1);
    throw error;
  }
  // Stored last, so that a failed delivery leaves the previous code valid.
  return storeCode(context, { subject, target, code });
}
