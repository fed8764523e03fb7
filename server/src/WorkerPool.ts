import { Logger } from '@nestjs/common';
import { Piscina } from 'piscina';

export type TaskOptions = Parameters<Piscina['run']>[1];

/** One worker thread, which starts on demand. */
export class WorkerPool<Input, Output> extends Piscina<Input, Output> {
  private readonly logger = new Logger(WorkerPool.name);
  private abortController = new AbortController();

  constructor(options: ConstructorParameters<typeof Piscina>[0]) {
    // With a lower priority, requests and the feed take precedence on a busy machine.
    super({ minThreads: 0, maxThreads: 1, niceIncrement: 15, ...options });
    // A thread that fails outside a task would end the process, or leave queued tasks waiting.
    this.on('error', (error: Error) => {
      this.logger.error(error.stack);
      this.abortController.abort(error);
      this.abortController = new AbortController();
    });
  }

  override run(input: Input, options?: TaskOptions): Promise<Output> {
    return super.run(input, {
      ...options,
      signal: this.abortController.signal,
    });
  }
}
