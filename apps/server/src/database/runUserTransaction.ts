import type { DatabaseContext } from '../context.ts';
import { ApiError } from '../http/ApiError.ts';
import type { Row, Transaction } from './database.ts';

/** A transaction that holds the lock on `user`. */
export interface UserTransaction {
  transaction: Transaction;
  user: Row<'User'>;
  /** Read after the lock was acquired. */
  now: Date;
}

/** Serialises the changes to one user's quota, plan and conversations across replicas. */
export function runUserTransaction<Result>(
  context: DatabaseContext,
  userId: string,
  callback: (scope: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction(async (transaction) => {
    const user = await transaction.orm.public.User.where({ id: userId }).forNoKeyUpdate().first();
    if (!user) throw new ApiError('unauthorized', 'The account has been deleted');
    return callback({ transaction, user, now: context.clock.now() });
  });
}
