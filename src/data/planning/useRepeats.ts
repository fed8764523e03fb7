import type { Repeat } from '@spruceline/contract';
import { useQuery } from '@tanstack/react-query';
import type { ApiError } from '../../api/ApiError';
import { fetchAllItems } from '../../api/fetchAllItems';
import { useApi } from '../core/useApi';
import { useListOverlay } from '../core/useOverlay';

const NO_REPEATS: Repeat[] = [];

interface RepeatsResult {
  repeats: Repeat[];
  isLoading: boolean;
  error: ApiError | null;
  refetch(): Promise<unknown>;
}

/** Every repeat of the company, ended ones and unsent changes included. */
export function useRepeats(): RepeatsResult {
  const api = useApi();
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: ['repeats'],
    queryFn: () => fetchAllItems<Repeat>(api, '/repeats'),
  });
  const repeats = useListOverlay('repeats', data ?? NO_REPEATS);
  return { repeats, isLoading, error, refetch };
}
