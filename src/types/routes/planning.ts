import type { JobStatus } from '@spruceline/contract';

export type PlanningTabParams = {
  Jobs:
    | {
        date?: string;
        status?: JobStatus | 'no_report';
        customerId?: string;
        /** `none` selects the jobs without a worker. */
        workerId?: string;
        /** A wide screen shows the week unless this is `day`. */
        view?: 'day';
        /** The job that is open beside the day's list. */
        jobId?: string;
      }
    | undefined;
};

export type PlanningStackParams = {
  /** Edits `jobId`, duplicates `sourceJobId`, or plans a job from the other values. */
  JobEdit:
    | {
        jobId?: string;
        sourceJobId?: string;
        customerId?: string;
        siteId?: string;
        workerId?: string;
        date?: string;
      }
    | undefined;
  Repeats: undefined;
  /** Edits `repeatId` from the date `from` on, or creates a repeat. */
  RepeatEdit: { repeatId?: string; from?: string } | undefined;
  HandOver: { workerId?: string; date?: string } | undefined;
};
