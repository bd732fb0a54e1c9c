import { describe, expect, it } from 'vitest';
import { createCertificateChain } from '../../../../../test/support/stores/createCertificateChain.ts';
import { createTransactionPayload } from '../../../../../test/support/stores/FakeAppStore.ts';
import { DAY_MS } from '../../../../../test/support/stores/FakeStore.ts';
import { getPlan, setUpStores } from '../../../../../test/support/stores/setUpStores.ts';
import { parseConfiguration } from '../../configuration/parseConfiguration.ts';
import { createStoreVerifiers } from './createStoreVerifiers.ts';
import { storeConfigurationSchema } from './storeConfiguration.ts';

const { server, stores, transport, createStoreClient } = await setUpStores();
const { apple, google } = stores;
const yearlyPlan = { productId: 'pro_yearly', expiresAt: new Date(Date.now() + 365 * DAY_MS) };

async function expectYearlyPlan(user) {
  const { body } = await user.request('GET', '/subscriptions/current');
  expect(body.subscription).toMatchObject({
    productId: 'pro_yearly',
    expiresAt: yearlyPlan.expiresAt.toISOString(),
  });
}

describe('App Store', () => {
  const { createSubscriber, submitReceipt, notifyChange, sendNotification } = createStoreClient('apple');
  const untrustedChain = createCertificateChain();

  it.each(['Production', 'Sandbox', 'Xcode', 'LocalTesting'])(
    'rejects an untrusted certificate chain in environment %s',
    async (environment) => {
      const receipt = await untrustedChain.signPayload({
        ...createTransactionPayload(apple.addPurchase()),
        environment,
      });
      expect((await submitReceipt(await server.signIn(), receipt)).body.error.code).toBe('receipt_invalid');
      expect(apple.statusRequestCount).toBe(0);
    },
  );

  it('rejects a receipt whose signature belongs to another payload', async () => {
    const [header, payload] = (await apple.createReceipt(apple.addPurchase())).split('.');
    const signature = (await apple.createReceipt(apple.addPurchase())).split('.')[2];
    const { body } = await submitReceipt(await server.signIn(), `${header}.${payload}.${signature}`);
    expect(body.error.code).toBe('receipt_invalid');
  });

  it('responds with 401 to a notification from an untrusted chain or for another app', async () => {
    expect(
      (await sendNotification(await apple.createNotification(apple.addPurchase(), untrustedChain))).status,
    ).toBe(401);
    expect((await notifyChange(apple.addPurchase({ applicationId: 'test.example.other' }))).status).toBe(401);
    expect(apple.statusRequestCount).toBe(0);
  });

  it('applies an upgrade to the same originalTransactionId', async () => {
    const { user, purchase } = await createSubscriber();
    await notifyChange(purchase, yearlyPlan);
    await expectYearlyPlan(user);
  });

  it('moves the subscription to the account that paid for its latest transaction', async () => {
    const { user, purchase } = await createSubscriber();
    const payer = await server.signIn();
    await notifyChange(purchase, { ...yearlyPlan, accountToken: payer.userId.toUpperCase() });
    expect([await getPlan(user), await getPlan(payer)]).toEqual(['free', 'pro']);
  });
});

describe('Google Play', () => {
  const { createSubscriber, submitPurchase, notifyChange, sendNotification } = createStoreClient('google');

  it('acknowledges a stored purchase, but not one without an account', async () => {
    expect((await createSubscriber()).purchase.isAcknowledged).toBe(true);
    const unownedPurchase = google.addPurchase({ accountToken: 'not-a-uuid' });
    expect((await notifyChange(unownedPurchase)).status).toBe(200);
    expect(unownedPurchase.isAcknowledged).toBeUndefined();
  });

  it('gives PRO when the acknowledgement fails and retries it until it succeeds', async () => {
    google.isAcknowledgementFailing = true;
    const { purchase, response } = await createSubscriber();
    await server.runJob('reconcile-subscriptions');
    expect([response.body.plan, purchase.isAcknowledged]).toEqual(['pro', undefined]);
    google.reset();
    await server.runJob('reconcile-subscriptions');
    await server.runJob('reconcile-subscriptions');
    expect([purchase.isAcknowledged, google.statusRequestCount]).toEqual([true, 1]);
  });

  it('returns purchase_pending until the payment completes', async () => {
    const { user, purchase, response } = await createSubscriber({ state: 'pending' });
    expect([response.body.error.code, purchase.isAcknowledged]).toEqual(['purchase_pending', undefined]);
    await notifyChange(purchase, { state: 'active' });
    expect([await getPlan(user), purchase.isAcknowledged]).toEqual(['pro', true]);
  });

  it('gives no access while paused', async () => {
    expect((await createSubscriber({ state: 'paused' })).response.body.plan).toBe('free');
  });

  it('deactivates linkedPurchaseToken only when the upgrade is paid', async () => {
    const { user, purchase } = await createSubscriber();
    const upgrade = google.addPurchase({ ...yearlyPlan, state: 'pending', linkedPurchaseId: purchase.id });
    await notifyChange(upgrade);
    expect(await getPlan(user)).toBe('pro');
    await notifyChange(upgrade, { state: 'active' });
    await expectYearlyPlan(user);
    await notifyChange(upgrade, { state: 'refunded' });
    expect((await submitPurchase(user, purchase)).body.plan).toBe('free');
  });

  it('does not let another account claim a superseded token that was never submitted', async () => {
    const supersededPurchase = google.addPurchase();
    await createSubscriber({ ...yearlyPlan, linkedPurchaseId: supersededPurchase.id });
    expect((await submitPurchase(await server.signIn(), supersededPurchase)).body.error.code).toBe(
      'receipt_in_use',
    );
  });

  it.each([
    { iss: 'other-issuer' },
    { aud: 'other-audience' },
    { exp: 1 },
    { exp: undefined },
    { email: 'other@example.com' },
    { email_verified: false },
  ])('responds with 401 to a push token with %o', async (claims) => {
    expect(
      (await sendNotification(await google.createNotification(google.addPurchase(), claims))).status,
    ).toBe(401);
    expect(google.statusRequestCount).toBe(0);
  });

  it('responds with 401 to a push token with a wrong signature, and to none', async () => {
    const notification = await google.createNotification(
      google.addPurchase(),
      {},
      google.serviceAccountKeyPair.privateKey,
    );
    expect((await sendNotification(notification)).status).toBe(401);
    expect((await sendNotification({ body: notification.body })).status).toBe(401);
  });

  it('throws store_unavailable, not receipt_invalid, when the service account key is revoked', async () => {
    google.isKeyRevoked = true;
    const verifier = createStoreVerifiers(server.context, transport).google;
    await expect(
      verifier.fetchSubscription({ storeSubscriptionId: google.addPurchase().id }),
    ).rejects.toMatchObject({ code: 'store_unavailable' });
  });
});

it('throws store_unavailable when no connection can be made', async () => {
  const verifiers = createStoreVerifiers(server.context, {
    ...transport,
    fetch: () => Promise.reject(new TypeError('fetch failed')),
  });
  const expected = { code: 'store_unavailable' };
  for (const verifier of Object.values(verifiers)) {
    await expect(verifier.fetchSubscription({ storeSubscriptionId: '1' })).rejects.toMatchObject(expected);
  }
  const { body, headers } = await google.createNotification();
  await expect(
    verifiers.google.verifyNotification({ body, authorization: headers.Authorization }),
  ).rejects.toMatchObject(expected);
});

it('accepts all variables of a store or none, and names the missing ones', () => {
  expect(parseConfiguration(storeConfigurationSchema, {})).toEqual({});
  expect(parseConfiguration(storeConfigurationSchema, server.context.environment)).toHaveProperty(
    'APP_STORE_KEY_ID',
  );
  expect(() =>
    parseConfiguration(storeConfigurationSchema, { GOOGLE_PLAY_PUSH_AUDIENCE: 'audience' }),
  ).toThrow(/GOOGLE_PLAY_PACKAGE_NAME is required/);
});
