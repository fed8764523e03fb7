import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addTimeFlags } from '@spruceline/contract';
import { without } from 'es-toolkit';
import { SYSTEM_ACTOR } from '../../db/Actor';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { WorkQueue } from '../../db/WorkQueue';
import { lockJob } from '../jobs/jobGuards';
import { JobWriter } from '../jobs/JobWriter';
import { findSyncProblems } from './syncProblemReads';

const QUEUE_NAME = 'mark-unsynced-work';

/**
 * Marks a job "Check times" while work that cannot be applied is missing from it.
 * Runs in the background, because the reporting worker may have lost access to the job.
 */
@Injectable()
export class UnsyncedWorkMarker implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobWriter: JobWriter,
    private readonly workQueue: WorkQueue,
  ) {}

  onModuleInit(): Promise<void> {
    return this.workQueue.registerHandler<{ jobId: string }>(
      QUEUE_NAME,
      ({ jobId }) => this.updateMark(jobId),
    );
  }

  async requestUpdates(
    transaction: Transaction,
    changedProblems: readonly { jobId: string | null }[],
  ): Promise<void> {
    for (const { jobId } of changedProblems) {
      if (jobId !== null) {
        await this.workQueue.enqueue(transaction, QUEUE_NAME, { jobId });
      }
    }
  }

  /** Always records an event, which makes admins' screens refetch the problems. */
  private updateMark(jobId: string): Promise<void> {
    return this.database.runAs(SYSTEM_ACTOR, async transaction => {
      const job = await lockJob(transaction, jobId);
      const items = await findSyncProblems(transaction, {
        companyId: job.companyId,
        jobId,
        isUpload: false,
      });
      const isWorkMissing = items.some(
        ({ dismissed, remedy }) =>
          dismissed || remedy === 'none' || job.status === 'completed',
      );
      const timeMark = isWorkMissing
        ? addTimeFlags(job, ['unsynced_work'])
        : { timeFlags: without(job.timeFlags, 'unsynced_work') };
      await this.jobWriter.changeJobs(
        transaction,
        SYSTEM_ACTOR,
        [job],
        'internal',
        timeMark,
      );
    });
  }
}
