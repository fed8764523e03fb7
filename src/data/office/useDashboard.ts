import type { Dashboard } from '@spruceline/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../core/useApi';
import { officeKeys, POLL_INTERVAL_MS } from './officeKeys';

export function useDashboard(isVisible: boolean): UseQueryResult<Dashboard> {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.dashboard,
    queryFn: () => api.get<Dashboard>('/dashboard'),
    enabled: isVisible,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
