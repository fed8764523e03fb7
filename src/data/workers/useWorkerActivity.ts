import type { UserActivity } from '@spruceline/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DateRange } from '../../types/DateRange';
import { useApi } from '../core/useApi';
import { useRefreshOnEvents } from '../core/useRefreshOnEvents';

export function useWorkerActivity(
  workerId: string,
  { from, to }: DateRange,
): UseQueryResult<UserActivity> {
  const api = useApi();
  useRefreshOnEvents(
    ['userActivity', workerId],
    event =>
      event.type === 'job_completed' && event.job.workerIds.includes(workerId),
  );
  return useQuery({
    queryKey: ['userActivity', workerId, from, to],
    queryFn: () =>
      api.get<UserActivity>(`/users/${workerId}/activity`, { from, to }),
  });
}
