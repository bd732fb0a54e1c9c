import type { Subscription } from '@legal-rights/contracts/subscriptions';
import { getQueryTarget, queryBuilder, type Queryable } from '../../database/database.ts';

const subscriptionQuery = await queryBuilder.prepare(
  { userId: 'pg/uuid@1', now: 'pg/timestamptz-date@1' },
  ({ userId, now }) =>
    queryBuilder.orm.public.Subscription.where({ userId, isSuperseded: false })
      .where(({ status }) => status.neq('expired'))
      .where(({ expiresAt }) => expiresAt.gt(now))
      .orderBy(({ expiresAt }) => expiresAt.desc())
      .select('store', 'productId', 'status', 'expiresAt')
      .prepared.first(),
);

/** The subscription that gives the user access for the longest time after `now`. */
export async function findCurrentSubscription(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<Subscription | null> {
  const row = await subscriptionQuery.query(getQueryTarget(db), { userId, now });
  return row && { ...row, expiresAt: row.expiresAt.toISOString() };
}

/** Derives the plan from all of the user's subscriptions. `transaction` must hold the lock on the user. */
export async function updatePlan(transaction: Queryable, userId: string, now: Date): Promise<void> {
  const subscription = await findCurrentSubscription(transaction, userId, now);
  await transaction.orm.public.User.where({ id: userId }).updateAndCount({
    plan: subscription ? 'pro' : 'free',
    proExpiresAt: subscription && new Date(subscription.expiresAt),
  });
}
