import type { Job } from '@spruceline/contract';
import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../types/routes/params';
import { InvoiceRow } from './InvoiceRow';
import { ReportScreen } from './ReportScreen';

function AdminJobActions({ job }: { job: Job }): ReactNode {
  return job.status === 'completed' && <InvoiceRow job={job} />;
}

export function AdminReportScreen(
  props: StackScreenProps<'Report'>,
): ReactNode {
  return <ReportScreen {...props} JobActions={AdminJobActions} />;
}
