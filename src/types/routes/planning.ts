import type { JobStatus } from '@spruceline/contract';

export type PlanningTabParams = {
  Jobs:
    | {
        date?: string;
        status?: JobStatus;
        customerId?: string;
        workerId?: string;
      }
    | undefined;
};

export type PlanningStackParams = {
  JobEdit: { jobId?: string; siteId?: string } | undefined;
};
