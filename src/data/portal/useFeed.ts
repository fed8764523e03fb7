import {
  LIMITS,
  MINUTE_MS,
  type FeedEvent,
  type FeedEventType,
  type Page,
} from '@spruceline/contract';
import {
  hashKey,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { ApiClient } from '../../api/ApiClient';
import type { ActivityEvent } from '../../types/FeedRow';
import { refreshQueries, updateQueryData } from '../../sync/cache/queryUpdates';
import { useApi } from '../core/useApi';
import { useFeedEvents } from '../core/useFeedEvents';
import type { PagedList } from '../core/usePagedQuery';
import { addLiveEvents, addOlderEvents, type FeedWindow } from './feedWindow';

const FIRST_PAGE_SIZE = 80;

const TASK_TYPES: FeedEventType[] = ['task_done', 'task_undone'];
const IRREGULARITY_TYPES: FeedEventType[] = [
  'irregularity_created',
  'irregularity_resolved',
];
const VISIT_TYPES: FeedEventType[] = ['job_started', 'job_completed'];
const TYPES_BY_KIND = {
  all: [...TASK_TYPES, ...IRREGULARITY_TYPES, ...VISIT_TYPES],
  tasks: TASK_TYPES,
  irregularities: IRREGULARITY_TYPES,
  visits: VISIT_TYPES,
};

export type FeedKind = keyof typeof TYPES_BY_KIND;
export const FEED_KINDS = Object.keys(TYPES_BY_KIND) as FeedKind[];

export interface FeedFilter {
  siteId: string | undefined;
  kind: FeedKind;
}

export function selectActivity(
  events: readonly FeedEvent[],
  { siteId, kind }: FeedFilter,
): ActivityEvent[] {
  return events
    .filter((event): event is ActivityEvent =>
      TYPES_BY_KIND[kind].includes(event.type),
    )
    .filter(event => siteId === undefined || event.siteId === siteId);
}

/** Each view has its own window, since each is cut back by its own scroll position. */
export type FeedView = 'livePage' | 'feedPage';

async function fetchPage(
  api: ApiClient,
  { siteId, kind }: FeedFilter,
  limit: number,
  before?: number,
): Promise<FeedWindow> {
  const types = TYPES_BY_KIND[kind].join();
  const page = await api.get<Page<ActivityEvent>>('/feed', {
    siteId,
    types,
    limit,
    before,
  });
  return {
    events: page.items,
    hasOlderEvents: page.nextCursor !== null,
    hasNewerEvents: false,
  };
}

function getFeedOptions(
  api: ApiClient,
  view: FeedView,
  filter: FeedFilter,
): UseQueryOptions<FeedWindow> {
  return {
    queryKey: ['portal', 'feed', view, filter],
    queryFn: () => fetchPage(api, filter, FIRST_PAGE_SIZE),
    gcTime: MINUTE_MS,
    meta: { persist: false, followsFeed: true },
  };
}

export function usePrefetchFeed(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      void queryClient.prefetchQuery(
        getFeedOptions(api, 'livePage', { siteId: undefined, kind: 'all' }),
      ),
    [api, queryClient],
  );
}

/** The stored feed, newest first, kept current by the channel. See `addLiveEvents` for `pausedSeq`. */
export function useFeed(
  view: FeedView,
  filter: FeedFilter,
  pausedSeq: number | null = null,
): PagedList<ActivityEvent> & { hasNewerEvents: boolean } {
  const api = useApi();
  const queryClient = useQueryClient();
  const options = getFeedOptions(api, view, filter);
  const { queryKey } = options;

  // A window that was requested before this view showed it has missed live events.
  const queryHash = hashKey(queryKey);
  const earlierQuery = useMemo(
    () => queryClient.getQueryCache().get(queryHash),
    [queryClient, queryHash],
  );
  useEffect(
    () => void refreshQueries(earlierQuery ? [earlierQuery] : []),
    [earlierQuery],
  );

  const { data, isLoading, error, refetch } = useQuery(options);
  const paging = useMutation({
    mutationFn: async (beforeSeq: number) => {
      const page = await fetchPage(api, filter, LIMITS.pageSize, beforeSeq);
      updateQueryData<FeedWindow>(queryClient, queryKey, feed =>
        addOlderEvents(feed, page, beforeSeq),
      );
    },
  });

  useFeedEvents(events => {
    const activity = selectActivity(events, filter);
    updateQueryData<FeedWindow>(queryClient, queryKey, feed =>
      addLiveEvents(feed, activity, pausedSeq),
    );
  });

  const hasNewerEvents = data?.hasNewerEvents ?? false;
  useEffect(() => {
    if (hasNewerEvents && pausedSeq === null) {
      void refetch();
    }
  }, [hasNewerEvents, pausedSeq, refetch]);

  return {
    items: data?.events ?? [],
    isLoading,
    error: error ?? paging.error,
    refetch,
    hasNewerEvents,
    hasMore: data?.hasOlderEvents ?? false,
    isLoadingMore: paging.isPending,
    loadMore() {
      const oldestEvent = data?.events.at(-1);
      if (oldestEvent && !paging.isPending) {
        paging.mutate(oldestEvent.seq);
      }
    },
  };
}
