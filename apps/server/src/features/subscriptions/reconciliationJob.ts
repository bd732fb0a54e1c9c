import { and, or } from '@prisma/orm-postgres/orm-client';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context.ts';
import type { Row } from '../../database/database.ts';
import type { Job } from '../../jobs/job.ts';
import { synchronizeSubscription } from './synchronizeSubscription.ts';

const INTERVAL_MINUTES = 10;
const BATCH_SIZE = 5000;
const CONCURRENCY = 4;
/** Both stores can recover a failed payment for this long after the expiry. */
const BILLING_RETRY_DAYS = 60;
/** Longer than either store repeats a notification. */
const NOTIFICATION_RETENTION_DAYS = 35;

/** The order puts acknowledgements and expiries before the daily checks, and rows that keep failing last. */
async function findDueSubscriptions(context: ServerContext, now: Date): Promise<Row<'Subscription'>[]> {
  const oneDayAgo = subDays(now, 1);
  return await context.db.orm.public.Subscription.where({ isSuperseded: false })
    .where((row) => row.expiresAt.gt(subDays(now, BILLING_RETRY_DAYS)))
    .where((row) =>
      or(
        row.needsAcknowledgement.eq(true),
        row.lastVerifiedAt.lt(oneDayAgo),
        and(row.status.neq('expired'), row.expiresAt.lt(addMinutes(now, INTERVAL_MINUTES))),
      ),
    )
    .orderBy((row) => row.lastVerifiedAt.desc())
    .limit(BATCH_SIZE)
    .all();
}

/** Repairs the effects of lost notifications and failed acknowledgements. */
export const reconciliationJob: Job = {
  name: 'reconcile-subscriptions',
  cron: `*/${INTERVAL_MINUTES} * * * *`,
  async runJob(context, _payload, signal) {
    const now = context.clock.now();
    const errors: unknown[] = [];
    await pLimit(CONCURRENCY).map(await findDueSubscriptions(context, now), async (row) => {
      if (signal.aborted) return;
      await synchronizeSubscription(context, row.store, (verifier) => verifier.fetchSubscription(row)).catch(
        (error) => errors.push(error),
      );
    });
    // A failed row stays due, so the next run is its retry.
    if (errors.length > 0) {
      context.logger.error(
        { err: errors[0], failureCount: errors.length },
        'Subscription reconciliation failed',
      );
    }
    await context.db.orm.public.StoreNotification.where(({ receivedAt }) =>
      receivedAt.lt(subDays(now, NOTIFICATION_RETENTION_DAYS)),
    ).deleteAndCount();
  },
};
