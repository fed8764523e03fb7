import type { Job } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { JobSyncProblems } from '../attention/JobSyncProblems';
import { InvoiceRow } from '../report/InvoiceRow';
import { PlanActions } from './PlanActions';
import { TimeCheckCard } from './TimeCheckCard';

export function AdminJobActions({ job }: { job: Job }): ReactNode {
  return (
    <>
      <TimeCheckCard job={job} />
      <JobSyncProblems job={job} />
      {job.status === 'completed' && <InvoiceRow job={job} />}
      <PlanActions job={job} />
    </>
  );
}
