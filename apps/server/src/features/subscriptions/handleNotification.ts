import type { Store } from '@legal-rights/contracts/subscriptions';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getStoreVerifier, type NotificationRequest } from './storeVerifier.ts';
import { synchronizeSubscription } from './synchronizeSubscription.ts';

/**
 * A notification only names the subscription to fetch, so the order of delivery is irrelevant. It is recorded
 * after it was applied: on `store_unavailable` the response is 503 and the store delivers it again.
 */
export async function handleNotification(
  context: ServerContext,
  store: Store,
  request: NotificationRequest,
): Promise<void> {
  const { notificationId, reference } = await getStoreVerifier(context, store).verifyNotification(request);
  const { StoreNotification } = context.db.orm.public;
  if (!reference || (await StoreNotification.first({ store, notificationId }))) return;
  try {
    await synchronizeSubscription(context, store, (verifier) => verifier.fetchSubscription(reference));
  } catch (error) {
    if (!(error instanceof ApiError) || error.code === 'store_unavailable') throw error;
    context.logger.warn({ err: error, store }, 'Notification concerns no paid PRO subscription');
  }
  const receivedAt = context.clock.now();
  await StoreNotification.upsert({ create: { store, notificationId, receivedAt }, update: { receivedAt } });
}
