import type { Repeat } from '@spruceline/contract';
import { useQuery } from '@tanstack/react-query';
import { fetchAllItems } from '../../api/fetchAllItems';
import type { LoadStatus } from '../core/LoadStatus';
import { REPEATS_KEY } from '../core/queryKeys';
import { useApi } from '../core/useApi';
import { useListOverlay } from '../core/useOverlay';

const NO_REPEATS: Repeat[] = [];

interface RepeatsResult extends LoadStatus {
  repeats: Repeat[];
}

/** Every repeat of the company, ended ones and unsent changes included. */
export function useRepeats(): RepeatsResult {
  const api = useApi();
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: REPEATS_KEY,
    queryFn: () => fetchAllItems<Repeat>(api, '/repeats'),
  });
  const repeats = useListOverlay('repeats', data ?? NO_REPEATS);
  return { repeats, isLoading, error, refetch };
}
