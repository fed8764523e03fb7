import { Injectable } from '@nestjs/common';
import {
  type Job,
  type JobQuery,
  type JobRecordQuery,
  type JobSummary,
  LIMITS,
  type Page,
  type Signature,
  type TaskEntry,
} from '@spruceline/contract';
import { MoreThan } from 'typeorm';
import * as z from 'zod';
import type { UserActor } from '../../db/Actor';
import { Database } from '../../db/Database';
import { decodeCursor, toPage } from '../../http/pagination';
import { requireFound } from '../../http/ProblemError';
import { JobEntity, SignatureEntity, TaskEntryEntity } from './entities';
import { findJobPage } from './jobListQuery';
import { loadJobs, loadJobSummaries, readJob } from './jobReads';
import { toSignature, toTaskEntry } from './jobRecords';
import { redactTask } from './redaction';

const sortOrderSchema = z.int().min(0).max(LIMITS.tasksPerJob);

@Injectable()
export class JobReadService {
  constructor(private readonly database: Database) {}

  listJobs(actor: UserActor, query: JobQuery): Promise<Page<JobSummary>> {
    return this.database.readAs(actor, async transaction => {
      const page = await findJobPage(transaction, actor, query);
      const loadItems = query.details ? loadJobs : loadJobSummaries;
      const items = await loadItems(transaction, page.items, actor);
      return { ...page, items };
    });
  }

  getJob(actor: UserActor, id: string): Promise<Job> {
    return this.database.readAs(actor, transaction =>
      readJob(transaction, id, actor),
    );
  }

  listTaskEntries(
    actor: UserActor,
    { jobId, limit, cursor }: JobRecordQuery,
  ): Promise<Page<TaskEntry>> {
    const previousSortOrder = decodeCursor(cursor, sortOrderSchema) ?? -1;
    return this.database.readAs(actor, async ({ manager }) => {
      requireFound(await manager.findOneBy(JobEntity, { id: jobId }));
      const rows = await manager.find(TaskEntryEntity, {
        where: { jobId, sortOrder: MoreThan(previousSortOrder) },
        order: { sortOrder: 'ASC' },
        take: limit + 1,
      });
      const page = toPage(rows, limit, row => row.sortOrder);
      const items = page.items.map(row => redactTask(toTaskEntry(row), actor));
      return { ...page, items };
    });
  }

  getTaskEntry(actor: UserActor, id: string): Promise<TaskEntry> {
    return this.database.readAs(actor, async ({ manager }) => {
      const row = await manager.findOneBy(TaskEntryEntity, { id });
      return redactTask(toTaskEntry(requireFound(row)), actor);
    });
  }

  async listSignatures(
    actor: UserActor,
    { jobId, cursor }: JobRecordQuery,
  ): Promise<Page<Signature>> {
    // A job has at most one signature, so no cursor is valid.
    decodeCursor(cursor, z.never());
    const { signature } = await this.getJob(actor, jobId);
    return { items: signature ? [signature] : [], nextCursor: null };
  }

  getSignature(actor: UserActor, id: string): Promise<Signature> {
    return this.database.readAs(actor, async ({ manager }) => {
      const row = await manager.findOneBy(SignatureEntity, { id });
      return toSignature(requireFound(row));
    });
  }
}
