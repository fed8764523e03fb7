import { Injectable } from '@nestjs/common';
import {
  addTimeFlags,
  type CreateIrregularity,
  getLastEntryAt,
  getStampFlags,
  idSchema,
  instantSchema,
  type Irregularity,
  type IrregularityQuery,
  type Page,
  type ResolveIrregularity,
} from '@spruceline/contract';
import * as z from 'zod';
import type { UserActor } from '../../db/Actor';
import { createRecordId } from '../../db/createRecordId';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { decodeCursor, toPage } from '../../http/pagination';
import { getZoneOffsets } from '../accounts/zoneOffsets';
import { EntryLocator } from '../addresses/EntryLocator';
import { expectImage } from '../attention/expectedImages';
import { IrregularityEntity, type JobEntity } from '../jobs/entities';
import { createEventOrigin, createIrregularityEvent } from '../jobs/jobEvents';
import {
  lockAssignedJob,
  lockJob,
  requireSubscription,
} from '../jobs/jobGuards';
import { toIrregularity, toJobReference } from '../jobs/jobRecords';
import { JobWriter } from '../jobs/JobWriter';
import { IrregularityAlerts } from './IrregularityAlerts';
import {
  createIrregularityQuery,
  loadIrregularities,
  readIrregularity,
} from './irregularityReads';

const sortKeySchema = z.object({ at: instantSchema, id: idSchema });

@Injectable()
export class IrregularitiesService {
  constructor(
    private readonly alerts: IrregularityAlerts,
    private readonly database: Database,
    private readonly entryLocator: EntryLocator,
    private readonly jobWriter: JobWriter,
  ) {}

  listIrregularities(
    actor: UserActor,
    { limit, cursor, ...filter }: IrregularityQuery,
  ): Promise<Page<Irregularity>> {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    return this.database.readAs(actor, async transaction => {
      const query = createIrregularityQuery(transaction, actor, filter)
        .orderBy({ 'irregularity.at': 'DESC', 'irregularity.id': 'DESC' })
        .limit(limit + 1);
      if (sortKey !== undefined) {
        query.andWhere(
          '(irregularity.at, irregularity.id) < (:at, :id)',
          sortKey,
        );
      }
      const rows = await query.getMany();
      const page = toPage(rows, limit, ({ at, id }) => ({ at, id }));
      const items = await loadIrregularities(transaction, page.items, actor);
      return { ...page, items };
    });
  }

  getIrregularity(actor: UserActor, id: string): Promise<Irregularity> {
    return this.database.readAs(actor, transaction =>
      readIrregularity(transaction, id, actor),
    );
  }

  /** Accepted in every status of the job: a locked door is often why it was cancelled. */
  createIrregularity(
    actor: UserActor,
    request: CreateIrregularity,
  ): Promise<Irregularity> {
    const { id = createRecordId(actor), jobId, at } = request;
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const job = await lockAssignedJob(transaction, actor, jobId);
        requireSubscription(actor, at, job.startedAt, job.startReceivedAt);
        const { manager } = transaction;
        if (!(await manager.existsBy(IrregularityEntity, { id, jobId }))) {
          await this.insertIrregularity(transaction, actor, job, {
            ...request,
            id,
          });
        }
      },
      respond: transaction => readIrregularity(transaction, id, actor),
    });
  }

  /** Resolving again with another note replaces the note. */
  resolveIrregularity(
    actor: UserActor,
    id: string,
    request: ResolveIrregularity,
  ): Promise<Irregularity> {
    const origin = createEventOrigin(actor);
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const { jobId } = await readIrregularity(transaction, id, actor);
        const job = await lockJob(transaction, jobId);
        const current = await readIrregularity(transaction, id, actor);
        const resolutionNote = request.resolutionNote || current.resolutionNote;
        if (current.resolved && resolutionNote === current.resolutionNote) {
          return;
        }
        const resolvedAt = current.resolvedAt ?? origin.at;
        const patch = { resolved: true, resolvedAt, resolutionNote };
        await transaction.manager.update(IrregularityEntity, { id }, patch);
        await this.jobWriter.updateJobs(transaction, [job], {}, summary =>
          createIrregularityEvent(summary, { ...current, ...patch }, origin),
        );
      },
      respond: transaction => readIrregularity(transaction, id, actor),
    });
  }

  private async insertIrregularity(
    transaction: Transaction,
    actor: UserActor,
    job: JobEntity,
    request: CreateIrregularity & { id: string },
  ): Promise<void> {
    const origin = createEventOrigin(actor, request.at);
    const row: IrregularityEntity = {
      ...request,
      ...toJobReference(job),
      ...(await this.entryLocator.locateStamp(transaction, job, request)),
      accuracy: request.accuracy ?? null,
      siteId: job.siteId,
      photoUrl: null,
      receivedAt: origin.receivedAt,
      reportedBy: actor.userId,
      reportedByName: actor.name,
      resolved: false,
      resolvedAt: null,
      resolutionNote: null,
      afterSignOff: job.status === 'completed',
    };
    await transaction.manager.insert(IrregularityEntity, row);
    await this.jobWriter.updateJobs(
      transaction,
      [job],
      { lastEntryAt: getLastEntryAt(job, row.at) },
      summary =>
        createIrregularityEvent(summary, toIrregularity(row, job), origin),
    );
    const zoneOffsets = getZoneOffsets(actor.timeZone);
    const timeMark = addTimeFlags(
      job,
      getStampFlags(origin, job.date, zoneOffsets),
    );
    if (timeMark.timeFlags !== undefined) {
      await this.jobWriter.changeJobs(
        transaction,
        actor,
        [job],
        'internal',
        timeMark,
      );
    }
    if (row.hasPhoto) {
      await expectImage(transaction, actor, job.id, {
        kind: 'photo',
        targetId: row.id,
      });
    }
    if (row.severity === 'high') {
      await this.alerts.alertAdmins(transaction, row.id);
    }
  }
}
