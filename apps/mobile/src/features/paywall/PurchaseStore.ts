import type { Profile } from '@legal-rights/contracts/profile';
import type { ProductId, Purchase } from '@legal-rights/contracts/subscriptions';
import { hasErrorCode } from '../../api/apiResult';
import type { StoreProduct, StoreTransaction } from '../../device/billing';
import { createState } from '../../runtime/createState';
import { AccountStore } from '../../runtime/Store';
import { ProfileStore } from '../profile/ProfileStore';

/** The server may make three consecutive requests to the store. */
const VERIFICATION_TIMEOUT_MS = 35_000;

/** Of several transactions' outcomes, the first in this order is shown. */
const TRANSACTION_OUTCOMES = ['activated', 'unconfirmed', 'pending', 'in_use', 'invalid'] as const;

export type PurchaseOutcome =
  (typeof TRANSACTION_OUTCOMES)[number] | 'not_found' | 'cancelled' | 'store_failed';

type Operation = 'purchase' | 'restoration';

/** Keeps nothing on the device: the store itself holds a transaction until it is finished. */
export class PurchaseStore extends AccountStore {
  /** Undefined while loading, and empty when the store is unavailable. */
  readonly products = createState<StoreProduct[] | undefined>(undefined);
  readonly activeOperation = createState<Operation | undefined>(undefined);
  readonly outcome = createState<PurchaseOutcome | undefined>(undefined);
  private readonly billing = this.context.services.billing;
  private readonly profiles = this.context.getStore(ProfileStore);

  readonly loadProducts = async (): Promise<void> => {
    if (this.products.get()?.length === 0) this.products.set(undefined);
    this.products.set(await this.billing.fetchProducts().catch(() => this.products.get() ?? []));
  };

  buyProduct(productId: ProductId, userId: string): Promise<void> {
    return this.runOperation('purchase', async () => {
      // Google Play would sell the second plan beside the first, and charge for both.
      const existingOutcome = await this.submitTransactions(await this.billing.listTransactions());
      if (existingOutcome !== 'not_found' && existingOutcome !== 'invalid') return existingOutcome;
      const result = await this.billing.requestPurchase(productId, userId);
      return typeof result === 'string' ? result : this.submitTransactions(result);
    });
  }

  readonly restorePurchases = (): Promise<void> =>
    this.runOperation('restoration', async () => {
      await this.billing.synchronizeTransactions();
      return this.submitTransactions(await this.billing.listTransactions());
    });

  /** Submits paid transactions that the server has not confirmed. Without a store, the stored plan applies. */
  readonly recoverPurchases = async (): Promise<void> => {
    if (this.activeOperation.get()) return;
    const transactions = await this.billing.listTransactions().catch(() => []);
    const unfinishedTransactions = transactions.filter(({ state }) => state === 'unfinished');
    if (unfinishedTransactions.length === 0) return;
    const outcome = await this.submitTransactions(unfinishedTransactions);
    this.outcome.set(outcome === 'not_found' ? undefined : outcome);
  };

  /** An outcome that awaits the store or the server stays, so that the user does not pay again. */
  readonly dismissOutcome = (): void => {
    const outcome = this.outcome.get();
    if (outcome !== 'pending' && outcome !== 'unconfirmed') this.outcome.set(undefined);
  };

  private async runOperation(
    operation: Operation,
    getOutcome: () => Promise<PurchaseOutcome>,
  ): Promise<void> {
    if (this.activeOperation.get()) return;
    this.activeOperation.set(operation);
    this.outcome.set(undefined);
    this.outcome.set(await getOutcome().catch(() => 'store_failed' as const));
    this.activeOperation.set(undefined);
  }

  private async submitTransactions(transactions: StoreTransaction[]): Promise<PurchaseOutcome> {
    const outcomes: PurchaseOutcome[] = [];
    for (const transaction of transactions) outcomes.push(await this.submitTransaction(transaction));
    return TRANSACTION_OUTCOMES.find((outcome) => outcomes.includes(outcome)) ?? 'not_found';
  }

  private async submitTransaction({
    productId,
    receipt,
    state,
    finishTransaction,
  }: StoreTransaction): Promise<PurchaseOutcome> {
    if (state === 'pending') return 'pending';
    const result = await this.context.api.request<Profile>('POST /subscriptions', {
      json: { store: this.billing.store, productId, receipt } satisfies Purchase,
      timeoutMs: VERIFICATION_TIMEOUT_MS,
    });
    if (hasErrorCode(result, 'purchase_pending')) return 'pending';
    if (hasErrorCode(result, 'receipt_invalid')) return 'invalid';
    // `receipt_in_use` also means that the server has stored the purchase, for its owner.
    if (!result.ok && !hasErrorCode(result, 'receipt_in_use')) return 'unconfirmed';

    if (result.ok) this.profiles.setProfile(result.data);
    // After a failure the transaction stays unfinished, and the next recovery repeats these steps.
    if (state === 'unfinished')
      await finishTransaction().catch((error) => this.context.services.monitoring.reportError(error));
    if (!result.ok) return 'in_use';
    return result.data.plan === 'pro' ? 'activated' : 'not_found';
  }
}
