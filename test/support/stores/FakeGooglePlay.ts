import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { bearerAuth } from 'hono/bearer-auth';
import { jwtVerify, SignJWT } from 'jose';
import { APPLICATION_ID, FakeStore, type FakeNotification, type FakePurchase } from './FakeStore.ts';

export const PUSH_AUDIENCE = 'test-push-audience';
export const PUSH_EMAIL = 'push@example.com';

const ACCESS_TOKEN = 'test-access-token';
const PURCHASES_PATH = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const STATUS_PATH = `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`;
const STATES = {
  active: 'ACTIVE',
  grace: 'IN_GRACE_PERIOD',
  cancelled: 'CANCELED',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  on_hold: 'ON_HOLD',
  paused: 'PAUSED',
  pending: 'PENDING',
};

/** Google's token, key and Play Developer endpoints, written from the types of Google's library. */
export class FakeGooglePlay extends FakeStore {
  readonly serviceAccountKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
  readonly #pushKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
  isAcknowledgementFailing = false;
  isKeyRevoked = false;

  constructor() {
    super(STATUS_PATH);
    this.app.get('/www.googleapis.com/oauth2/v3/certs', (http) =>
      http.json({ keys: [{ ...this.#pushKeyPair.publicKey.export({ format: 'jwk' }), kid: 'push' }] }),
    );
    this.app.post('/oauth2.googleapis.com/token', async (http) => {
      if (this.isKeyRevoked) return http.json({ error: 'invalid_grant' }, 400);
      await jwtVerify(String((await http.req.parseBody()).assertion), this.serviceAccountKeyPair.publicKey);
      return http.json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
    });
    this.app.use(`${PURCHASES_PATH}/*`, bearerAuth({ token: ACCESS_TOKEN }));
    this.app.get(STATUS_PATH, (http) => {
      const purchase = this.purchases.get(http.req.param('token')!);
      if (purchase?.applicationId !== APPLICATION_ID) return http.json({ error: { code: 400 } }, 400);
      return http.json({
        subscriptionState: `SUBSCRIPTION_STATE_${STATES[purchase.state]}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
        lineItems: [
          { productId: purchase.productId, expiryTime: purchase.graceExpiresAt ?? purchase.expiresAt },
        ],
        linkedPurchaseToken: purchase.linkedPurchaseId,
        externalAccountIdentifiers: purchase.accountToken && {
          obfuscatedExternalAccountId: purchase.accountToken,
        },
        testPurchase: purchase.isSandbox ? {} : undefined,
      });
    });
    this.app.post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`, (http) => {
      if (this.isAcknowledgementFailing) return http.json({}, 503);
      this.purchases.get(http.req.param('action').replace(':acknowledge', ''))!.isAcknowledged = true;
      return http.body(null, 204);
    });
  }

  override reset(): void {
    super.reset();
    this.isAcknowledgementFailing = false;
    this.isKeyRevoked = false;
  }

  createReceipt(purchase: FakePurchase): Promise<string> {
    return Promise.resolve(purchase.id);
  }

  async createNotification(
    purchase?: FakePurchase,
    claims: object = {},
    privateKey = this.#pushKeyPair.privateKey,
  ): Promise<FakeNotification> {
    const eventName =
      purchase?.state === 'refunded' ? 'voidedPurchaseNotification' : 'subscriptionNotification';
    const notification = purchase
      ? { packageName: purchase.applicationId, [eventName]: { purchaseToken: purchase.id } }
      : { packageName: APPLICATION_ID, testNotification: { version: '1.0' } };
    const token = await new SignJWT({
      iss: 'https://accounts.google.com',
      aud: PUSH_AUDIENCE,
      exp: Math.floor(Date.now() / 1000) + 3600,
      email: PUSH_EMAIL,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'push' })
      .sign(privateKey);
    return {
      body: { message: { messageId: randomUUID(), data: btoa(JSON.stringify(notification)) } },
      headers: { Authorization: `Bearer ${token}` },
    };
  }
}
