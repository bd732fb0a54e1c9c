import type { ServerContext } from '../../context.ts';
import { runUserTransaction } from '../../database/runUserTransaction.ts';
import { deleteRateLimits } from '../../security/rateLimits.ts';
import { deleteCode } from '../auth/verificationCodes.ts';

/** Deletes every row about the user. Codes, rate limits and jobs have no foreign key; all else cascades. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await runUserTransaction(context, userId, async ({ transaction, user }) => {
    for (const subject of [user.id, user.phone]) {
      await deleteCode(context, transaction, subject);
      await deleteRateLimits(context, transaction, subject);
    }
    await transaction.execute(
      transaction.raw.sql`DELETE FROM pgboss.job WHERE data ->> 'userId' = ${userId}`.affectedCount().build(),
    );
    await transaction.orm.public.User.where({ id: userId }).deleteAndCount();
  });
  // Lets the operator repeat the deletion after restoring a backup.
  context.logger.info({ userId }, 'Account deleted');
}
