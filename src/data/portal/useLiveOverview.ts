import {
  getCompanyDate,
  getEarliestOpenDate,
  type LiveOverview,
} from '@spruceline/contract';
import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { ApiClient } from '../../api/ApiClient';
import { useNow } from '../../hooks/useNow';
import { refreshQueries, updateQueryData } from '../../sync/cache/queryUpdates';
import { useSession } from '../account/useSession';
import { useApi } from '../core/useApi';
import { useFeedEvents } from '../core/useFeedEvents';
import { applyEventsToOverview, isOverviewOutdated } from './liveOverview';

const OVERVIEW_KEY = ['portal', 'live'];

export type SiteOption = LiveOverview['sites'][number];

function getOverviewOptions(
  api: ApiClient,
  siteId?: string,
): UseQueryOptions<LiveOverview> {
  return {
    queryKey: [...OVERVIEW_KEY, siteId ?? null],
    queryFn: () => api.get<LiveOverview>('/overview/live', { siteId }),
  };
}

/** Keeps every cached overview current: a tick is applied in place, any other event refetches. */
export function useOverviewUpdates(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { zoneOffsets } = useSession().company;
  const now = useNow();

  useEffect(
    () => void queryClient.prefetchQuery(getOverviewOptions(api)),
    [api, queryClient],
  );

  // No event marks midnight, or the hour at which a visit counts as missed.
  const period = `${getCompanyDate(now, zoneOffsets)}/${getEarliestOpenDate(now, zoneOffsets)}`;
  const fetchedPeriodRef = useRef(period);
  useEffect(() => {
    if (fetchedPeriodRef.current !== period) {
      fetchedPeriodRef.current = period;
      void queryClient.invalidateQueries({ queryKey: OVERVIEW_KEY });
    }
  }, [queryClient, period]);

  useFeedEvents(events => {
    for (const query of queryClient
      .getQueryCache()
      .findAll({ queryKey: OVERVIEW_KEY })) {
      updateQueryData<LiveOverview>(queryClient, query.queryKey, overview =>
        applyEventsToOverview(overview, events),
      );
      const overview = queryClient.getQueryData<LiveOverview>(query.queryKey);
      if (events.some(event => isOverviewOutdated(overview, event))) {
        void refreshQueries([query]);
      }
    }
  });
}

export function useLiveOverview(
  siteId: string | undefined,
): UseQueryResult<LiveOverview> {
  return useQuery({
    ...getOverviewOptions(useApi(), siteId),
    placeholderData: previousOverview => previousOverview,
  });
}

export function useSiteOptions(): SiteOption[] {
  return (
    useQuery({
      ...getOverviewOptions(useApi()),
      select: overview => overview.sites,
    }).data ?? []
  );
}
