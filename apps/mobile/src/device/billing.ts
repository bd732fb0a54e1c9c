import type { ProductId, Store } from '@legal-rights/contracts/subscriptions';

export interface StoreProduct {
  productId: ProductId;
  /** The recurring price as the store formats it. */
  displayPrice: string;
  price: number;
}

export interface StoreTransaction {
  productId: ProductId;
  receipt: string;
  /** `pending` is not paid yet. The store keeps offering an `unfinished` transaction until it is finished. */
  state: 'pending' | 'unfinished' | 'finished';
  finishTransaction: () => Promise<void>;
}

/** In-app purchases. Methods reject when the store cannot be reached. */
export interface Billing {
  store: Store;
  fetchProducts(): Promise<StoreProduct[]>;
  /** Opens the store's payment sheet. `accountToken`, a UUID, links the purchase to the user. */
  requestPurchase(
    productId: ProductId,
    accountToken: string,
  ): Promise<StoreTransaction[] | 'cancelled' | 'pending'>;
  /** The active, pending and unfinished transactions that the device knows. Shows no prompt. */
  listTransactions(): Promise<StoreTransaction[]>;
  /** Updates that list from the store account. May ask the user to sign in to the store. */
  synchronizeTransactions(): Promise<void>;
  /** `listener` is called when a transaction changes. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
