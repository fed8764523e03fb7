import { Semaphore } from 'es-toolkit';
import { ProblemError } from './ProblemError';

const RETRY_AFTER_SECONDS = 10;

interface BoundedQueueOptions {
  concurrency: number;
  /** The maximum total size of the running and waiting tasks. */
  capacity: number;
  /** Names `capacity` in the refusal, for example "50 queued PDFs". */
  capacityLabel: string;
}

/** Runs tasks in order, and refuses one that would exceed the capacity. */
export class BoundedQueue {
  private readonly semaphore: Semaphore;
  private totalSize = 0;

  constructor(private readonly options: BoundedQueueOptions) {
    this.semaphore = new Semaphore(options.concurrency);
  }

  async runTask<Result>(
    task: () => Promise<Result>,
    size = 1,
  ): Promise<Result> {
    const { capacity, capacityLabel } = this.options;
    if (this.totalSize + size > capacity) {
      throw new ProblemError('too_many_requests', {
        detail: `The limit of ${capacityLabel} is reached. Retry later.`,
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    this.totalSize += size;
    await this.semaphore.acquire();
    try {
      return await task();
    } finally {
      this.totalSize -= size;
      this.semaphore.release();
    }
  }
}
