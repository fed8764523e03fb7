import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../types/routes/params';
import { AdminJobReport } from './AdminJobReport';

export function AdminReportScreen({
  route,
}: StackScreenProps<'Report'>): ReactNode {
  return <AdminJobReport jobId={route.params.jobId} />;
}
