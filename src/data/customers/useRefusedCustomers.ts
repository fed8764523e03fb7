import { useMemo } from 'react';
import { useUnsentWork } from '../core/useUnsentWork';
import { listRefusedCustomers, type RefusedCustomer } from './refusedCustomers';

export function useRefusedCustomers(): RefusedCustomer[] {
  const { writes } = useUnsentWork();
  return useMemo(() => listRefusedCustomers(writes), [writes]);
}
