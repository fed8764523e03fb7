import { type MinutesQuery, type MinutesReport } from '@spruceline/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../core/useApi';
import { officeKeys } from './officeKeys';

export function useMinutesReport(
  filter: MinutesQuery,
  enabled = true,
): UseQueryResult<MinutesReport> {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.minutes(filter),
    queryFn: () => api.get<MinutesReport>('/reports/minutes', filter),
    enabled,
    staleTime: 0,
  });
}
