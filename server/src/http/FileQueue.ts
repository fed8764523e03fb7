import { Semaphore } from 'es-toolkit';
import { ProblemError } from './ProblemError';

const MAX_QUEUED_MEGABYTES = 100;
const RETRY_AFTER_SECONDS = 10;

/** Processes uploaded files in order, and bounds the memory of those that wait. */
export class FileQueue {
  private readonly semaphore: Semaphore;
  private queuedBytes = 0;

  constructor({ concurrency }: { concurrency: number }) {
    this.semaphore = new Semaphore(concurrency);
  }

  async processFile<Result>(
    file: Buffer,
    work: () => Promise<Result>,
  ): Promise<Result> {
    if (this.queuedBytes + file.length > MAX_QUEUED_MEGABYTES * 1024 * 1024) {
      throw new ProblemError('too_many_requests', {
        detail: `The limit of ${MAX_QUEUED_MEGABYTES} MB of queued files is reached. Retry later.`,
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    this.queuedBytes += file.length;
    await this.semaphore.acquire();
    try {
      return await work();
    } finally {
      this.queuedBytes -= file.length;
      this.semaphore.release();
    }
  }
}
