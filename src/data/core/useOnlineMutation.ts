import {
  useMutation,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../../api/ApiClient';
import type { ApiError } from '../../api/ApiError';
import { refreshQueries, findQueries } from '../../sync/cache/queryUpdates';
import { useUserContext } from './clientContexts';

/**
 * A request that needs the server now, such as a purchase or an import. It
 * resolves after the queries under the `invalidates` prefixes are refetched.
 */
export function useOnlineMutation<Input = void, Reply = unknown>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Reply>,
  invalidates: readonly QueryKey[] = [],
): UseMutationResult<Reply, ApiError, Input> {
  const { api, queryClient } = useUserContext();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: () => refreshQueries(findQueries(queryClient, invalidates)),
  });
}
