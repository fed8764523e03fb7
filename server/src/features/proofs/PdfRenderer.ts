import { join } from 'node:path';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { MINUTE_MS, toSafeFileName } from '@spruceline/contract';
import { Adapters } from '../../adapters/Adapters';
import { WorkerPool } from '../../WorkerPool';
import { BoundedQueue } from '../../http/BoundedQueue';
import { runBulkStep } from '../../runBulkStep';
import { getProofName, type Proof } from './Proof';

const MAX_PENDING_RENDERS = 50;

/** Renders on one worker thread, so the event loop keeps serving the feed. */
@Injectable()
export class PdfRenderer implements OnApplicationShutdown {
  private readonly pool: WorkerPool<Proof, Uint8Array>;
  /** Renders queue here, so an import or export waits for one of them at most. */
  private readonly queue = new BoundedQueue({
    concurrency: 1,
    // The capacity includes the running render.
    capacity: MAX_PENDING_RENDERS + 1,
    capacityLabel: `${MAX_PENDING_RENDERS} queued PDFs`,
  });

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
    const content = await this.queue.runTask(() =>
      runBulkStep(() => this.pool.run(proof)),
    );
    return {
      filename: toSafeFileName(getProofName(proof), 'pdf'),
      content: Buffer.from(content),
    };
  }
}
