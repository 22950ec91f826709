import {
  notifyManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useAppForeground } from '../hooks/useAppForeground';
import { useServices } from '../hooks/useServices';

type Props = { children: ReactNode };

// The default is `setTimeout`, which waits for the next frame on a phone.
notifyManager.setScheduler(queueMicrotask);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Every source is local, so being offline must not pause a query.
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // A screen that opens again must never start from a record that has since changed.
        gcTime: 0,
      },
    },
  });
}

async function refreshQueries(queryClient: QueryClient): Promise<void> {
  // A read that began before the change would otherwise be stored as fresh.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

export function QueryProvider({ children }: Props): ReactElement {
  const { subscribeToChanges } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => subscribeToChanges(() => refreshQueries(queryClient)),
    [subscribeToChanges, queryClient],
  );
  useAppForeground(() => refreshQueries(queryClient));

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
