// Screens reach the sync layer only through src/data.
export type { JobSummaryView, JobView } from '../../sync/jobs/jobViews';
export type { TaskView } from '../../sync/jobs/overlayJob';
