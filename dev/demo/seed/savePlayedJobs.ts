import { mapKeys, memoize, snakeCase, sortBy } from 'es-toolkit';
import type { Transaction } from '../../../server/src/db/Transaction';
import { EventRecorder } from '../../../server/src/features/feed/EventRecorder';
import {
  ImageEntity,
  IrregularityEntity,
  SignatureEntity,
} from '../../../server/src/features/jobs/entities';
import {
  getImageUrl,
  toJobReference,
} from '../../../server/src/features/jobs/jobRecords';
import { drawPhoto } from '../images/drawPhoto';
import { drawSignature } from '../images/drawSignature';
import type { JobRecorder } from './JobRecorder';
import type { JobScript } from './jobScripts';
import type { SeedContext } from './SeedContext';
import { saveSyncProblem } from './syncProblems';

export interface PlayedJob {
  recorder: JobRecorder;
  script: JobScript;
}

const toColumnName = memoize((propertyName: string) => snakeCase(propertyName));

async function updateRows(
  transaction: Transaction,
  table: string,
  records: object[],
): Promise<void> {
  const rows = records.map(record =>
    mapKeys(record, (_value, key) => toColumnName(key)),
  );
  const assignments = Object.keys(rows[0] ?? {}).map(
    column => `${column} = given.${column}`,
  );
  await transaction.query(
    `UPDATE ${table} SET ${assignments.join()} FROM json_populate_recordset(NULL::${table}, $1) given WHERE ${table}.id = given.id`,
    [JSON.stringify(rows)],
  );
}

/** Draws the job's images, and sets their URLs on its records. */
async function attachImages({
  recorder,
  script,
}: PlayedJob): Promise<ImageEntity[]> {
  const { job, signature, irregularity } = recorder;
  const images: ImageEntity[] = [];
  function addImage(id: string, contentType: string, content: Buffer): string {
    images.push({ ...toJobReference(job), id, contentType, content });
    return getImageUrl(id);
  }
  if (signature) {
    signature.imageUrl = addImage(
      signature.id,
      'image/png',
      await drawSignature(signature.signerName),
    );
  }
  if (
    irregularity &&
    script.irregularity?.photo &&
    !script.irregularity.isPhotoLost
  ) {
    irregularity.photoUrl = addImage(
      irregularity.id,
      'image/jpeg',
      await drawPhoto(script.irregularity.photo),
    );
  }
  return images;
}

export async function savePlayedJobs(
  { app, transaction }: SeedContext,
  playedJobs: PlayedJob[],
): Promise<void> {
  if (playedJobs.length === 0) {
    return;
  }
  const { manager } = transaction;
  const recorders = playedJobs.map(({ recorder }) => recorder);
  const images = await Promise.all(playedJobs.map(attachImages));
  await updateRows(
    transaction,
    'jobs',
    recorders.map(({ job }) => job),
  );
  await updateRows(
    transaction,
    'task_entries',
    recorders.flatMap(({ tasks }) => tasks),
  );
  await manager.insert(
    SignatureEntity,
    recorders.flatMap(({ signature }) => signature ?? []),
  );
  await manager.insert(
    IrregularityEntity,
    recorders.flatMap(({ irregularity }) => irregularity ?? []),
  );
  await manager.insert(ImageEntity, images.flat());
  for (const { recorder, script } of playedJobs) {
    await saveSyncProblem(transaction, recorder, script);
  }

  const eventRecorder = app.get(EventRecorder);
  const jobEvents = recorders.flatMap(({ job, events }) =>
    events.map(event => ({ job, event })),
  );
  for (const { job, event } of sortBy(jobEvents, [
    ({ event }) => event.receivedAt,
  ])) {
    eventRecorder.recordEvent(transaction, job, event);
  }
}
