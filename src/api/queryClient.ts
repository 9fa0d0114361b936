import { QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError, isNotFoundError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** "none" keeps a query off the disk. "pinned" exempts it from the age and count limits. */
      persistence?: 'none' | 'pinned';
    };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // A query keeps its data after an error, so a later network error would show it again.
      onError(error, query) {
        if (isNotFoundError(error)) {
          query.setState({ data: undefined });
        }
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // The persisted cache prunes at launch; 30 days would overflow a timer.
        gcTime: Infinity,
        // Fail at once without a network, so that a screen with no cache explains why.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof ApiError && error.status >= 500,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
