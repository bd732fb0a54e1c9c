import { BILLING_PERIOD_MONTHS, type ProductId } from '@legal-rights/contracts/subscriptions';
import { addMonths } from 'date-fns/addMonths';
import { hash } from 'node:crypto';
import type { Clock } from '../../apps/server/src/context.ts';
import type {
  StoreSubscription,
  StoreVerifier,
  StoreVerifiers,
} from '../../apps/server/src/features/subscriptions/storeVerifier.ts';
import { ApiError } from '../../apps/server/src/http/ApiError.ts';

/** Accepts every receipt that starts with "dev:" as a subscription that always renews. */
export function createDevStoreVerifiers(clock: Clock): StoreVerifiers {
  // The identifier holds the product, so the verifier needs no state across restarts.
  function getSubscription(storeSubscriptionId: string): Promise<StoreSubscription> {
    const productId = storeSubscriptionId.split(':')[0] as ProductId;
    return Promise.resolve({
      storeSubscriptionId,
      productId,
      status: 'active',
      expiresAt: addMonths(clock.now(), BILLING_PERIOD_MONTHS[productId]),
      isSandbox: true,
      needsAcknowledgement: false,
    });
  }

  const verifier: StoreVerifier = {
    verifyPurchase: ({ receipt, productId }) =>
      receipt.startsWith('dev:')
        ? getSubscription(`${productId}:${hash('sha256', receipt)}`)
        : Promise.reject(new ApiError('receipt_invalid', 'receipt must start with "dev:"')),
    fetchSubscription: ({ storeSubscriptionId }) => getSubscription(storeSubscriptionId),
    verifyNotification: () =>
      Promise.reject(new ApiError('unauthorized', 'The dev store sends no notifications')),
  };
  return { apple: verifier, google: verifier };
}
