import {
  AutoRenewStatus,
  Environment,
  Status,
  type JWSRenewalInfoDecodedPayload,
} from '@apple/app-store-server-library';
import { isProductId, type SubscriptionStatus } from '@legal-rights/contracts/subscriptions';
import type { StoreSubscription } from '../../features/subscriptions/storeVerifier.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { AppStoreClients } from './appStoreClients.ts';

function convertStatus(
  status: Status | undefined,
  renewal: JWSRenewalInfoDecodedPayload,
): SubscriptionStatus {
  if (status === Status.BILLING_GRACE_PERIOD) return 'grace';
  if (status !== Status.ACTIVE) return 'expired';
  return renewal.autoRenewStatus === AutoRenewStatus.OFF ? 'cancelled' : 'active';
}

export async function fetchAppStoreSubscription(
  { apiClient, dataVerifier }: AppStoreClients,
  storeSubscriptionId: string,
): Promise<StoreSubscription> {
  const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(storeSubscriptionId);
  const item = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find(({ originalTransactionId }) => originalTransactionId === storeSubscriptionId);
  if (!item?.signedTransactionInfo || !item.signedRenewalInfo) {
    throw new ApiError('receipt_invalid', 'receipt identifies no subscription');
  }
  const transaction = await dataVerifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
  const renewal = await dataVerifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
  const { productId, expiresDate } = transaction;
  if (!isProductId(productId) || expiresDate === undefined) {
    throw new ApiError('receipt_invalid', 'receipt is for another product');
  }
  const status = convertStatus(item.status, renewal);
  return {
    storeSubscriptionId,
    productId,
    status,
    expiresAt: new Date(status === 'grace' ? (renewal.gracePeriodExpiresDate ?? expiresDate) : expiresDate),
    isSandbox: transaction.environment === Environment.SANDBOX,
    needsAcknowledgement: false,
    accountToken: transaction.appAccountToken?.toLowerCase(),
  };
}
