import type { ReactNode } from 'react';
import { ResolveButton } from '../irregularities/ResolveButton';
import { AdminJobActions } from '../jobActions/AdminJobActions';
import { JobReport } from './JobReport';

export function AdminJobReport({ jobId }: { jobId: string }): ReactNode {
  return (
    <JobReport
      jobId={jobId}
      JobActions={AdminJobActions}
      IrregularityActions={ResolveButton}
    />
  );
}
