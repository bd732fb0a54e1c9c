import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { expoBilling } from './expoBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const isIos = Platform.OS === 'ios';
const removeListener = jest.fn();
const createOffer = (offerTokenAndroid, price, phaseCount) => ({
  offerTokenAndroid,
  price,
  displayPrice: `${price} грн`,
  pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) },
});
const product = isIos
  ? {
      id: 'pro_monthly',
      price: 149,
      displayPrice: '149 грн',
      subscriptionOffers: [{ price: 0, displayPrice: '0 грн' }],
    }
  : {
      id: 'pro_monthly',
      price: 0,
      displayPrice: '0 грн',
      subscriptionOffers: [createOffer('trial', 0, 2), createOffer('base', 149, 1)],
    };
const createPurchase = (id, fields = {}) => ({
  id,
  productId: 'pro_monthly',
  purchaseToken: `receipt-${id}`,
  purchaseState: 'purchased',
  ...fields,
});

function requestPurchaseWithEvent(addListener, event) {
  iap.requestPurchase.mockImplementation(async () => void setTimeout(addListener.mock.lastCall[0], 0, event));
  return expoBilling.requestPurchase('pro_monthly', 'user-id');
}

beforeEach(() => {
  jest.clearAllMocks();
  iap.fetchProducts.mockResolvedValue([product, { ...product, id: 'other_product' }]);
  iap.getPendingTransactionsIOS.mockResolvedValue([]);
  iap.purchaseUpdatedListener.mockReturnValue({ remove: removeListener });
  iap.purchaseErrorListener.mockReturnValue({ remove: removeListener });
});

it('returns the recurring price of PRO products, not an introductory one', async () => {
  expect(expoBilling.store).toBe(isIos ? 'apple' : 'google');
  expect(await expoBilling.fetchProducts()).toMatchObject([
    { productId: 'pro_monthly', displayPrice: '149 грн', price: 149 },
  ]);
});

it('links the purchase to the account and leaves it unfinished', async () => {
  const purchase = createPurchase('1');
  const [transaction] = await requestPurchaseWithEvent(iap.purchaseUpdatedListener, purchase);

  expect(iap.requestPurchase.mock.lastCall[0]).toMatchObject({
    type: 'subs',
    request: isIos
      ? { apple: { sku: 'pro_monthly', appAccountToken: 'user-id' } }
      : {
          google: {
            obfuscatedAccountId: 'user-id',
            subscriptionOffers: [{ sku: 'pro_monthly', offerToken: 'base' }],
          },
        },
  });
  expect(transaction).toMatchObject({ receipt: 'receipt-1', state: 'unfinished' });
  expect(removeListener).toHaveBeenCalledTimes(2);
  expect(iap.finishTransaction).not.toHaveBeenCalled();
  await transaction.finishTransaction();
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
});

it('settles from the result of requestPurchase when no event is emitted', async () => {
  iap.requestPurchase.mockResolvedValue(isIos ? createPurchase('1') : [createPurchase('1')]);
  expect(await expoBilling.requestPurchase('pro_monthly', 'user-id')).toMatchObject([
    { receipt: 'receipt-1' },
  ]);
  iap.requestPurchase.mockRejectedValue({ code: iap.ErrorCode.NetworkError });
  await expect(expoBilling.requestPurchase('pro_monthly', 'user-id')).rejects.toEqual({
    code: 'network-error',
  });
});

it.each([
  [iap.ErrorCode.UserCancelled, 'cancelled'],
  [iap.ErrorCode.DeferredPayment, 'pending'],
  [iap.ErrorCode.AlreadyOwned, [expect.objectContaining({ receipt: 'receipt-1' })]],
])('converts the error %s', async (code, expected) => {
  iap.getAvailablePurchases.mockResolvedValue([createPurchase('1')]);
  expect(await requestPurchaseWithEvent(iap.purchaseErrorListener, { code })).toEqual(expected);
});

it('lists each PRO transaction once with its state', async () => {
  const openPurchases = [
    createPurchase('1'),
    createPurchase('2', { purchaseState: 'pending' }),
    createPurchase('3', { productId: 'other_product' }),
  ];
  iap.getPendingTransactionsIOS.mockResolvedValue(openPurchases);
  iap.getAvailablePurchases.mockResolvedValue([
    ...openPurchases,
    createPurchase('4', isIos ? {} : { isAcknowledgedAndroid: true }),
  ]);

  expect((await expoBilling.listTransactions()).map(({ state }) => state)).toEqual([
    'unfinished',
    'pending',
    'finished',
  ]);
  expect(iap.getPendingTransactionsIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
});
