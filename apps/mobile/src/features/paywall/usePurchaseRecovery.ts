import { useEffect } from 'react';
import { useServices, useStore } from '../../runtime/hooks';
import { useRefresh } from '../../runtime/useRefresh';
import { PurchaseStore } from './PurchaseStore';

/** Recovers purchases at launch, on reconnection, on foregrounding and when the store reports a change. */
export function usePurchaseRecovery(): void {
  const { billing } = useServices();
  const { recoverPurchases } = useStore(PurchaseStore);
  useRefresh(recoverPurchases);
  useEffect(() => billing.subscribe(() => void recoverPurchases()), [billing, recoverPurchases]);
}
