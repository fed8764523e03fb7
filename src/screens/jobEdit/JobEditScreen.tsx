import { dateSchema } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/useFormat';
import type { StackScreenProps } from '../../types/routes/params';
import { ExistingJobPlan } from './ExistingJobPlan';
import { NewPlan } from './NewPlan';

export function JobEditScreen({
  route,
}: StackScreenProps<'JobEdit'>): ReactNode {
  const { today } = useFormat();
  const { jobId, sourceJobId, customerId, siteId, workerId, date } =
    route.params ?? {};
  if (jobId) {
    return <ExistingJobPlan key={jobId} action="edit" jobId={jobId} />;
  }
  if (sourceJobId) {
    return (
      <ExistingJobPlan
        key={sourceJobId}
        action="duplicate"
        jobId={sourceJobId}
      />
    );
  }
  return (
    <NewPlan
      customerId={customerId}
      prefill={{
        siteId,
        date: dateSchema.safeParse(date).data ?? today,
        workerIds: workerId ? [workerId] : [],
      }}
    />
  );
}
