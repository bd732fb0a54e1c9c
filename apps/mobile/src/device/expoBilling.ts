import { isProductId, PRODUCT_IDS } from '@legal-rights/contracts/subscriptions';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import type { Billing, StoreProduct, StoreTransaction } from './billing';

type Offer = StoreProduct & { offerToken?: string | null };

function convertProduct(product: iap.ProductSubscription): Offer[] {
  // Google Play lists promotions beside the base plan, which is the offer with a single pricing phase.
  const basePlan = product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const { displayPrice, price } = basePlan ?? product;
  if (!isProductId(product.id) || !price) return [];
  return [{ productId: product.id, displayPrice, price, offerToken: basePlan?.offerTokenAndroid }];
}

function convertPurchase(purchase: iap.Purchase, isFinished: boolean): StoreTransaction[] {
  const { productId, purchaseToken, purchaseState } = purchase;
  if (!isProductId(productId) || !purchaseToken) return [];
  const paidState = isFinished ? 'finished' : 'unfinished';
  return [
    {
      productId,
      receipt: purchaseToken,
      state: purchaseState === 'pending' ? 'pending' : paidState,
      finishTransaction: () => iap.finishTransaction({ purchase, isConsumable: false }),
    },
  ];
}

async function fetchOffers(): Promise<Offer[]> {
  await iap.initConnection();
  const products = await iap.fetchProducts({ skus: [...PRODUCT_IDS], type: 'subs' });
  return ((products ?? []) as iap.ProductSubscription[]).flatMap(convertProduct);
}

/** expo-iap reports a result as an event, but omits the event for a transaction that it has reported before. */
function waitForPurchase(request: iap.RequestSubscriptionPropsByPlatforms): Promise<iap.Purchase> {
  const listeners: { remove(): void }[] = [];
  return new Promise<iap.Purchase>((resolve, reject) => {
    listeners.push(iap.purchaseUpdatedListener(resolve), iap.purchaseErrorListener(reject));
    iap.requestPurchase({ type: 'subs', request }).then((result) => {
      const [purchase] = [result].flat();
      if (purchase) resolve(purchase);
    }, reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function listTransactions(): Promise<StoreTransaction[]> {
  await iap.initConnection();
  const activePurchases = await iap.getAvailablePurchases();
  const unfinishedPurchases: iap.Purchase[] =
    Platform.OS === 'ios'
      ? await iap.getPendingTransactionsIOS()
      : activePurchases.filter((purchase) => !(purchase as iap.PurchaseAndroid).isAcknowledgedAndroid);
  return [
    ...unfinishedPurchases.flatMap((purchase) => convertPurchase(purchase, false)),
    ...activePurchases
      .filter((purchase) => !unfinishedPurchases.some(({ id }) => id === purchase.id))
      .flatMap((purchase) => convertPurchase(purchase, true)),
  ];
}

export const expoBilling: Billing = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  fetchProducts: fetchOffers,
  listTransactions,
  async requestPurchase(sku, accountToken) {
    const offerToken = (await fetchOffers()).find(({ productId }) => productId === sku)?.offerToken;
    try {
      const purchase = await waitForPurchase({
        apple: { sku, appAccountToken: accountToken },
        google: {
          skus: [sku],
          obfuscatedAccountId: accountToken,
          subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
        },
      });
      return convertPurchase(purchase, false);
    } catch (error) {
      const { code } = error as { code?: iap.ErrorCode };
      if (code === iap.ErrorCode.UserCancelled) return 'cancelled';
      if (code === iap.ErrorCode.DeferredPayment || code === iap.ErrorCode.Pending) return 'pending';
      if (code === iap.ErrorCode.AlreadyOwned) return listTransactions();
      throw error;
    }
  },
  async synchronizeTransactions() {
    await iap.initConnection();
    await iap.restorePurchases();
  },
  subscribe(listener) {
    const subscription = iap.purchaseUpdatedListener(listener);
    return () => subscription.remove();
  },
};
