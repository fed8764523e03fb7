import { join } from 'node:path';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { MINUTE_MS, toSafeFileName } from '@spruceline/contract';
import { Mutex } from 'es-toolkit';
import { Adapters } from '../../adapters/Adapters';
import { WorkerPool } from '../../WorkerPool';
import { ProblemError } from '../../http/ProblemError';
import { runBulkStep } from '../../runBulkStep';
import { getProofName, type Proof } from './Proof';

const MAX_PENDING_RENDERS = 50;
const RETRY_AFTER_SECONDS = 10;

/** Renders on one worker thread, so the event loop keeps serving the feed. */
@Injectable()
export class PdfRenderer implements OnApplicationShutdown {
  private readonly pool: WorkerPool<Proof, Uint8Array>;
  /** Renders queue here, so an import or export waits for one of them at most. */
  private readonly mutex = new Mutex();
  private pendingCount = 0;

  constructor(adapters: Adapters) {
    this.pool = new WorkerPool({
      filename: join(adapters.workerDirectory, 'pdfWorker.mjs'),
      // Without a limit, V8 lets a long report's garbage grow the process.
      resourceLimits: {
        maxOldGenerationSizeMb: 384,
        maxYoungGenerationSizeMb: 24,
      },
      idleTimeout: 10 * MINUTE_MS,
    });
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }

  async renderFile(
    proof: Proof,
  ): Promise<{ filename: string; content: Buffer }> {
    if (this.pendingCount > MAX_PENDING_RENDERS) {
      throw new ProblemError('too_many_requests', {
        detail: `The limit of ${MAX_PENDING_RENDERS} queued PDFs is reached. Retry later.`,
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    this.pendingCount += 1;
    await this.mutex.acquire();
    try {
      return {
        filename: toSafeFileName(getProofName(proof), 'pdf'),
        content: Buffer.from(await runBulkStep(() => this.pool.run(proof))),
      };
    } finally {
      this.pendingCount -= 1;
      this.mutex.release();
    }
  }
}
