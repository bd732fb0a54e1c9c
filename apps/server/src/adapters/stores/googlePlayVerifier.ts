import { readFileSync } from 'node:fs';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { object, string } from 'yup';
import { parseConfiguration, type Environment } from '../../configuration/parseConfiguration.ts';
import type { StoreSubscription, StoreVerifier } from '../../features/subscriptions/storeVerifier.ts';
import { ApiError } from '../../http/ApiError.ts';
import { convertGooglePlayPurchase } from './googlePlaySubscription.ts';
import { createPushVerifier } from './googlePlayNotifications.ts';
import { googlePlayConfigurationSchema } from './storeConfiguration.ts';
import { STORE_TIMEOUT_MS, type StoreTransport } from './storeTransport.ts';

/** A malformed or foreign token, an unknown token, and one that expired more than 60 days ago. */
const INVALID_TOKEN_STATUSES: unknown[] = [400, 404, 410];
/** The token becomes a path segment, so "." and ".." must not pass. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.:-]*$/;

const keyFileSchema = object({
  GOOGLE_PLAY_KEY_FILE: object({
    client_email: string().required(),
    private_key: string().required(),
  }).json(),
});

/** Errors of Google's HTTP client have a status once a response has arrived. */
type RequestError = Error & { status?: number };

function throwUnavailableError(cause: RequestError): never {
  throw new ApiError(
    'store_unavailable',
    `Google Play request failed with status ${cause.status ?? 'none'}`,
    { cause },
  );
}

export function createGooglePlayVerifier(environment: Environment, transport: StoreTransport): StoreVerifier {
  const configuration = parseConfiguration(googlePlayConfigurationSchema, environment);
  const packageName = configuration.GOOGLE_PLAY_PACKAGE_NAME;
  const { GOOGLE_PLAY_KEY_FILE: serviceAccount } = parseConfiguration(keyFileSchema, {
    GOOGLE_PLAY_KEY_FILE: readFileSync(configuration.GOOGLE_PLAY_KEY_FILE, 'utf8'),
  });
  const authClient = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: { fetchImplementation: transport.fetch, timeout: STORE_TIMEOUT_MS },
  });
  // The app, the store's notifications and the reconciliation job each retry on their own schedule.
  const { purchases } = androidpublisher({ version: 'v3', auth: authClient, retry: false });

  async function fetchPurchase(token: string): Promise<StoreSubscription> {
    if (!PURCHASE_TOKEN_PATTERN.test(token))
      throw new ApiError('receipt_invalid', 'receipt is not a purchase token');
    // The token endpoint answers 400 to a revoked key, which must not be taken for an invalid receipt.
    await authClient.getAccessToken().catch(throwUnavailableError);
    const { data } = await purchases.subscriptionsv2
      .get({ packageName, token })
      .catch((cause: RequestError) => {
        if (!INVALID_TOKEN_STATUSES.includes(cause.status)) throwUnavailableError(cause);
        throw new ApiError('receipt_invalid', 'receipt is unknown to Google Play');
      });
    return convertGooglePlayPurchase(token, data);
  }

  return {
    verifyPurchase: ({ receipt }) => fetchPurchase(receipt),
    fetchSubscription: ({ storeSubscriptionId }) => fetchPurchase(storeSubscriptionId),
    verifyNotification: createPushVerifier(configuration, transport),
    async acknowledgePurchase({ storeSubscriptionId, productId }) {
      await purchases.subscriptions
        .acknowledge({ packageName, subscriptionId: productId, token: storeSubscriptionId, requestBody: {} })
        .catch(throwUnavailableError);
    },
  };
}
