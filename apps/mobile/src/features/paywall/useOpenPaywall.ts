import { useNavigation } from '@react-navigation/native';
import type { ApiFailure } from '../../api/apiResult';
import { getPaywallReason } from './paywallReason';

/** Returns a function that opens the paywall if PRO would resolve `failure`, and returns whether it did. */
export function useOpenPaywall(): (failure: ApiFailure | undefined, draftKey?: string) => boolean {
  const navigation = useNavigation();
  return (failure, draftKey) => {
    const reason = getPaywallReason(failure);
    if (reason) navigation.navigate('Paywall', { reason, draftKey });
    return reason !== undefined;
  };
}
