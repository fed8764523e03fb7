import type { MinutesQuery } from '@spruceline/contract';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useCustomers } from '../../data/customers/useCustomers';
import { useWorkers } from '../../data/workers/useUsers';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';

interface FilterLabels {
  /** Of the customer and the worker that the filter selects. */
  names: string[];
  /** The dates, and the invoicing state if one is selected. */
  period: string;
}

export function useFilterLabels({
  from,
  to,
  customerId,
  workerId,
  invoiced,
}: MinutesQuery): FilterLabels {
  const { t } = useTranslation('reports');
  const { formatDateRange } = useFormat();
  const customer = useCustomers().customers.find(({ id }) => id === customerId);
  const worker = useWorkers().workers.find(({ id }) => id === workerId);
  return {
    names: compact([customer?.name, worker?.name]),
    period: joinParts(
      formatDateRange(from, to),
      invoiced !== undefined && t(invoiced ? 'invoiced' : 'notInvoiced'),
    ),
  };
}
