import type { Query, QueryClient } from '@tanstack/react-query';
import { isRefusal } from '../../api/ApiError';
import type { Unsubscribe } from '../../device/Device';
import { BackgroundTask } from '../BackgroundTask';
import { refreshQueries } from './queryUpdates';

function hasTransientError({ state }: Query): boolean {
  return (
    state.status === 'error' &&
    state.fetchStatus === 'idle' &&
    !isRefusal(state.error)
  );
}

/**
 * A request can fail while the socket stays up. No reconnect follows then, so
 * without this a screen would keep old data under the "Live" badge.
 */
export function retryFailedQueries(
  queryClient: QueryClient,
  isLive: () => boolean,
): Unsubscribe {
  const queryCache = queryClient.getQueryCache();
  const retryTask = new BackgroundTask(async () => {
    const queries = isLive()
      ? queryCache.findAll({ predicate: hasTransientError })
      : [];
    if (!(await refreshQueries(queries))) {
      throw new Error('A query failed again');
    }
  });
  const unsubscribe = queryCache.subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'error' &&
      hasTransientError(event.query)
    ) {
      retryTask.scheduleRetry();
    }
  });
  return () => {
    unsubscribe();
    retryTask.stop();
  };
}
