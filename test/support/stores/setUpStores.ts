import type { KeyObject } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Store } from '@legal-rights/contracts/subscriptions';
import { Hono } from 'hono';
import { afterAll, afterEach } from 'vitest';
import { createStoreVerifiers } from '../../../apps/server/src/adapters/stores/createStoreVerifiers.ts';
import type { StoreTransport } from '../../../apps/server/src/adapters/stores/storeTransport.ts';
import { systemClock } from '../../../apps/server/src/systemClock.ts';
import { setUpLoopbackServer } from '../setUpLoopbackServer.ts';
import { setUpTestServer } from '../setUpTestServer.ts';
import type { TestUser } from '../startTestServer.ts';
import { APP_APPLE_ID, FakeAppStore, ISSUER_ID } from './FakeAppStore.ts';
import { FakeGooglePlay, PUSH_AUDIENCE, PUSH_EMAIL } from './FakeGooglePlay.ts';
import { APPLICATION_ID, type FakeNotification, type FakePurchase } from './FakeStore.ts';

function createEnvironment(apple: FakeAppStore, google: FakeGooglePlay) {
  const directory = mkdtempSync(join(tmpdir(), 'store-keys-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  const exportKey = (key: KeyObject) => key.export({ type: 'pkcs8', format: 'pem' });
  const writeFile = (name: string, content: string | Buffer) => {
    writeFileSync(join(directory, name), content);
    return join(directory, name);
  };
  const serviceAccount = {
    client_email: 'api@example.com',
    private_key: exportKey(google.serviceAccountKeyPair.privateKey),
  };
  return {
    APP_STORE_BUNDLE_ID: APPLICATION_ID,
    APP_STORE_APP_ID: String(APP_APPLE_ID),
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: 'test-key',
    APP_STORE_KEY_FILE: writeFile('apple.p8', exportKey(apple.apiKeyPair.privateKey)),
    APP_STORE_ROOT_CERTIFICATE_FILE: writeFile('root.cer', apple.chain.rootCertificate),
    GOOGLE_PLAY_PACKAGE_NAME: APPLICATION_ID,
    GOOGLE_PLAY_KEY_FILE: writeFile('google.json', JSON.stringify(serviceAccount)),
    GOOGLE_PLAY_PUSH_AUDIENCE: PUSH_AUDIENCE,
    GOOGLE_PLAY_PUSH_EMAIL: PUSH_EMAIL,
  };
}

/** Starts the API with the production store adapters. Every request of theirs goes to a loopback server. */
export async function setUpStores() {
  const stores = { apple: new FakeAppStore(), google: new FakeGooglePlay() };
  const baseUrl = await setUpLoopbackServer(
    new Hono().route('/', stores.apple.app).route('/', stores.google.app),
  );
  const transport: StoreTransport = {
    clock: systemClock,
    enableOnlineChecks: false,
    fetch(url, request) {
      const { host, pathname, search } = new URL(String(url));
      return fetch(`${baseUrl}/${host}${pathname}${search}`, request);
    },
  };
  const server = await setUpTestServer({
    environment: createEnvironment(stores.apple, stores.google),
    createAdapters: (context) => ({ storeVerifiers: createStoreVerifiers(context, transport) }),
  });
  afterEach(async () => {
    for (const store of Object.values(stores)) store.reset();
    await server.context.pool.query('DELETE FROM "Subscription"');
  });

  function createStoreClient(store: Store) {
    const submitReceipt = (user: TestUser, receipt: string) =>
      user.request('POST', '/subscriptions', { store, productId: 'pro_monthly', receipt });
    const sendNotification = ({ body, headers }: FakeNotification) =>
      server.request('POST', `/subscriptions/notifications/${store}`, body, headers);
    const submitPurchase = async (user: TestUser, purchase: FakePurchase) =>
      submitReceipt(user, await stores[store].createReceipt(purchase));
    return {
      submitReceipt,
      submitPurchase,
      sendNotification,
      /** A new user buys in the store and submits the receipt. */
      async createSubscriber(overrides: Partial<FakePurchase> = {}) {
        const user = await server.signIn();
        const purchase = stores[store].addPurchase({ accountToken: user.userId, ...overrides });
        return { user, purchase, response: await submitPurchase(user, purchase) };
      },
      async notifyChange(purchase: FakePurchase, changes: Partial<FakePurchase> = {}) {
        return sendNotification(await stores[store].createNotification(Object.assign(purchase, changes)));
      },
    };
  }
  return { server, stores, transport, createStoreClient };
}

export async function getPlan(user: TestUser) {
  return ((await user.request('GET', '/me')).body as { plan: string }).plan;
}
