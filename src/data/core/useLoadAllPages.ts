import { useEffect } from 'react';
import type { PagedList } from './usePagedQuery';

/** Loads one page after another, until the last one or an error. */
export function useLoadAllPages(
  { hasMore, error, items, loadMore }: PagedList<unknown>,
  isEnabled = true,
): void {
  useEffect(() => {
    if (isEnabled && hasMore && !error) {
      loadMore();
    }
  }, [isEnabled, hasMore, error, items, loadMore]);
}
