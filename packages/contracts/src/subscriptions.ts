import { object, string, type InferType } from 'yup';

export const STORES = ['apple', 'google'] as const;

export type Store = (typeof STORES)[number];

/** Both stores use these product identifiers. */
export const PRODUCT_IDS = ['pro_monthly', 'pro_yearly'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export const BILLING_PERIOD_MONTHS = { pro_monthly: 1, pro_yearly: 12 } as const satisfies Record<
  ProductId,
  number
>;

export function isProductId(value: unknown): value is ProductId {
  return PRODUCT_IDS.includes(value as ProductId);
}

/** Every status except `expired` gives access until `expiresAt`. `cancelled` means that renewal is off. */
export const SUBSCRIPTION_STATUSES = ['active', 'grace', 'cancelled', 'expired'] as const;

export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

const MAX_RECEIPT_LENGTH = 20_000;

/** Body of `POST /subscriptions`, which responds with the profile. */
export const purchaseSchema = object({
  store: string().oneOf(STORES).required(),
  productId: string().oneOf(PRODUCT_IDS).required(),
  /** The signed transaction (JWS) in the App Store, the purchase token in Google Play. */
  receipt: string().max(MAX_RECEIPT_LENGTH).required(),
});

export type Purchase = InferType<typeof purchaseSchema>;

const subscriptionSchema = object({
  store: string().oneOf(STORES).required(),
  productId: string().required(),
  status: string().oneOf(SUBSCRIPTION_STATUSES).required(),
  expiresAt: string().required(),
});

export type Subscription = InferType<typeof subscriptionSchema>;

/** Response of `GET /subscriptions/current`. Null when no subscription gives access. */
export const currentSubscriptionSchema = object({ subscription: subscriptionSchema.nullable().defined() });
