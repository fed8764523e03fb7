import { Injectable } from '@nestjs/common';
import {
  type ChangedJobs,
  type CreateJob,
  decideCancellation,
  decideJobEdit,
  decideReinstatement,
  type HandOver,
  type Job,
  type MarkInvoiced,
  type UpdateJob,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { createRecordId } from '../../../db/createRecordId';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { ProblemError, requireFound } from '../../../http/ProblemError';
import { UserEntity } from '../../accounts/entities';
import { insertHandOver } from '../../repeats/handOverRows';
import { JobEntity } from '../entities';
import { lockJob, lockJobs, requireAccepted } from '../jobGuards';
import { readJob } from '../jobReads';
import { JobWriter } from '../JobWriter';
import { JobPlanner } from './JobPlanner';
import { validatePlan, validateWorkers } from './planValidation';

@Injectable()
export class JobPlanningService {
  constructor(
    private readonly database: Database,
    private readonly jobPlanner: JobPlanner,
    private readonly jobWriter: JobWriter,
  ) {}

  createJob(actor: UserActor, request: CreateJob): Promise<Job> {
    const { id = createRecordId(actor), siteId, ...plan } = request;
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const hasJob = (): Promise<boolean> =>
          transaction.manager.existsBy(JobEntity, { id, siteId });
        if (await hasJob()) {
          return;
        }
        const site = await validatePlan(transaction, actor, siteId, plan);
        await this.jobPlanner.insertJobs(transaction, actor, site, [
          { ...plan, id },
        ]);
        if (!(await hasJob())) {
          throw new ProblemError('id_conflict');
        }
      },
      respond: transaction => readJob(transaction, id, actor),
    });
  }

  updateJob(actor: UserActor, id: string, edit: UpdateJob): Promise<Job> {
    return this.writeJob(actor, id, (transaction, job) =>
      this.jobPlanner.editJob(transaction, actor, job, edit),
    );
  }

  cancelJob(actor: UserActor, id: string): Promise<Job> {
    return this.writeJob(actor, id, async (transaction, job) => {
      const patch = requireAccepted(decideCancellation(job));
      if (patch !== null) {
        await this.jobWriter.changeJobs(
          transaction,
          actor,
          [job],
          'cancelled',
          { ...patch, cancelCause: 'admin' },
        );
      }
    });
  }

  reinstateJob(actor: UserActor, id: string): Promise<Job> {
    return this.writeJob(actor, id, async (transaction, job) => {
      const patch = requireAccepted(decideReinstatement(job));
      if (patch !== null) {
        await this.jobWriter.changeJobs(
          transaction,
          actor,
          [job],
          'reinstated',
          { ...patch, cancelCause: null },
        );
      }
    });
  }

  markInvoiced(
    actor: UserActor,
    { jobIds, invoiced }: MarkInvoiced,
  ): Promise<ChangedJobs> {
    return this.writeJobs(actor, async transaction => {
      const jobs = await lockJobs(transaction, 'id = ANY($1)', [jobIds]);
      if (jobs.length < new Set(jobIds).size) {
        throw new ProblemError('not_found');
      }
      jobs.forEach(job =>
        requireAccepted(decideJobEdit(job, [], { invoiced })),
      );
      const changedJobs = jobs.filter(job => job.invoiced !== invoiced);
      await this.jobWriter.changeJobs(
        transaction,
        actor,
        changedJobs,
        'internal',
        { invoiced },
      );
      return changedJobs;
    });
  }

  /** Started jobs keep their workers, who are credited with the minutes. */
  handOverJobs(actor: UserActor, handOver: HandOver): Promise<ChangedJobs> {
    const { fromWorkerId, toWorkerId, from, to } = handOver;
    return this.writeJobs(actor, async transaction => {
      requireFound(
        await transaction.manager.findOneBy(UserEntity, { id: fromWorkerId }),
      );
      await validateWorkers(
        transaction,
        actor.companyId,
        [toWorkerId],
        'toWorkerId',
      );
      await insertHandOver(transaction, actor.companyId, handOver);
      const jobs = await lockJobs(
        transaction,
        `status = 'scheduled' AND id IN (SELECT job_id FROM job_workers WHERE user_id = $1 AND date BETWEEN $2 AND $3)`,
        [fromWorkerId, from, to],
      );
      await this.jobPlanner.replaceWorker(
        transaction,
        actor,
        jobs,
        fromWorkerId,
        toWorkerId,
      );
      return jobs;
    });
  }

  private writeJob(
    actor: UserActor,
    id: string,
    apply: (transaction: Transaction, job: JobEntity) => Promise<void>,
  ): Promise<Job> {
    return this.database.writeOnce(actor, {
      apply: async transaction =>
        apply(transaction, await lockJob(transaction, id)),
      respond: transaction => readJob(transaction, id, actor),
    });
  }

  private writeJobs(
    actor: UserActor,
    apply: (transaction: Transaction) => Promise<JobEntity[]>,
  ): Promise<ChangedJobs> {
    let changedJobs: JobEntity[] = [];
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        changedJobs = await apply(transaction);
      },
      respond: async () => ({ jobCount: changedJobs.length }),
    });
  }
}
