import type {
  CompleteJob,
  CreateIrregularity,
  Stamp,
  TaskChange,
} from '@spruceline/contract';
import type { Write } from '../../store/Write';

/** The request body of each kind of write that records a cleaner's work. */
export interface JobWriteBodies {
  'job.start': Stamp;
  'job.task': Omit<TaskChange, 'writeId'>;
  'job.irregularity': CreateIrregularity & { id: string };
  'job.complete': CompleteJob;
}

type JobWriteKind = keyof JobWriteBodies;

/** `recordId` is the job's id. */
export type JobWrite<Kind extends JobWriteKind = JobWriteKind> = {
  [Key in Kind]: Write & { kind: Key; body: JobWriteBodies[Key] };
}[Kind];

const JOB_WRITE_KINDS: readonly string[] = [
  'job.start',
  'job.task',
  'job.irregularity',
  'job.complete',
] satisfies JobWriteKind[];

export function isJobWrite(write: Write): write is JobWrite {
  return JOB_WRITE_KINDS.includes(write.kind);
}

export function isTaskWrite(write: Write): write is JobWrite<'job.task'> {
  return write.kind === 'job.task';
}
