import {
  isReportMissing,
  type JobStatus,
  type JobSummary,
} from '@spruceline/contract';
import { useCallback } from 'react';
import { useFormat } from '../i18n/useFormat';
import { useNow } from './useNow';

/** Returns a function that gives a job's status, or `no_report` once an unstarted job is overdue. */
export function useDisplayStatus(): (
  job: Pick<JobSummary, 'date' | 'status'>,
) => JobStatus | 'no_report' {
  const now = useNow();
  const { zoneOffsets } = useFormat();
  return useCallback(
    job => (isReportMissing(job, now, zoneOffsets) ? 'no_report' : job.status),
    [now, zoneOffsets],
  );
}
