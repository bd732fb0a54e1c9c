import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { isProductId, type SubscriptionStatus } from '@legal-rights/contracts/subscriptions';
import type { StoreSubscription } from '../../features/subscriptions/storeVerifier.ts';
import { ApiError } from '../../http/ApiError.ts';

/** Any other state (on hold, paused, expired, or one added later) gives no access. */
const STATUSES: Record<string, SubscriptionStatus | undefined> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
};

export function convertGooglePlayPurchase(
  purchaseToken: string,
  purchase: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
): StoreSubscription {
  // An unpaid upgrade names the running subscription in linkedPurchaseToken, but must not supersede it.
  if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    throw new ApiError('purchase_pending', 'The payment has not been completed');
  }
  if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED') {
    throw new ApiError('receipt_invalid', 'The purchase was cancelled before payment');
  }
  // After a deferred plan change there are two items, and the one that has not started has no expiryTime.
  const [item] = (purchase.lineItems ?? [])
    .flatMap(({ productId, expiryTime }) =>
      isProductId(productId) && expiryTime ? { productId, expiresAt: new Date(expiryTime) } : [],
    )
    .sort((first, second) => second.expiresAt.getTime() - first.expiresAt.getTime());
  if (!item) throw new ApiError('receipt_invalid', 'receipt is for another product');

  const status = STATUSES[purchase.subscriptionState ?? ''] ?? 'expired';
  // A resubscription in the Play Store app is linked to an account only through the expired purchase.
  const { expiredExternalAccountIdentifiers, expiredPurchaseToken } = purchase.outOfAppPurchaseContext ?? {};
  const accountIdentifiers = purchase.externalAccountIdentifiers ?? expiredExternalAccountIdentifiers;
  return {
    ...item,
    storeSubscriptionId: purchaseToken,
    status,
    isSandbox: Boolean(purchase.testPurchase),
    needsAcknowledgement:
      status !== 'expired' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    accountToken: accountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
    supersededId: purchase.linkedPurchaseToken ?? expiredPurchaseToken ?? undefined,
  };
}
