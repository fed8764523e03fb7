import { HOUR_MS } from '@spruceline/contract';
import { QueryClient } from '@tanstack/react-query';
import type { ApiError } from '../../api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: {
      /** `false` keeps the query's data out of the device's cache. */
      persist?: boolean;
      /** Feed events keep the query current, so a catch-up does not refetch it. */
      followsFeed?: boolean;
    };
  }
}

const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  // The Device reports connectivity, not react-query's global managers.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        staleTime: 30_000,
        gcTime: HOUR_MS,
        retry: (retryCount, error) =>
          error.kind === 'retryable' &&
          error.code !== 'timeout' &&
          retryCount < MAX_RETRY_COUNT,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
