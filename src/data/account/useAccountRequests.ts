import type { SetPasswordRequest } from '@spruceline/contract';
import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../../api/ApiError';
import { SESSION_KEY } from '../core/queryKeys';
import { useApi } from '../core/useApi';
import { useOnlineMutation } from '../core/useOnlineMutation';
import { useAccountActions } from './useAccountActions';

export function useSetPassword(): UseMutationResult<
  unknown,
  ApiError,
  SetPasswordRequest
> {
  return useOnlineMutation(
    (api, request: SetPasswordRequest) => api.post('/auth/password', request),
    [SESSION_KEY],
  );
}

export function useSignOut(): UseMutationResult<
  void,
  ApiError,
  { everywhere: boolean }
> {
  const { signOut } = useAccountActions();
  return useOnlineMutation(async (api, { everywhere }) => {
    if (everywhere) {
      await api.post('/auth/logout-others');
    }
    await signOut();
  });
}

export function useTimeZones(): UseQueryResult<{ timeZones: string[] }> {
  const api = useApi();
  return useQuery({
    queryKey: ['timeZones'],
    queryFn: () => api.get<{ timeZones: string[] }>('/time-zones'),
  });
}
