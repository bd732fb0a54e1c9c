import type { ProvisionQuery, ProvisionResponse } from '@legal-rights/contracts/legislation';
import { useCallback, useEffect, useState } from 'react';
import { getFailure, type ApiFailure } from '../../api/apiResult';
import { useStore } from '../../runtime/hooks';
import { useScreenRefresh } from '../../runtime/useRefresh';
import { ProvisionStore } from './ProvisionStore';

interface ProvisionState {
  /** Undefined while the cache is being read, and null when it has no copy. */
  provision: ProvisionResponse | null | undefined;
  failure: ApiFailure | undefined;
  refresh: () => Promise<void>;
}

/** Returns the cached provision at once and the server's when it arrives. The query must not change. */
export function useProvision({ actId, article, hash }: ProvisionQuery): ProvisionState {
  const store = useStore(ProvisionStore);
  const [provision, setProvision] = useState<ProvisionResponse | null>();
  const [failure, setFailure] = useState<ApiFailure>();

  useEffect(() => {
    void store
      .readCachedProvision({ actId, article, hash })
      .then((cachedProvision) => setProvision((current) => current ?? cachedProvision));
  }, [store, actId, article, hash]);

  const refresh = useCallback(async () => {
    const result = await store.fetchProvision({ actId, article, hash });
    setFailure(getFailure(result));
    if (result.ok) setProvision(result.data);
  }, [store, actId, article, hash]);
  useScreenRefresh(refresh);

  return { provision, failure, refresh };
}
