import { Alert, Button, LinearProgress } from '@mui/material';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useLogoutIfAccessDenied } from 'react-admin';
import { sendRequest } from './sendRequest.ts';

interface Props<Data> {
  path: string;
  children: (data: Data) => ReactNode;
}

/** Loads a route that is not a list of records. */
export function QueryContent<Data>({ path, children }: Props<Data>): ReactNode {
  const signOutIfUnauthorized = useLogoutIfAccessDenied();
  const { data, error, refetch } = useQuery({
    queryKey: [path],
    queryFn: () => sendRequest<Data>(path),
    placeholderData: keepPreviousData,
    retry: false,
  });
  useEffect(() => {
    if (error) void signOutIfUnauthorized(error);
  }, [error, signOutIfUnauthorized]);

  if (error) {
    return (
      <Alert severity="error" action={<Button onClick={() => void refetch()}>Повторити</Button>}>
        {error.message}
      </Alert>
    );
  }
  return data ? children(data) : <LinearProgress aria-label="Завантаження" />;
}
