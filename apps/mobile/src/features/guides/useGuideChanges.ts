import { getGuideCitations, GUIDES } from '@legal-rights/content/guides';
import { useCallback } from 'react';
import { useStore } from '../../runtime/hooks';
import { useRefresh } from '../../runtime/useRefresh';
import { ProvisionChangeStore } from '../provisions/ProvisionChangeStore';

/** Checks the provisions of all guides together, so the request does not reveal which guide is being read. */
export function useGuideChanges(): ProvisionChangeStore {
  const changes = useStore(ProvisionChangeStore);
  useRefresh(useCallback(() => changes.checkWordings(GUIDES.flatMap(getGuideCitations)), [changes]));
  return changes;
}
