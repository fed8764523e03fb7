import type { FeedEvent } from '@spruceline/contract';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { refreshQueries, findQueries } from '../../sync/cache/queryUpdates';
import { useFeedEvents } from './useFeedEvents';

/** Refetches the queries under the prefix `queryKey` when a relevant live event arrives. */
export function useRefreshOnEvents(
  queryKey: QueryKey,
  isRelevant: (event: FeedEvent) => boolean,
): void {
  const queryClient = useQueryClient();
  useFeedEvents(events => {
    if (events.some(isRelevant)) {
      void refreshQueries(findQueries(queryClient, [queryKey]));
    }
  });
}
