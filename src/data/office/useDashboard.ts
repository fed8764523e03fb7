import type { Dashboard } from '@spruceline/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../core/useApi';
import { useUnsentCounts } from '../core/useUnsentWork';
import { officeKeys, POLL_INTERVAL_MS } from './officeKeys';

export function useDashboard(isVisible: boolean): UseQueryResult<Dashboard> {
  const api = useApi();
  const query = useQuery({
    queryKey: officeKeys.dashboard,
    queryFn: () => api.get<Dashboard>('/dashboard'),
    enabled: isVisible,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const { refetch } = query;
  const { unsentCount, failedCount } = useUnsentCounts();
  const isOutboxIdle = unsentCount === failedCount;

  // A new customer, site or worker changes `setup` without a feed event.
  useEffect(() => {
    if (isVisible && isOutboxIdle) {
      void refetch({ cancelRefetch: false });
    }
  }, [isVisible, isOutboxIdle, refetch]);

  return query;
}
