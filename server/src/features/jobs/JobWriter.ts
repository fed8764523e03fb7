import { Injectable } from '@nestjs/common';
import type { JobSummary } from '@spruceline/contract';
import { Any } from 'typeorm';
import type { Actor } from '../../db/Actor';
import type { Transaction } from '../../db/Transaction';
import { type EventPayload, EventRecorder } from '../feed/EventRecorder';
import { JobEntity } from './entities';
import {
  createEventOrigin,
  createJobChangedEvent,
  type JobChange,
} from './jobEvents';
import { loadJobSummaries } from './jobReads';

/** Keeps revisions and events in step: one event for each revision of a locked job. */
@Injectable()
export class JobWriter {
  constructor(private readonly eventRecorder: EventRecorder) {}

  /** Applies `patch` to the rows and to `jobs` themselves, which thus stay current. */
  async updateJobs(
    transaction: Transaction,
    jobs: JobEntity[],
    patch: Partial<JobEntity>,
    createEvent: (job: JobSummary) => EventPayload,
  ): Promise<void> {
    if (jobs.length === 0) {
      return;
    }
    await transaction.manager.update(
      JobEntity,
      { id: Any(jobs.map(job => job.id)) },
      { ...patch, revision: () => 'revision + 1' },
    );
    for (const job of jobs) {
      Object.assign(job, patch, { revision: job.revision + 1 });
    }
    await this.recordEvents(transaction, jobs, createEvent);
  }

  /** `updateJobs` with a `job_changed` event. */
  changeJobs(
    transaction: Transaction,
    actor: Actor,
    jobs: JobEntity[],
    change: JobChange,
    patch: Partial<JobEntity> = {},
  ): Promise<void> {
    const origin = createEventOrigin(actor);
    return this.updateJobs(transaction, jobs, patch, job =>
      createJobChangedEvent(job, change, origin),
    );
  }

  async recordEvents(
    transaction: Transaction,
    jobs: readonly JobEntity[],
    createEvent: (job: JobSummary) => EventPayload,
  ): Promise<void> {
    const viewer = { role: 'admin' } as const;
    for (const job of await loadJobSummaries(transaction, jobs, viewer)) {
      this.eventRecorder.recordEvent(transaction, job, createEvent(job));
    }
  }

  recordRemoval(
    transaction: Transaction,
    job: JobEntity,
    workerId: string,
  ): void {
    const at = new Date().toISOString();
    this.eventRecorder.recordEvent(
      transaction,
      { ...job, recipientId: workerId },
      { type: 'job_removed', jobId: job.id, at, receivedAt: at },
    );
  }
}
