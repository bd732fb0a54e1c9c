import { STORES } from '@legal-rights/contracts/subscriptions';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../../../../test/support/stores/FakeStore.ts';
import { getPlan, setUpStores } from '../../../../../test/support/stores/setUpStores.ts';

const { server, stores, createStoreClient } = await setUpStores();
const addDays = (dayCount) => new Date(Date.now() + dayCount * DAY_MS);
const getSubscription = async (user) =>
  (await user.request('GET', '/subscriptions/current')).body.subscription;

describe.each(STORES)('%s', (storeName) => {
  const store = stores[storeName];
  const { createSubscriber, submitPurchase, submitReceipt, notifyChange, sendNotification } =
    createStoreClient(storeName);

  describe('POST /subscriptions', () => {
    it.each(['active', 'cancelled'])('gives PRO until expiresAt in state %s', async (state) => {
      const { user, purchase, response } = await createSubscriber({ state });
      const expiresAt = purchase.expiresAt.toISOString();
      expect(response.body).toMatchObject({ plan: 'pro', proExpiresAt: expiresAt, quota: { limit: 300 } });
      expect(await getSubscription(user)).toEqual({
        store: storeName,
        productId: 'pro_monthly',
        status: state,
        expiresAt,
      });

      server.clock.setTime(purchase.expiresAt);
      const laterUser = await server.signIn({ phone: user.phone });
      expect(await getPlan(laterUser)).toBe('free');
      expect(await getSubscription(laterUser)).toBeNull();
    });

    it('gives PRO until the end of the grace period', async () => {
      const graceExpiresAt = addDays(6);
      const { user, response } = await createSubscriber({
        state: 'grace',
        expiresAt: addDays(-1),
        graceExpiresAt,
      });
      expect(response.body).toMatchObject({ plan: 'pro', proExpiresAt: graceExpiresAt.toISOString() });
      expect(await getSubscription(user)).toMatchObject({ status: 'grace' });
    });

    it.each(['expired', 'on_hold', 'refunded'])(
      'ends PRO when an old receipt is now in state %s',
      async (state) => {
        const { user, purchase } = await createSubscriber();
        const receipt = await store.createReceipt(purchase);
        purchase.state = state;
        expect((await submitReceipt(user, receipt)).body).toMatchObject({ plan: 'free', proExpiresAt: null });
      },
    );

    it('accepts a sandbox purchase and takes productId from the store', async () => {
      const { user } = await createSubscriber({ isSandbox: true, productId: 'pro_yearly' });
      expect(await getSubscription(user)).toMatchObject({ productId: 'pro_yearly' });
    });

    it.each([{ applicationId: 'test.example.other' }, { productId: 'other_product' }])(
      'returns receipt_invalid for %o',
      async (overrides) => {
        const { user, response } = await createSubscriber(overrides);
        expect(response).toMatchObject({ status: 400, body: { error: { code: 'receipt_invalid' } } });
        expect(await getPlan(user)).toBe('free');
      },
    );

    it.each(['dev:receipt', 'a.b.c', '..', 'чек?#/'])(
      'returns receipt_invalid for receipt "%s"',
      async (receipt) => {
        expect((await submitReceipt(await server.signIn(), receipt)).body.error.code).toBe('receipt_invalid');
      },
    );

    it('returns receipt_in_use to a second account and stays idempotent for the first', async () => {
      const { user, purchase } = await createSubscriber();
      const otherUser = await server.signIn();
      expect(await submitPurchase(otherUser, purchase)).toMatchObject({
        status: 409,
        body: { error: { code: 'receipt_in_use' } },
      });
      expect(await getPlan(otherUser)).toBe('free');
      expect((await submitPurchase(user, purchase)).body.plan).toBe('pro');
    });

    it('gives a purchase without an account token to one of several concurrent claimants', async () => {
      const purchase = store.addPurchase();
      const users = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
      const responses = await Promise.all(users.map((user) => submitPurchase(user, purchase)));
      expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
      expect((await Promise.all(users.map(getPlan))).sort()).toEqual(['free', 'free', 'free', 'pro']);
    });

    it('restores a purchase on a new account after account deletion', async () => {
      const { user, purchase } = await createSubscriber();
      await user.request('DELETE', '/me');
      expect((await notifyChange(purchase)).status).toBe(200);
      expect(await server.context.db.orm.public.Subscription.all()).toEqual([]);

      const newUser = await server.signIn({ phone: user.phone });
      expect((await submitPurchase(newUser, purchase)).body.plan).toBe('pro');
      await notifyChange(purchase, { state: 'refunded' });
      expect(await getPlan(newUser)).toBe('free');
    });

    it.each([401, 429, 500])('keeps the stored plan when the store responds with %i', async (status) => {
      const { user, purchase } = await createSubscriber();
      store.failureStatus = status;
      expect((await notifyChange(purchase, { state: 'refunded' })).status).toBe(503);
      expect((await submitPurchase(user, purchase)).body.error.code).toBe('store_unavailable');
      expect(await getPlan(user)).toBe('pro');
      expect(server.logLines.join()).toContain(`failed with status ${status}`);
      expect(server.logLines.join()).not.toContain(purchase.id);
    });
  });

  describe('notifications', () => {
    it('gives PRO for a purchase whose receipt never arrived', async () => {
      const user = await server.signIn();
      expect((await notifyChange(store.addPurchase({ accountToken: user.userId }))).status).toBe(200);
      expect(await getPlan(user)).toBe('pro');
    });

    it.each([false, true])('extends PRO on renewal when isSandbox is %s', async (isSandbox) => {
      const { user, purchase } = await createSubscriber({ isSandbox });
      await notifyChange(purchase, { expiresAt: addDays(60) });
      expect((await user.request('GET', '/me')).body.proExpiresAt).toBe(purchase.expiresAt.toISOString());
    });

    it('applies a redelivered notification after a failure, and ignores further repeats', async () => {
      const { user, purchase } = await createSubscriber();
      purchase.state = 'refunded';
      const notification = await store.createNotification(purchase);
      store.failureStatus = 503;
      await sendNotification(notification);
      store.reset();
      await sendNotification(notification);
      expect((await sendNotification(notification)).status).toBe(200);
      expect(store.statusRequestCount).toBe(1);
      expect(await getPlan(user)).toBe('free');
    });

    it('does not restore PRO when a renewal notification arrives after the refund', async () => {
      const { user, purchase } = await createSubscriber();
      const renewal = await store.createNotification(purchase);
      await notifyChange(purchase, { state: 'refunded' });
      expect((await sendNotification(renewal)).status).toBe(200);
      expect(await getPlan(user)).toBe('free');
    });

    it('discards a slow status response that predates the refund', async () => {
      const { user, purchase } = await createSubscriber();
      store.onNextStatusResponse = () => {
        server.clock.advanceTime(1000);
        return notifyChange(purchase, { state: 'refunded' });
      };
      expect((await submitPurchase(user, purchase)).body.plan).toBe('free');
    });

    it('keeps PRO while another subscription of the user is active', async () => {
      const { user, purchase } = await createSubscriber({ expiresAt: addDays(300) });
      const otherPurchase = store.addPurchase({ accountToken: user.userId });
      await notifyChange(otherPurchase);
      await notifyChange(purchase, { state: 'refunded' });
      expect((await user.request('GET', '/me')).body.proExpiresAt).toBe(
        otherPurchase.expiresAt.toISOString(),
      );
    });

    it('responds with 200 to a test notification and to another product', async () => {
      expect((await sendNotification(await store.createNotification())).status).toBe(200);
      expect((await notifyChange(store.addPurchase({ productId: 'other_product' }))).status).toBe(200);
    });

    it.each([[{}], [[]], ['text']])('responds with 400 to the body %j', async (body) => {
      expect((await sendNotification({ ...(await store.createNotification()), body })).status).toBe(400);
    });
  });

  describe('reconciliation', () => {
    async function reconcileAfter(dayCount, { phone }) {
      server.clock.advanceTime(dayCount * DAY_MS);
      await server.runJob('reconcile-subscriptions');
      return getPlan(await server.signIn({ phone }));
    }

    it('detects an unreported refund after a day, once the store is reachable', async () => {
      const { user, purchase } = await createSubscriber();
      purchase.state = 'refunded';
      expect(await reconcileAfter(0.5, user)).toBe('pro');
      store.failureStatus = 503;
      expect(await reconcileAfter(1, user)).toBe('pro');
      store.reset();
      expect(await reconcileAfter(0, user)).toBe('free');
    });

    it('detects an unreported renewal at the expiry', async () => {
      const { user, purchase } = await createSubscriber({ expiresAt: addDays(0.1) });
      purchase.expiresAt = addDays(30);
      expect(await reconcileAfter(0.11, user)).toBe('pro');
    });

    it('detects a payment that was recovered during billing retry', async () => {
      const { user, purchase } = await createSubscriber({ state: 'on_hold', expiresAt: addDays(-10) });
      Object.assign(purchase, { state: 'active', expiresAt: addDays(30) });
      expect(await reconcileAfter(2, user)).toBe('pro');
    });

    it('stops polling 60 days after the expiry and purges notification records', async () => {
      const { user, purchase } = await createSubscriber();
      await notifyChange(purchase, { state: 'expired', expiresAt: new Date() });
      store.reset();
      await reconcileAfter(61, user);
      expect(store.statusRequestCount).toBe(0);
      expect(await server.context.db.orm.public.StoreNotification.all()).toEqual([]);
    });
  });
});
