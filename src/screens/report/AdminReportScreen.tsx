import type { Job } from '@spruceline/contract';
import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../types/routes/params';
import { InvoiceRow } from './InvoiceRow';
import { JobReport } from './JobReport';

function AdminJobActions({ job }: { job: Job }): ReactNode {
  return job.status === 'completed' && <InvoiceRow job={job} />;
}

export function AdminReportScreen({
  route,
}: StackScreenProps<'Report'>): ReactNode {
  return <JobReport jobId={route.params.jobId} JobActions={AdminJobActions} />;
}
