import type { Irregularity } from '@spruceline/contract';
import { usePagedQuery, type PagedList } from '../core/usePagedQuery';
import { useRefreshOnEvents } from '../core/useRefreshOnEvents';

const IRREGULARITIES_KEY = ['portal', 'irregularities'];

export function useSiteIrregularities(filter: {
  siteId: string | undefined;
  resolved: boolean;
}): PagedList<Irregularity> {
  useRefreshOnEvents(
    IRREGULARITIES_KEY,
    event =>
      'irregularity' in event ||
      (event.type === 'job_changed' && event.change === 'image'),
  );
  return usePagedQuery({
    queryKey: [...IRREGULARITIES_KEY, filter],
    path: '/irregularities',
    params: filter,
  });
}
