import type { Irregularity, Severity } from '@spruceline/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadStatus } from '../core/LoadStatus';
import { useApi } from '../core/useApi';
import { useEnqueueWrite } from '../core/useEnqueueWrite';
import { useListOverlay, useRecordOverlay } from '../core/useOverlay';
import { type PagedList, usePagedQuery } from '../core/usePagedQuery';
import { officeKeys } from './officeKeys';
import { useCachedIrregularity } from './useCachedIrregularity';

interface IrregularityResult extends LoadStatus {
  irregularity: Irregularity | undefined;
}

export function useIrregularities(filter: {
  resolved: boolean;
  severity?: Severity;
}): PagedList<Irregularity> {
  const list = usePagedQuery<Irregularity>({
    queryKey: officeKeys.irregularities(filter),
    path: '/irregularities',
    params: filter,
  });
  const records = useListOverlay('irregularities', list.items);
  const items = useMemo(
    () => records.filter(item => item.resolved === filter.resolved),
    [records, filter.resolved],
  );
  return { ...list, items };
}

export function useIrregularity(id: string): IrregularityResult {
  const api = useApi();
  const listedCopy = useCachedIrregularity(id);
  const {
    data = listedCopy,
    isLoading,
    error,
    refetch,
  } = useQuery({
    queryKey: officeKeys.irregularity(id),
    queryFn: () =>
      api.get<Irregularity>(`/irregularities/${encodeURIComponent(id)}`),
  });
  const irregularity = useRecordOverlay('irregularities', id, data);
  return { irregularity, isLoading, error, refetch };
}

/** The returned function throws StorageFullError. */
export function useResolveIrregularity({
  id,
  siteName,
}: Irregularity): (note: string) => void {
  const { t } = useTranslation('office');
  const enqueueWrite = useEnqueueWrite();
  return note => {
    const fields = {
      resolved: true,
      resolvedAt: new Date().toISOString(),
      resolutionNote: note || null,
    };
    enqueueWrite({
      kind: 'irregularity.resolve',
      method: 'PATCH',
      path: `/irregularities/${id}`,
      body: { resolved: true, resolutionNote: note },
      recordId: id,
      summary: { subject: siteName, detail: t('resolve.done') },
      previews: [
        { collection: 'irregularities', id, action: 'update', fields },
      ],
      reply: 'irregularity',
      invalidates: [officeKeys.all],
    });
  };
}
