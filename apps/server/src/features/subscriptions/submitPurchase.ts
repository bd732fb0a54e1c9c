import type { Profile } from '@legal-rights/contracts/profile';
import type { Purchase } from '@legal-rights/contracts/subscriptions';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { consumeRateLimit, type RateLimit } from '../../security/rateLimits.ts';
import { getProfile } from '../profile/profile.ts';
import { synchronizeSubscription } from './synchronizeSubscription.ts';

/** Protects the stores' API quotas, which all users share. */
const PURCHASE_RATE_LIMIT: RateLimit = { name: 'purchase', points: 60, durationSeconds: 3600 };

/** Verifies a new or restored purchase. Idempotent. The plan stays `free` if the subscription has ended. */
export async function submitPurchase(
  context: ServerContext,
  userId: string,
  purchase: Purchase,
): Promise<Profile> {
  await consumeRateLimit(context, PURCHASE_RATE_LIMIT, userId);
  const ownerId = await synchronizeSubscription(
    context,
    purchase.store,
    (verifier) => verifier.verifyPurchase(purchase),
    userId,
  );
  const user = await context.db.orm.public.User.first({ id: userId });
  if (!user) throw new ApiError('unauthorized', 'The account has been deleted');
  if (ownerId !== userId) throw new ApiError('receipt_in_use', 'receipt belongs to another account');
  return getProfile(context, user);
}
