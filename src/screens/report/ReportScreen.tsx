import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../types/routes/params';
import { JobReport } from './JobReport';

export function ReportScreen({ route }: StackScreenProps<'Report'>): ReactNode {
  return <JobReport jobId={route.params.jobId} />;
}
