import type { FeedEvent, Page, SiteOverview } from '@spruceline/contract';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { updateQueryData } from '../../sync/cache/queryUpdates';
import { useFeedEvents } from '../core/useFeedEvents';
import { usePagedQuery, type PagedList } from '../core/usePagedQuery';
import { useRefreshOnEvents } from '../core/useRefreshOnEvents';

const SITES_KEY = ['portal', 'sites'];

function applyTick(site: SiteOverview, event: FeedEvent): SiteOverview {
  if (event.type !== 'task_done' || event.siteId !== site.id) {
    return site;
  }
  const areas = site.areas.map(area =>
    area.id === event.task.areaId && event.at > (area.lastCleanedAt ?? '')
      ? { ...area, lastCleanedAt: event.at, lastJobId: event.jobId }
      : area,
  );
  return { ...site, areas };
}

export function useSiteOverviews(): PagedList<SiteOverview> {
  const queryClient = useQueryClient();
  useRefreshOnEvents(SITES_KEY, event => event.type !== 'task_done');
  useFeedEvents(events =>
    updateQueryData<InfiniteData<Page<SiteOverview>>>(
      queryClient,
      SITES_KEY,
      data => ({
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items.map(site => events.reduce(applyTick, site)),
        })),
      }),
    ),
  );
  return usePagedQuery({ queryKey: SITES_KEY, path: '/overview/sites' });
}
