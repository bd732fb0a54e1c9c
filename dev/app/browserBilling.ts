import type { Billing, StoreTransaction } from '@legal-rights/mobile/src/device/billing';
import { showSystemDialog } from './showSystemDialog';

const STORAGE_KEY = 'dev-store-transactions';
const CHOICE_LABELS = {
  unfinished: 'Оплатити',
  pending: 'Відкласти оплату',
  failed: 'Відхилити картку',
  cancelled: 'Скасувати',
};

type StoredTransaction = Omit<StoreTransaction, 'finishTransaction'>;

function readTransactions(): StoredTransaction[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as StoredTransaction[];
}

function saveTransaction(transaction: StoredTransaction): void {
  const otherTransactions = readTransactions().filter(({ receipt }) => receipt !== transaction.receipt);
  localStorage.setItem(STORAGE_KEY, JSON.stringify([...otherTransactions, transaction]));
}

function convertTransaction(transaction: StoredTransaction): StoreTransaction {
  return {
    ...transaction,
    finishTransaction: () => Promise.resolve(saveTransaction({ ...transaction, state: 'finished' })),
  };
}

/** A store whose account is this browser profile. A deferred payment completes at the next page load. */
export function createBrowserBilling(): Billing {
  for (const transaction of readTransactions()) {
    if (transaction.state === 'pending') saveTransaction({ ...transaction, state: 'unfinished' });
  }
  return {
    store: 'google',
    fetchProducts: () =>
      Promise.resolve([
        { productId: 'pro_monthly', displayPrice: '149,00\u00a0грн', price: 149 },
        { productId: 'pro_yearly', displayPrice: '1\u00a0188,00\u00a0грн', price: 1188 },
      ]),
    async requestPurchase(productId) {
      const choice = await showSystemDialog(
        'Тестовий магазин',
        `Тестовий магазин: ${productId}. Кошти не списуються.`,
        CHOICE_LABELS,
      );
      if (!choice || choice === 'cancelled') return 'cancelled';
      if (choice === 'failed') throw new Error('The dev store declined the payment');
      const transaction = { productId, receipt: `dev:${crypto.randomUUID()}`, state: choice };
      saveTransaction(transaction);
      return [convertTransaction(transaction)];
    },
    listTransactions: () => Promise.resolve(readTransactions().map(convertTransaction)),
    synchronizeTransactions: () => Promise.resolve(),
    subscribe: () => () => undefined,
  };
}
