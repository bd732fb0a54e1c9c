import { QUESTION_LIMITS, type Quota } from '@legal-rights/contracts/quota';
import type { Queryable, Row } from '../../database/database.ts';
import { getQuotaPeriod } from './getQuotaPeriod.ts';
import { getEffectivePlan } from './plan.ts';

export async function getQuota(db: Queryable, user: Row<'User'>, now: Date): Promise<Quota> {
  const { periodMonth, resetsAt } = getQuotaPeriod(now);
  // One statement reads one snapshot, so a reservation that is being committed counts exactly once.
  const usage = await db.orm.public.User.select('id')
    .include('quotaPeriods', (periods) => periods.where({ periodMonth }).sum('questionsUsed'))
    .include('quotaReservations', (reservations) =>
      reservations
        .where({ periodMonth })
        .where((reservation) => reservation.expiresAt.gt(now))
        .count(),
    )
    .first({ id: user.id });
  const limit = QUESTION_LIMITS[getEffectivePlan(user, now)];
  const usedCount = (usage?.quotaPeriods ?? 0) + (usage?.quotaReservations ?? 0);
  return { limit, remaining: Math.max(0, limit - usedCount), resetsAt: resetsAt.toISOString() };
}
