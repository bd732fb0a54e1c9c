import { QUESTION_LIMITS, type Quota } from '@legal-rights/contracts/quota';
import { getQueryTarget, queryBuilder, type Queryable, type Row } from '../../database/database.ts';
import { getQuotaPeriod } from './getQuotaPeriod.ts';
import { getEffectivePlan } from './plan.ts';

// One statement reads one snapshot, so a reservation that is being committed counts exactly once.
const usageQuery = await queryBuilder.prepare(
  { id: 'pg/uuid@1', periodMonth: 'pg/text@1', now: 'pg/timestamptz-date@1' },
  ({ id, periodMonth, now }) =>
    queryBuilder.orm.public.User.where({ id })
      .select('id')
      .include('quotaPeriods', (periods) => periods.where({ periodMonth }).sum('questionsUsed'))
      .include('quotaReservations', (reservations) =>
        reservations
          .where({ periodMonth })
          .where((reservation) => reservation.expiresAt.gt(now))
          .count(),
      )
      .prepared.first(),
);

export async function getQuota(db: Queryable, user: Row<'User'>, now: Date): Promise<Quota> {
  const { periodMonth, resetsAt } = getQuotaPeriod(now);
  const usage = await usageQuery.query(getQueryTarget(db), { id: user.id, periodMonth, now });
  const limit = QUESTION_LIMITS[getEffectivePlan(user, now)];
  const usedCount = (usage?.quotaPeriods ?? 0) + (usage?.quotaReservations ?? 0);
  return { limit, remaining: Math.max(0, limit - usedCount), resetsAt: resetsAt.toISOString() };
}
