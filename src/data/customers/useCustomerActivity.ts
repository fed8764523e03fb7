import type {
  CompanyActivity,
  CustomerActivity,
  CustomerSummary,
  FeedEvent,
  HistoryEntry,
} from '@spruceline/contract';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useUserContext } from '../core/clientContexts';
import { useApi } from '../core/useApi';
import { type PagedList, usePagedQuery } from '../core/usePagedQuery';
import { useRefreshOnEvents } from '../core/useRefreshOnEvents';
import { customerKeys } from './customerKeys';

function changesActivity({ type }: FeedEvent): boolean {
  return type !== 'task_done' && type !== 'task_undone';
}

function indexActivity({
  customers,
}: CompanyActivity): Map<string, CustomerActivity> {
  return new Map(customers.map(activity => [activity.customerId, activity]));
}

/** Next job and uninvoiced jobs by customer id. Undefined until loaded. */
export function useCompanyActivity():
  Map<string, CustomerActivity> | undefined {
  const api = useApi();
  useRefreshOnEvents(customerKeys.activity, changesActivity);
  return useQuery({
    queryKey: customerKeys.activity,
    queryFn: () => api.get<CompanyActivity>('/customers/activity'),
    select: indexActivity,
    gcTime: Infinity,
  }).data;
}

/** False while the customer exists only in the outbox, where the server would answer 404. */
function useIsOnServer(customerId: string): boolean {
  return useStore(
    useUserContext().outbox.store,
    ({ items }) =>
      !items.some(
        ({ kind, recordId, isConfirmed }) =>
          kind === 'customer.create' && recordId === customerId && !isConfirmed,
      ),
  );
}

/** Undefined until loaded. */
export function useCustomerSummary(
  customerId: string,
): CustomerSummary | undefined {
  const api = useApi();
  const queryKey = customerKeys.summary(customerId);
  useRefreshOnEvents(queryKey, changesActivity);
  return useQuery({
    queryKey,
    queryFn: () => api.get<CustomerSummary>(`/customers/${customerId}/summary`),
    enabled: useIsOnServer(customerId),
    // Events that arrive while the record is closed do not reach this query.
    staleTime: 0,
  }).data;
}

export function useCustomerHistory(
  customerId: string,
): PagedList<HistoryEntry> {
  return usePagedQuery({
    queryKey: customerKeys.history(customerId),
    path: `/customers/${customerId}/history`,
    enabled: useIsOnServer(customerId),
  });
}
