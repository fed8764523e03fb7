import { type Customer, MINUTE_MS } from '@spruceline/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ApiError } from '../../api/ApiError';
import { useSession } from '../account/useSession';
import { useApi } from '../core/useApi';
import { usePendingWrites } from '../core/usePendingWrites';
import { customerKeys } from './customerKeys';
import { isCustomerWrite, overlayCustomers } from './customerWrites';
import { type Directory, fetchDirectory } from './directory';

interface DirectoryStatus {
  isLoading: boolean;
  /** The error of the latest request. The cached customers are still returned. */
  error: ApiError | null;
  refetch(): Promise<unknown>;
}

/**
 * Every customer with its contacts, sites and areas, sorted by name. Works
 * offline, and includes unsent edits and inactive or archived records.
 */
export function useCustomers(): DirectoryStatus & { customers: Customer[] } {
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
): DirectoryStatus & { customer: Customer | undefined } {
  const { customers, ...status } = useCustomers();
  const customer = useMemo(
    () => customers.find(({ id }) => id === customerId),
    [customers, customerId],
  );
  return { customer, ...status };
}
