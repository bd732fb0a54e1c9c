import type { Plan } from '@legal-rights/contracts/quota';
import type { Row } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';

export type LockedErrorCode = 'voice_locked' | 'document_locked';

export function getEffectivePlan({ plan, proExpiresAt }: Row<'User'>, now: Date): Plan {
  return plan === 'pro' && proExpiresAt !== null && proExpiresAt > now ? 'pro' : 'free';
}

export function assertProPlan(user: Row<'User'>, now: Date, errorCode: LockedErrorCode): void {
  if (getEffectivePlan(user, now) !== 'pro') throw new ApiError(errorCode, 'plan must be pro');
}
