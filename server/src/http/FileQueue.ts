import { BoundedQueue } from './BoundedQueue';

const MAX_QUEUED_MEGABYTES = 100;

/** Processes uploaded files in order, and bounds the memory of those that wait. */
export class FileQueue extends BoundedQueue {
  constructor({ concurrency }: { concurrency: number }) {
    super({
      concurrency,
      capacity: MAX_QUEUED_MEGABYTES * 1024 * 1024,
      capacityLabel: `${MAX_QUEUED_MEGABYTES} MB of queued files`,
    });
  }

  processFile<Result>(
    file: Buffer,
    work: () => Promise<Result>,
  ): Promise<Result> {
    return this.runTask(work, file.length);
  }
}
