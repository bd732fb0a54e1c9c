import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createCertificateChain } from './createCertificateChain.ts';
import { APPLICATION_ID, FakeStore, type FakeNotification, type FakePurchase } from './FakeStore.ts';

export const APP_APPLE_ID = 1234;
export const ISSUER_ID = 'test-issuer';

const STATUS_PATH = '/:host/inApps/v1/subscriptions/:id';
const STATUS_CODES: Record<string, number> = {
  active: 1,
  cancelled: 1,
  expired: 2,
  on_hold: 3,
  grace: 4,
  refunded: 5,
};

function getEnvironment(purchase?: FakePurchase): string {
  return purchase?.isSandbox ? 'Sandbox' : 'Production';
}

export function createTransactionPayload(purchase: FakePurchase): object {
  return {
    originalTransactionId: purchase.id,
    transactionId: `${purchase.id}1`,
    bundleId: purchase.applicationId,
    productId: purchase.productId,
    expiresDate: purchase.expiresAt.getTime(),
    appAccountToken: purchase.accountToken,
    environment: getEnvironment(purchase),
  };
}

/** The App Store Server API, written from the types of Apple's library. */
export class FakeAppStore extends FakeStore {
  readonly chain = createCertificateChain();
  readonly apiKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor() {
    super(STATUS_PATH);
    this.app.get(STATUS_PATH, async (http) => {
      await jwtVerify(http.req.header('Authorization')!.replace('Bearer ', ''), this.apiKeyPair.publicKey, {
        issuer: ISSUER_ID,
        audience: 'appstoreconnect-v1',
      });
      const purchase = this.purchases.get(http.req.param('id'));
      const expectedHost = purchase?.isSandbox ? 'api.storekit-sandbox.apple.com' : 'api.storekit.apple.com';
      if (!purchase || http.req.param('host') !== expectedHost) return http.json({ errorCode: 4040010 }, 404);
      const item = {
        originalTransactionId: purchase.id,
        status: STATUS_CODES[purchase.state],
        signedTransactionInfo: await this.createReceipt(purchase),
        signedRenewalInfo: await this.chain.signPayload({
          autoRenewStatus: purchase.state === 'cancelled' ? 0 : 1,
          gracePeriodExpiresDate: purchase.graceExpiresAt?.getTime(),
          environment: getEnvironment(purchase),
        }),
      };
      return http.json({ data: [{ lastTransactions: [item] }] });
    });
  }

  createReceipt(purchase: FakePurchase): Promise<string> {
    return this.chain.signPayload(createTransactionPayload(purchase));
  }

  async createNotification(purchase?: FakePurchase, chain = this.chain): Promise<FakeNotification> {
    const signedPayload = await chain.signPayload({
      notificationType: purchase ? 'TYPE_ADDED_LATER' : 'TEST',
      notificationUUID: randomUUID(),
      data: {
        appAppleId: purchase?.isSandbox ? undefined : APP_APPLE_ID,
        bundleId: purchase?.applicationId ?? APPLICATION_ID,
        environment: getEnvironment(purchase),
        signedTransactionInfo: purchase && (await this.createReceipt(purchase)),
      },
    });
    return { body: { signedPayload } };
  }
}
