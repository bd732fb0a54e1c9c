import type { Store } from '@legal-rights/contracts/subscriptions';
import type { ServerContext } from '../../context.ts';
import { saveSubscription } from './saveSubscription.ts';
import { getStoreVerifier, type StoreSubscription, type StoreVerifier } from './storeVerifier.ts';

/** After a failure `needsAcknowledgement` stays set, and the reconciliation job retries. */
async function acknowledgePurchase(
  context: ServerContext,
  store: Store,
  subscription: StoreSubscription,
): Promise<void> {
  const { storeSubscriptionId } = subscription;
  try {
    await getStoreVerifier(context, store).acknowledgePurchase?.(subscription);
    await context.db.orm.public.Subscription.where({ store, storeSubscriptionId }).updateAndCount({
      needsAcknowledgement: false,
    });
  } catch (error) {
    context.logger.error({ err: error, store }, 'Purchase acknowledgement failed');
  }
}

/** Copies a subscription's current state from `store` and returns its owner's id. A failed fetch changes nothing. */
export async function synchronizeSubscription(
  context: ServerContext,
  store: Store,
  fetchSubscription: (verifier: StoreVerifier) => Promise<StoreSubscription>,
  claimantId?: string,
): Promise<string | undefined> {
  const verifiedAt = context.clock.now();
  const subscription = await fetchSubscription(getStoreVerifier(context, store));
  const ownerId = await context.db.transaction((transaction) =>
    saveSubscription(transaction, { store, subscription, verifiedAt, claimantId }),
  );
  // A purchase that benefits no account stays unacknowledged, so Google Play refunds it.
  if (ownerId && subscription.needsAcknowledgement) await acknowledgePurchase(context, store, subscription);
  return ownerId;
}
