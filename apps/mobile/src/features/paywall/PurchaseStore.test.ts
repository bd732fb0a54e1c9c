import { createTestRuntime } from '../../../test/createTestRuntime';
import { createErrorResponse } from '../../../test/createTestServices';
import { AppRuntime } from '../../runtime/AppRuntime';
import { ProfileStore } from '../profile/ProfileStore';
import { PurchaseStore } from './PurchaseStore';

let runtime, services, billing, store, transaction, handleRequest;
const buyProduct = () => store.buyProduct('pro_monthly', 'user-id');

beforeEach(async () => {
  ({ runtime, services } = await createTestRuntime());
  ({ billing } = services);
  store = runtime.getStore(PurchaseStore);
  transaction = {
    productId: 'pro_monthly',
    receipt: 'receipt',
    state: 'unfinished',
    finishTransaction: jest.fn(async () => {}),
  };
  billing.requestPurchase.mockResolvedValue([transaction]);
  handleRequest = services.routes['POST /subscriptions'] = jest.fn(() => Response.json({ plan: 'pro' }));
});

it.each([
  ['activated', 1, () => Response.json({ plan: 'pro' })],
  ['not_found', 1, () => Response.json({ plan: 'free' })],
  ['in_use', 1, () => createErrorResponse(409, 'receipt_in_use')],
  ['pending', 0, () => createErrorResponse(409, 'purchase_pending')],
  ['invalid', 0, () => createErrorResponse(400, 'receipt_invalid')],
  ['unconfirmed', 0, () => createErrorResponse(503, 'store_unavailable')],
])('has outcome %s and finishes %i transactions', async (outcome, finishCount, createResponse) => {
  handleRequest.mockImplementation(createResponse);
  await buyProduct();
  expect(store.outcome.get()).toBe(outcome);
  expect(transaction.finishTransaction).toHaveBeenCalledTimes(finishCount);
});

it('submits an interrupted purchase after a restart, and no finished or pending one', async () => {
  handleRequest.mockRejectedValueOnce(new Error('Network request failed'));
  await buyProduct();
  expect(transaction.finishTransaction).not.toHaveBeenCalled();

  billing.listTransactions.mockResolvedValue([
    transaction,
    { ...transaction, state: 'finished' },
    { ...transaction, state: 'pending' },
  ]);
  runtime = await AppRuntime.create(services);
  await runtime.getStore(PurchaseStore).recoverPurchases();
  expect(handleRequest).toHaveBeenCalledTimes(2);
  expect(transaction.finishTransaction).toHaveBeenCalledTimes(1);
  expect(runtime.getStore(ProfileStore).isPro).toBe(true);
});

it.each([
  ['finished', 'activated'],
  ['pending', 'pending'],
])('sells no second plan beside a %s one', async (state, outcome) => {
  billing.listTransactions.mockResolvedValue([{ ...transaction, productId: 'pro_yearly', state }]);
  await buyProduct();
  expect(store.outcome.get()).toBe(outcome);
  expect(billing.requestPurchase).not.toHaveBeenCalled();
});

it('opens one payment sheet for a double tap', async () => {
  await Promise.all([buyProduct(), buyProduct()]);
  expect(billing.requestPurchase.mock.calls).toEqual([['pro_monthly', 'user-id']]);
});

it('activates PRO when finishTransaction fails', async () => {
  transaction.finishTransaction.mockRejectedValue(new Error('Service disconnected'));
  await buyProduct();
  expect(store.outcome.get()).toBe('activated');
});

it('keeps the stored plan when the store is unreachable', async () => {
  await buyProduct();
  for (const method of [billing.listTransactions, billing.fetchProducts])
    method.mockRejectedValue(new Error('Service unavailable'));
  await store.recoverPurchases();
  await store.loadProducts();
  await store.restorePurchases();
  expect([store.outcome.get(), store.products.get()]).toEqual(['store_failed', []]);
  expect(runtime.getStore(ProfileStore).isPro).toBe(true);
});
