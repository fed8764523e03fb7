import type { Attention, AttentionGroup } from '@spruceline/contract';
import { useQuery } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import type { LoadStatus } from '../core/LoadStatus';
import { useApi } from '../core/useApi';
import { useListOverlay } from '../core/useOverlay';
import { officeKeys, POLL_INTERVAL_MS } from './officeKeys';

const EMPTY_GROUP: AttentionGroup<never> = { count: 0, items: [] };

export interface AttentionResult extends Attention, LoadStatus {
  totalCount: number;
}

/** Drops the items that a write in the outbox has handled. */
function useUnhandledItems<Item extends { id: string }>(
  collection: string,
  isHandled: (item: Item) => boolean,
  group: AttentionGroup<Item> = EMPTY_GROUP,
): AttentionGroup<Item> {
  const items = useListOverlay(collection, group.items).filter(
    item => !isHandled(item),
  );
  return { items, count: group.count - group.items.length + items.length };
}

export function useAttention(): AttentionResult {
  const api = useApi();
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: officeKeys.attention,
    queryFn: () => api.get<Attention>('/attention'),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const groups: Attention = {
    irregularities: useUnhandledItems(
      'irregularities',
      item => item.resolved,
      data?.irregularities,
    ),
    syncProblems: useUnhandledItems(
      'syncProblems',
      item => item.dismissed,
      data?.syncProblems,
    ),
    failedUploads: useUnhandledItems(
      'syncProblems',
      item => item.dismissed,
      data?.failedUploads,
    ),
    missingReports: data?.missingReports ?? EMPTY_GROUP,
    timeChecks: data?.timeChecks ?? EMPTY_GROUP,
  };
  const totalCount = sumBy(Object.values(groups), group => group.count);
  return {
    ...groups,
    totalCount,
    isLoading,
    error: data ? null : error,
    refetch,
  };
}
