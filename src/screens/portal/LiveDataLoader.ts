import { usePrefetchFeed } from '../../data/portal/useFeed';
import { useOverviewUpdates } from '../../data/portal/useLiveOverview';

/** Requests the Live page's data while its code is still loading, and keeps the overview current. */
export function LiveDataLoader(): null {
  useOverviewUpdates();
  usePrefetchFeed();
  return null;
}
