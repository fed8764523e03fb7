import { Injectable } from '@nestjs/common';
import {
  addTimeFlags,
  type CloseJob,
  type CompleteJob,
  decideClosure,
  decideCompletion,
  decideStart,
  type Job,
  type JobPatch,
  type Signature,
  type Stamp,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { EntryLocator } from '../../addresses/EntryLocator';
import { expectImage } from '../../attention/expectedImages';
import { type JobEntity, SignatureEntity } from '../entities';
import {
  createEventOrigin,
  createJobCompletedEvent,
  createJobStartedEvent,
  type EventOrigin,
} from '../jobEvents';
import {
  createRuleContext,
  lockAssignedJob,
  lockJob,
  requireAccepted,
  requireSubscription,
} from '../jobGuards';
import { readJob } from '../jobReads';
import { toJobReference } from '../jobRecords';
import { JobWriter } from '../JobWriter';

@Injectable()
export class JobRunService {
  constructor(
    private readonly database: Database,
    private readonly entryLocator: EntryLocator,
    private readonly jobWriter: JobWriter,
  ) {}

  startJob(actor: UserActor, id: string, stamp: Stamp): Promise<Job> {
    const origin = createEventOrigin(actor, stamp.at);
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const job = await lockAssignedJob(transaction, actor, id);
        requireSubscription(
          actor,
          stamp.at,
          job.startedAt,
          job.startReceivedAt,
        );
        const location = await this.entryLocator.locateStamp(
          transaction,
          job,
          stamp,
        );
        const context = createRuleContext(actor, origin.receivedAt);
        const patch = requireAccepted(
          decideStart(job, stamp, { ...context, location }),
        );
        if (patch === null) {
          return;
        }
        if (job.status === 'completed') {
          await this.jobWriter.changeJobs(
            transaction,
            actor,
            [job],
            'internal',
            patch,
          );
          return;
        }
        await this.jobWriter.updateJobs(
          transaction,
          [job],
          { ...patch, startAccuracy: stamp.accuracy ?? null },
          summary => createJobStartedEvent(summary, origin),
        );
      },
      respond: transaction => readJob(transaction, id, actor),
    });
  }

  completeJob(
    actor: UserActor,
    id: string,
    request: CompleteJob,
  ): Promise<Job> {
    const origin = createEventOrigin(actor, request.at);
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const job = await lockAssignedJob(transaction, actor, id);
        requireSubscription(actor, job.startedAt, job.startReceivedAt);
        const context = createRuleContext(actor, origin.receivedAt);
        const patch = requireAccepted(decideCompletion(job, request, context));
        await this.insertSignature(transaction, actor, job, request, origin);
        if (patch === null) {
          return;
        }
        if (job.status === 'completed') {
          await this.jobWriter.changeJobs(
            transaction,
            actor,
            [job],
            'signature',
            patch.job,
          );
          return;
        }
        await this.saveCompletion(transaction, job, patch, origin);
      },
      respond: transaction => readJob(transaction, id, actor),
    });
  }

  closeJob(actor: UserActor, id: string, request: CloseJob): Promise<Job> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const job = await lockJob(transaction, id);
        const origin = createEventOrigin(actor, job.lastEntryAt ?? undefined);
        const context = createRuleContext(actor, origin.receivedAt);
        const patch = requireAccepted(decideClosure(job, request, context));
        if (patch !== null) {
          await this.saveCompletion(transaction, job, patch, origin);
        }
      },
      respond: transaction => readJob(transaction, id, actor),
    });
  }

  /** Also stores the signature of a second finish, so that its image is accepted. */
  private async insertSignature(
    transaction: Transaction,
    actor: UserActor,
    job: JobEntity,
    { signature }: CompleteJob,
    { at, receivedAt }: EventOrigin,
  ): Promise<void> {
    if (signature === undefined) {
      return;
    }
    const { manager } = transaction;
    const { id } = signature;
    if (await manager.existsBy(SignatureEntity, { id, jobId: job.id })) {
      return;
    }
    await manager.insert(SignatureEntity, {
      ...signature,
      ...toJobReference(job),
      signedAt: at,
      receivedAt,
      collectedBy: actor.userId,
      afterSignOff: job.status === 'completed',
    });
    await expectImage(transaction, actor, job.id, {
      kind: 'signature',
      targetId: id,
    });
  }

  private async saveCompletion(
    transaction: Transaction,
    job: JobEntity,
    patch: { job: JobPatch; signature: Signature | null },
    origin: EventOrigin,
  ): Promise<void> {
    const [row] = await transaction.query<{ hasUnsyncedWork: boolean }>(
      'SELECT job_has_unsynced_work($1) AS has_unsynced_work',
      [job.id],
    );
    const timeMark = addTimeFlags(
      { ...job, ...patch.job },
      row?.hasUnsyncedWork ? ['unsynced_work'] : [],
    );
    await this.jobWriter.updateJobs(
      transaction,
      [job],
      { ...patch.job, ...timeMark },
      summary => createJobCompletedEvent(summary, patch.signature, origin),
    );
  }
}
