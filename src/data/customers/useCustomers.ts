import { type Customer, MINUTE_MS } from '@spruceline/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '../account/useSession';
import type { LoadStatus } from '../core/LoadStatus';
import { useApi } from '../core/useApi';
import { usePendingWrites } from '../core/usePendingWrites';
import { customerKeys } from './customerKeys';
import { isCustomerWrite, overlayCustomers } from './customerWrites';
import { type Directory, fetchDirectory } from './directory';

/**
 * Every customer with its contacts, sites and areas, sorted by name. Works
 * offline, and includes unsent edits and inactive or archived records.
 */
export function useCustomers(): LoadStatus & { customers: Customer[] } {
  const api = useApi();
  const companyId = useSession().company.id;
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: customerKeys.directory,
    queryFn: ({ client, queryKey }) =>
      fetchDirectory(api, client.getQueryData<Directory>(queryKey)),
    gcTime: Infinity,
    structuralSharing: false,
    // No live event announces a colleague's edit, and a reply with no changes is tiny.
    refetchInterval: MINUTE_MS,
  });
  const writes = usePendingWrites(isCustomerWrite);
  const customers = useMemo(
    () => overlayCustomers(data?.customers ?? [], writes, companyId),
    [data, writes, companyId],
  );
  return { customers, isLoading, error, refetch };
}

export function useCustomer(
  customerId: string | undefined,
): LoadStatus & { customer: Customer | undefined } {
  const { customers, ...status } = useCustomers();
  const customer = useMemo(
    () => customers.find(({ id }) => id === customerId),
    [customers, customerId],
  );
  return { customer, ...status };
}
