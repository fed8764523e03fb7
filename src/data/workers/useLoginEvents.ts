import type { LoginEvent } from '@spruceline/contract';
import { usePagedQuery, type PagedList } from '../core/usePagedQuery';

export function useLoginEvents(
  userId: string | undefined,
): PagedList<LoginEvent> {
  return usePagedQuery({
    queryKey: ['loginEvents', { userId }],
    staleTime: 0,
    path: '/login-events',
    params: { userId },
  });
}
