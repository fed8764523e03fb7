import type {
  Irregularity,
  JobSummary,
  Signature,
  TaskEntry,
} from '@spruceline/contract';
import type {
  IrregularityEntity,
  JobEntity,
  JobWorkerEntity,
  SignatureEntity,
  TaskEntryEntity,
} from './entities';

// These functions map rows to the contract's records, in the admin's form.

export function toJobSummary(
  job: JobEntity,
  workers: readonly Pick<JobWorkerEntity, 'userId' | 'name'>[],
): JobSummary {
  const { startAccuracy, occurrenceDate, cancelCause, ...fields } = job;
  return {
    ...fields,
    workerIds: workers.map(worker => worker.userId),
    workers: workers.map(({ userId, name }) => ({ id: userId, name })),
  };
}

export function toTaskEntry(task: TaskEntryEntity): TaskEntry {
  const { companyId, customerId, sortOrder, accuracy, ...fields } = task;
  return fields;
}

export function toIrregularity(
  irregularity: IrregularityEntity,
  { siteName, customerName }: Pick<JobEntity, 'siteName' | 'customerName'>,
): Irregularity {
  const { companyId, accuracy, ...fields } = irregularity;
  return { ...fields, siteName, customerName };
}

export function toSignature(signature: SignatureEntity): Signature {
  const { companyId, customerId, collectedBy, ...fields } = signature;
  return fields;
}

/** The columns by which a child row references `job`. */
export function toJobReference(
  job: Pick<JobEntity, 'id' | 'companyId' | 'customerId'>,
): { jobId: string; companyId: string; customerId: string } {
  const { id, companyId, customerId } = job;
  return { jobId: id, companyId, customerId };
}

/** An image has the id of its signature or irregularity. */
export function getImageUrl(targetId: string): string {
  return `/images/${targetId}`;
}
