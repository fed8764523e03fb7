import type { Page } from '@spruceline/contract';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { QueryParams } from '../../api/ApiClient';
import type { LoadStatus } from './LoadStatus';
import { useApi } from './useApi';

interface PagedQueryOptions {
  /** Must include every value of `params`. */
  queryKey: QueryKey;
  path: string;
  params?: QueryParams;
  enabled?: boolean;
  staleTime?: number;
}

export interface PagedList<Item> extends LoadStatus {
  items: Item[];
  hasMore: boolean;
  loadMore(): void;
  isLoadingMore: boolean;
}

/** Reads a route that answers `{items, nextCursor}`. */
export function usePagedQuery<Item>({
  queryKey,
  path,
  params,
  ...queryOptions
}: PagedQueryOptions): PagedList<Item> {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      api.get<Page<Item>>(path, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    ...queryOptions,
  });
  const { data, hasNextPage, fetchNextPage } = query;
  const items = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );
  const loadMore = useCallback(() => {
    if (hasNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [hasNextPage, fetchNextPage]);

  return {
    items,
    isLoading: query.isLoading,
    error: query.error,
    refetch: query.refetch,
    hasMore: hasNextPage,
    loadMore,
    isLoadingMore: query.isFetchingNextPage,
  };
}
