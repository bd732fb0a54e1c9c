import type { ProductId, Purchase, Store, SubscriptionStatus } from '@legal-rights/contracts/subscriptions';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';

export interface SubscriptionReference {
  /** `originalTransactionId` in the App Store, `purchaseToken` in Google Play. */
  storeSubscriptionId: string;
  isSandbox?: boolean;
}

/** The state of a subscription as the store's server API reports it now. */
export interface StoreSubscription extends Required<SubscriptionReference> {
  productId: ProductId;
  status: SubscriptionStatus;
  /** In status `grace`, the end of the grace period. */
  expiresAt: Date;
  needsAcknowledgement: boolean;
  /** The user id that the app attached to the purchase. The account may have been deleted since. */
  accountToken?: string;
  /** `storeSubscriptionId` of the subscription that this one replaces. */
  supersededId?: string;
}

export interface NotificationRequest {
  body: unknown;
  authorization?: string;
}

export interface StoreNotification {
  notificationId: string;
  /** Absent in test notifications and in types that concern no single subscription. */
  reference?: SubscriptionReference;
}

/** Methods throw an `ApiError`. The code `store_unavailable` marks a failure that a retry can resolve. */
export interface StoreVerifier {
  /** Throws `receipt_invalid` or `purchase_pending`. */
  verifyPurchase(purchase: Purchase): Promise<StoreSubscription>;
  /** Throws `receipt_invalid` or `purchase_pending`. */
  fetchSubscription(reference: SubscriptionReference): Promise<StoreSubscription>;
  /** Throws `unauthorized` unless the store sent `request`. */
  verifyNotification(request: NotificationRequest): Promise<StoreNotification>;
  acknowledgePurchase?(subscription: StoreSubscription): Promise<void>;
}

/** A store in which the app is not published has no verifier. */
export type StoreVerifiers = Partial<Record<Store, StoreVerifier>>;

declare module '../../context.ts' {
  interface Adapters {
    storeVerifiers: StoreVerifiers;
  }
}

export function getStoreVerifier(context: ServerContext, store: Store): StoreVerifier {
  const verifier = context.storeVerifiers[store];
  if (!verifier) throw new ApiError('store_unavailable', `store "${store}" is not configured`);
  return verifier;
}
