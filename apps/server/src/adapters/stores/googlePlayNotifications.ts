import { createRemoteJWKSet, customFetch, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { object, string, type InferType } from 'yup';
import type { StoreVerifier } from '../../features/subscriptions/storeVerifier.ts';
import { ApiError } from '../../http/ApiError.ts';
import { validateInput } from '../../http/validateInput.ts';
import type { googlePlayConfigurationSchema } from './storeConfiguration.ts';
import { STORE_TIMEOUT_MS, type StoreTransport } from './storeTransport.ts';

const JWKS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const pushSchema = object({
  message: object({ messageId: string().required(), data: string().required() }).required(),
});

const purchaseEventSchema = object({ purchaseToken: string() });

const notificationSchema = object({
  packageName: string().required(),
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
}).json();

/** Real-time developer notifications arrive as Pub/Sub pushes that carry an OIDC token. */
export function createPushVerifier(
  configuration: InferType<typeof googlePlayConfigurationSchema>,
  transport: StoreTransport,
): StoreVerifier['verifyNotification'] {
  const getRemoteKey = createRemoteJWKSet(JWKS_URL, {
    [customFetch]: transport.fetch,
    timeoutDuration: STORE_TIMEOUT_MS,
  });
  const getKey: JWTVerifyGetKey = (header, token) =>
    getRemoteKey(header, token).catch((cause: unknown) => {
      if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys)
        throw cause;
      throw new ApiError('store_unavailable', "Google's signing keys could not be fetched", { cause });
    });

  async function authenticatePush(authorization = ''): Promise<void> {
    const { payload } = await jwtVerify(authorization.replace(/^Bearer /i, ''), getKey, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience: configuration.GOOGLE_PLAY_PUSH_AUDIENCE,
      requiredClaims: ['exp'],
      currentDate: transport.clock.now(),
    }).catch((cause: unknown) => {
      throw cause instanceof errors.JOSEError
        ? new ApiError('unauthorized', `The push token is invalid: ${cause.code}`)
        : cause;
    });
    // Any Google account can obtain a token with this issuer and audience.
    if (payload.email !== configuration.GOOGLE_PLAY_PUSH_EMAIL || payload.email_verified !== true) {
      throw new ApiError('unauthorized', 'The push token belongs to another service account');
    }
  }

  return async ({ body, authorization }) => {
    await authenticatePush(authorization);
    const { message } = validateInput(pushSchema, body);
    const notification = validateInput(notificationSchema, Buffer.from(message.data, 'base64').toString());
    const purchaseToken =
      notification.subscriptionNotification.purchaseToken ??
      notification.voidedPurchaseNotification.purchaseToken;
    const isOwnPackage = notification.packageName === configuration.GOOGLE_PLAY_PACKAGE_NAME;
    return {
      notificationId: message.messageId,
      reference: isOwnPackage && purchaseToken ? { storeSubscriptionId: purchaseToken } : undefined,
    };
  };
}
