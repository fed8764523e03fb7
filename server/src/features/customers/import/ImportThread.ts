import { join } from 'node:path';
import type { Transferable } from 'node:worker_threads';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import {
  type ImportColumns,
  type ImportResult,
  MINUTE_MS,
} from '@spruceline/contract';
import type { Piscina } from 'piscina';
import { Adapters } from '../../../adapters/Adapters';
import { type TaskOptions, WorkerPool } from '../../../WorkerPool';
import { ProblemError } from '../../../http/ProblemError';
import { runBulkStep } from '../../../runBulkStep';
import type { WriteBatch, WriteContext } from '../store/writeBatch';
import type { PlanRequest, WorkerReply } from './importWorker';

const HEAP_LIMITS = {
  maxOldGenerationSizeMb: 256,
  maxYoungGenerationSizeMb: 12,
};

/** Reads and plans imports off the event loop. */
@Injectable()
export class ImportThread implements OnApplicationShutdown {
  private readonly pool: Piscina;

  constructor(adapters: Adapters) {
    this.pool = new WorkerPool({
      filename: join(adapters.workerDirectory, 'importWorker.mjs'),
      idleTimeout: MINUTE_MS,
      resourceLimits: HEAP_LIMITS,
    });
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }

  describeColumns(file: Buffer): Promise<ImportColumns> {
    return this.runTask('describeColumns', file, []);
  }

  previewImport(request: PlanRequest): Promise<ImportResult> {
    return this.runTask('planFile', request, request.customerPages);
  }

  /** Prepares the next batch while `saveBatch` runs. Never settles during a call of `saveBatch`. */
  async streamImport(
    request: PlanRequest,
    context: WriteContext,
    saveBatch: (batch: WriteBatch) => Promise<void>,
  ): Promise<ImportResult> {
    const { readable, writable } = new TransformStream<WriteBatch, WriteBatch>(
      {},
      {},
      { highWaterMark: 1 },
    );
    const planning = this.runTask<ImportResult>(
      'planFile',
      { ...request, output: { context, batches: writable } },
      [...request.customerPages, writable as Transferable],
    );
    // A failed worker leaves the stream open.
    const abortController = new AbortController();
    planning.catch((error: unknown) => abortController.abort(error));
    const batchSink = new WritableStream<WriteBatch>({
      write: batch => runBulkStep(() => saveBatch(batch)),
    });
    await readable.pipeTo(batchSink, { signal: abortController.signal });
    return planning;
  }

  private async runTask<Value>(
    name: 'describeColumns' | 'planFile',
    input: Buffer | PlanRequest,
    transferList: Transferable[],
  ): Promise<Value> {
    const reply: WorkerReply<Value> = await this.pool
      .run(input, { name, transferList } as TaskOptions)
      .catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
          ? new ProblemError('import_too_large')
          : error;
      });
    if ('problem' in reply) {
      throw new ProblemError(reply.problem.code, {
        detail: reply.problem.detail,
      });
    }
    return reply.value;
  }
}
