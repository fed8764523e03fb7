import { idSchema } from '@spruceline/contract';
import type { PlannedJob } from '../../components/planning/JobStatusLine';
import type { PlanningTabParams } from '../../types/routes/planning';

export type JobFilters = Pick<
  NonNullable<PlanningTabParams['Jobs']>,
  'status' | 'customerId' | 'workerId'
>;

export const STATUS_FILTERS = [
  'scheduled',
  'in_progress',
  'completed',
  'no_report',
  'cancelled',
] as const;

export const NO_WORKER = 'none';

export const NO_FILTERS: JobFilters = {
  status: undefined,
  customerId: undefined,
  workerId: undefined,
};

/** A malformed value in the URL is ignored. */
export function parseJobFilters({
  status,
  customerId,
  workerId,
}: JobFilters = {}): JobFilters {
  return {
    status: STATUS_FILTERS.find(value => value === status),
    customerId: idSchema.safeParse(customerId).data,
    workerId:
      workerId === NO_WORKER ? workerId : idSchema.safeParse(workerId).data,
  };
}

export function countFilters(filters: JobFilters): number {
  return Object.values(filters).filter(Boolean).length;
}

export function matchesFilters(
  job: PlannedJob,
  { status, customerId, workerId }: JobFilters,
): boolean {
  const workerIds = job.workerIds.length > 0 ? job.workerIds : [NO_WORKER];
  return (
    (!status || job.displayStatus === status) &&
    (!customerId || job.customerId === customerId) &&
    (!workerId || workerIds.includes(workerId))
  );
}
