import { getErrorCode, type ApiFailure } from '../../api/apiResult';

const PAYWALL_REASONS = ['quota_exhausted', 'voice_locked', 'document_locked'] as const;

export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export function getPaywallReason(failure: ApiFailure | undefined): PaywallReason | undefined {
  return PAYWALL_REASONS.find((reason) => reason === getErrorCode(failure));
}
