import { useRef, useState } from 'react';
import type { ApiResult } from './apiResult';
import { getFailureMessage } from './errorMessages';

export interface RequestState {
  isPending: boolean;
  errorMessage: string | undefined;
  clearError: () => void;
  /** Ignored while a request is pending, so a double tap sends one. */
  runRequest: <Data>(
    sendRequest: () => Promise<ApiResult<Data>>,
    onSuccess?: (data: Data) => void,
  ) => Promise<void>;
}

/** Progress and translated failure of a request that the user starts. */
export function useRequest(): RequestState {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  return {
    isPending,
    errorMessage,
    clearError: () => setErrorMessage(undefined),
    runRequest: async (sendRequest, onSuccess) => {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      setIsPending(true);
      setErrorMessage(undefined);
      const result = await sendRequest();
      isPendingRef.current = false;
      setIsPending(false);
      if (result.ok) onSuccess?.(result.data);
      else setErrorMessage(getFailureMessage(result.failure));
    },
  };
}
