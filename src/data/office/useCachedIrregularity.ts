import type { Attention, Irregularity, Page } from '@spruceline/contract';
import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { officeKeys } from './officeKeys';

/** Finds the copy in a loaded list, so that a detail opens at once and offline. */
export function useCachedIrregularity(id: string): Irregularity | undefined {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const attention = queryClient.getQueryData<Attention>(officeKeys.attention);
    const pages = queryClient
      .getQueriesData<InfiniteData<Page<Irregularity>>>({
        queryKey: officeKeys.irregularities({}),
        type: 'active',
      })
      .flatMap(([, data]) => data?.pages ?? []);
    return [attention?.irregularities, ...pages]
      .flatMap(page => page?.items ?? [])
      .find(item => item.id === id);
  }, [queryClient, id]);
}
