import { Injectable, StreamableFile } from '@nestjs/common';
import type { UploadFields, UploadResult } from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { findAppliedKeys } from '../../db/appliedWrites';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { FileQueue } from '../../http/FileQueue';
import { ProblemError, requireFound } from '../../http/ProblemError';
import { clearExpectedImage } from '../attention/expectedImages';
import {
  ImageEntity,
  IrregularityEntity,
  type JobEntity,
  SignatureEntity,
} from '../jobs/entities';
import { lockAssignedJob } from '../jobs/jobGuards';
import { getImageUrl, toJobReference } from '../jobs/jobRecords';
import { JobWriter } from '../jobs/JobWriter';
import { normalizeImage } from './normalizeImage';
import type { Upload } from './readUpload';

interface UploadTarget {
  jobId: string;
  authorId: string;
  url: string | null;
  isAnnounced: boolean;
}

const SELECT_TARGET = {
  signature:
    'SELECT job_id, collected_by AS author_id, image_url AS url, true AS is_announced FROM signatures WHERE id = $1',
  photo:
    'SELECT job_id, reported_by AS author_id, photo_url AS url, has_photo AS is_announced FROM irregularities WHERE id = $1',
};

async function readOwnTarget(
  transaction: Transaction,
  actor: UserActor,
  { kind, targetId }: UploadFields,
): Promise<UploadTarget> {
  const [row] = await transaction.query<UploadTarget>(SELECT_TARGET[kind], [
    targetId,
  ]);
  const target = requireFound(row);
  if (target.authorId !== actor.userId) {
    throw new ProblemError('forbidden', {
      detail: 'Only the author of `targetId` may upload its image.',
    });
  }
  return target;
}

async function insertImage(
  transaction: Transaction,
  job: JobEntity,
  { kind, targetId: id }: UploadFields,
  image: Pick<ImageEntity, 'content' | 'contentType'>,
): Promise<void> {
  const { manager } = transaction;
  const url = getImageUrl(id);
  await manager.insert(ImageEntity, { id, ...toJobReference(job), ...image });
  if (kind === 'signature') {
    await manager.update(SignatureEntity, { id }, { imageUrl: url });
  } else {
    await manager.update(
      IrregularityEntity,
      { id },
      { hasPhoto: true, photoUrl: url },
    );
  }
  await clearExpectedImage(transaction, id);
}

@Injectable()
export class UploadsService {
  /** Leaves half of libuv's threads to password hashing and compression. */
  private readonly queue = new FileQueue({ concurrency: 2 });

  constructor(
    private readonly database: Database,
    private readonly jobWriter: JobWriter,
  ) {}

  /** A target takes one image. A later upload succeeds and leaves it unchanged. */
  async saveUpload(actor: UserActor, upload: Upload): Promise<UploadResult> {
    const result = { url: getImageUrl(upload.targetId) };
    const key = `${upload.kind}:${upload.targetId}`;
    const target = await this.database.readAs(actor, async transaction => {
      const appliedKeys = await findAppliedKeys(transaction, actor, [key]);
      return appliedKeys.has(key)
        ? null
        : readOwnTarget(transaction, actor, upload);
    });
    if (target === null) {
      return result;
    }
    // Decoding is slow, so it holds neither a connection nor the job's lock.
    const image = await this.queue.processFile(upload.file, () =>
      normalizeImage(upload.file, upload.kind),
    );
    const idempotency = { key, request: 'POST /uploads' };
    return this.database.writeOnce(
      { ...actor, idempotency },
      {
        apply: async transaction => {
          const job = await lockAssignedJob(transaction, actor, target.jobId);
          if (target.url !== null) {
            return;
          }
          if (job.status === 'completed' && !target.isAnnounced) {
            throw new ProblemError('job_completed');
          }
          await insertImage(transaction, job, upload, image);
          await this.jobWriter.changeJobs(transaction, actor, [job], 'image');
        },
        respond: async () => result,
      },
    );
  }

  async getImage(actor: UserActor, id: string): Promise<StreamableFile> {
    const image = await this.database.readAs(actor, ({ manager }) =>
      manager.findOneBy(ImageEntity, { id }),
    );
    const { content, contentType } = requireFound(image);
    return new StreamableFile(content, { type: contentType });
  }
}
