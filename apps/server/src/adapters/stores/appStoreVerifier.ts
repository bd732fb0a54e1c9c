import {
  APIError,
  APIException,
  Environment as AppStoreEnvironment,
  VerificationException,
  VerificationStatus,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import { object, string } from 'yup';
import { parseConfiguration, type Environment } from '../../configuration/parseConfiguration.ts';
import type {
  StoreSubscription,
  StoreVerifier,
  SubscriptionReference,
} from '../../features/subscriptions/storeVerifier.ts';
import { ApiError } from '../../http/ApiError.ts';
import { validateInput } from '../../http/validateInput.ts';
import { createAppStoreClients } from './appStoreClients.ts';
import { fetchAppStoreSubscription } from './appStoreSubscription.ts';
import { appStoreConfigurationSchema } from './storeConfiguration.ts';
import type { StoreTransport } from './storeTransport.ts';

const UNKNOWN_TRANSACTION_ERRORS: unknown[] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

const notificationSchema = object({ signedPayload: string().required() });

async function decodeReference(
  dataVerifier: SignedDataVerifier,
  signedTransaction: string,
): Promise<SubscriptionReference> {
  const { originalTransactionId, environment } =
    await dataVerifier.verifyAndDecodeTransaction(signedTransaction);
  if (!originalTransactionId) throw new VerificationException(VerificationStatus.FAILURE);
  return {
    storeSubscriptionId: originalTransactionId,
    isSandbox: environment === AppStoreEnvironment.SANDBOX,
  };
}

export function createAppStoreVerifier(environment: Environment, transport: StoreTransport): StoreVerifier {
  const configuration = parseConfiguration(appStoreConfigurationSchema, environment);
  const production = createAppStoreClients(configuration, transport, AppStoreEnvironment.PRODUCTION);
  const sandbox = createAppStoreClients(configuration, transport, AppStoreEnvironment.SANDBOX);

  /** Tries production, then the sandbox, in which App Review buys. The payload never selects the verifier. */
  async function verifySignedData<Result>(
    errorCode: 'receipt_invalid' | 'unauthorized',
    decodeData: (dataVerifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    const statusNames: string[] = [];
    for (const { dataVerifier } of [production, sandbox]) {
      try {
        return await decodeData(dataVerifier);
      } catch (cause) {
        if (!(cause instanceof VerificationException)) throw cause;
        if (cause.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new ApiError('store_unavailable', 'The certificate revocation check failed', { cause });
        }
        statusNames.push(VerificationStatus[cause.status]);
      }
    }
    throw new ApiError(
      errorCode,
      `Signed data failed verification in production and sandbox: ${statusNames.join(', ')}`,
    );
  }

  async function fetchSubscription({
    storeSubscriptionId,
    isSandbox,
  }: SubscriptionReference): Promise<StoreSubscription> {
    try {
      return await fetchAppStoreSubscription(isSandbox ? sandbox : production, storeSubscriptionId);
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      const apiException = cause instanceof APIException ? cause : undefined;
      if (UNKNOWN_TRANSACTION_ERRORS.includes(apiException?.apiError)) {
        throw new ApiError('receipt_invalid', 'receipt is unknown to the App Store');
      }
      throw new ApiError(
        'store_unavailable',
        `App Store request failed with status ${apiException?.httpStatusCode ?? 'none'}`,
        { cause },
      );
    }
  }

  return {
    fetchSubscription,
    // A transaction that was signed before a refund still verifies, so it only identifies the subscription.
    verifyPurchase: async ({ receipt }) =>
      fetchSubscription(
        await verifySignedData('receipt_invalid', (dataVerifier) => decodeReference(dataVerifier, receipt)),
      ),
    verifyNotification: ({ body }) =>
      verifySignedData('unauthorized', async (dataVerifier) => {
        const { signedPayload } = validateInput(notificationSchema, body);
        const { notificationUUID, data } = await dataVerifier.verifyAndDecodeNotification(signedPayload);
        if (!notificationUUID) throw new VerificationException(VerificationStatus.FAILURE);
        return {
          notificationId: notificationUUID,
          reference: data?.signedTransactionInfo
            ? await decodeReference(dataVerifier, data.signedTransactionInfo)
            : undefined,
        };
      }),
  };
}
