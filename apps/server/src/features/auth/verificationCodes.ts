import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_TTL_SECONDS, type CodeResponse } from '@legal-rights/contracts/auth';
import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subHours } from 'date-fns/subHours';
import type { BaseContext } from '../../context.ts';
import type { Transaction } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { computeHmac } from '../../security/computeHmac.ts';

const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_HOURS = 1;
const RESEND_DELAY_SECONDS = 30;

export interface VerificationCode {
  /** A phone number or a user id. A subject has one valid code and one failure count. */
  subject: string;
  /** The phone number or email address whose ownership the code proves. */
  target: string;
  code: string;
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Replaces the subject's previous code and keeps its failure count. */
export async function storeCode(
  context: BaseContext,
  { subject, target, code }: VerificationCode,
): Promise<CodeResponse> {
  const values = {
    codeHash: computeHmac(context, subject, target, code),
    expiresAt: addSeconds(context.clock.now(), CODE_TTL_SECONDS),
  };
  await context.db.orm.public.VerificationCode.upsert({
    create: { subjectHash: computeHmac(context, subject), ...values },
    update: values,
  });
  return { expiresInSeconds: CODE_TTL_SECONDS, resendAfterSeconds: RESEND_DELAY_SECONDS };
}

/** Accepts a code once. Throws `code_invalid`, `code_expired` or `code_attempts_exceeded`. */
export async function redeemCode(
  context: BaseContext,
  { subject, target, code }: VerificationCode,
): Promise<void> {
  const now = context.clock.now();
  // The error is returned, because throwing it would roll back the failure count.
  const error = await context.db.transaction(async (transaction) => {
    const codes = transaction.orm.public.VerificationCode.where({
      subjectHash: computeHmac(context, subject),
    });
    const storedCode = await codes.forUpdate().first();
    if (!storedCode) return new ApiError('code_expired', 'No code is pending');

    const windowEnd = addHours(storedCode.lastFailedAt ?? 0, FAILURE_WINDOW_HOURS);
    const failureCount = windowEnd > now ? storedCode.failureCount : 0;
    if (failureCount >= MAX_FAILURE_COUNT) {
      return new ApiError('code_attempts_exceeded', `code was wrong ${MAX_FAILURE_COUNT} times`, {
        retryAfterSeconds: differenceInSeconds(windowEnd, now, { roundingMethod: 'ceil' }),
      });
    }
    if (storedCode.expiresAt <= now) return new ApiError('code_expired', 'No code is pending');
    if (storedCode.codeHash !== computeHmac(context, subject, target, code)) {
      await codes.updateAndCount({ failureCount: failureCount + 1, lastFailedAt: now });
      return new ApiError('code_invalid', 'code does not match');
    }
    await codes.deleteAndCount();
    return undefined;
  });
  if (error) throw error;
}

export async function deleteCode(
  context: BaseContext,
  transaction: Transaction,
  subject: string,
): Promise<void> {
  await transaction.orm.public.VerificationCode.where({
    subjectHash: computeHmac(context, subject),
  }).deleteAndCount();
}

/** Keeps an expired code for as long as its failure count can apply. */
export async function deleteExpiredCodes(context: BaseContext): Promise<void> {
  const cutoff = subHours(context.clock.now(), FAILURE_WINDOW_HOURS);
  await context.db.orm.public.VerificationCode.where((code) => code.expiresAt.lt(cutoff)).deleteAndCount();
}
