import {
  type Decision,
  type EntryContext,
  isSubscriptionActive,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import type { Transaction } from '../../db/Transaction';
import { ProblemError, requireFound } from '../../http/ProblemError';
import { getZoneOffsets } from '../accounts/zoneOffsets';
import { type JobEntity, JobWorkerEntity } from './entities';

/** Every write to a job or its entries holds this lock. Sorting prevents deadlocks. */
export function lockJobs(
  transaction: Transaction,
  condition: string,
  values: unknown[],
): Promise<JobEntity[]> {
  return transaction.query(
    `SELECT * FROM jobs WHERE ${condition} ORDER BY id FOR NO KEY UPDATE`,
    values,
  );
}

export async function lockJob(
  transaction: Transaction,
  jobId: string,
): Promise<JobEntity> {
  const [job] = await lockJobs(transaction, 'id = $1', [jobId]);
  return requireFound(job);
}

export function createUnassignedError(actor: UserActor): ProblemError {
  return new ProblemError(actor.role === 'admin' ? 'forbidden' : 'not_found');
}

/** Checks the assignment after the lock, because the previous holder may have ended it. */
export async function lockAssignedJob(
  transaction: Transaction,
  actor: UserActor,
  jobId: string,
): Promise<JobEntity> {
  const job = await lockJob(transaction, jobId);
  const assignment = { jobId, userId: actor.userId };
  if (!(await transaction.manager.existsBy(JobWorkerEntity, assignment))) {
    throw createUnassignedError(actor);
  }
  return job;
}

/** Passes if the subscription is active now, or was at one of `instants`. */
export function requireSubscription(
  { subscriptionUntil }: UserActor,
  ...instants: (string | null)[]
): void {
  const isCovered = [Date.now(), ...instants].some(
    instant =>
      instant !== null && isSubscriptionActive(subscriptionUntil, instant),
  );
  if (!isCovered) {
    throw new ProblemError('subscription_inactive');
  }
}

/** Returns the patch to apply, or null for a write that succeeds with no effect. */
export function requireAccepted<Patch>(
  decision: Decision<Patch>,
): Patch | null {
  if (decision.outcome === 'refuse') {
    throw new ProblemError(decision.code);
  }
  return decision.outcome === 'apply' ? decision.patch : null;
}

export function createRuleContext(
  actor: UserActor,
  receivedAt: string,
): Omit<EntryContext, 'location'> {
  return {
    user: { id: actor.userId, name: actor.name },
    receivedAt,
    zoneOffsets: getZoneOffsets(actor.timeZone),
  };
}
