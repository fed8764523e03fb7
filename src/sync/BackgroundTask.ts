import { getBackoffMs } from '../api/getBackoffMs';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/**
 * Runs an asynchronous function on request, never concurrently with itself. A
 * run that rejects is repeated with backoff.
 */
export class BackgroundTask {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;
  private isStopped = false;
  private failureCount = 0;
  /** The shortest delay that was requested during the current run. */
  private nextDelayMs = Infinity;

  constructor(private readonly task: () => Promise<void>) {}

  /** Runs on a timer, so that the caller's screen update is not delayed. */
  schedule(delayMs = 0): void {
    if (this.isRunning) {
      this.nextDelayMs = Math.min(this.nextDelayMs, delayMs);
    } else if (!this.isStopped && delayMs !== Infinity) {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => void this.run(), delayMs);
    }
  }

  /** Runs after a delay that grows with the number of consecutive failed runs. */
  scheduleRetry(): void {
    this.schedule(
      getBackoffMs(this.failureCount, INITIAL_BACKOFF_MS, MAX_BACKOFF_MS),
    );
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    this.isRunning = true;
    this.nextDelayMs = Infinity;
    try {
      await this.task();
      this.failureCount = 0;
    } catch {
      this.failureCount += 1;
      this.scheduleRetry();
    }
    this.isRunning = false;
    this.schedule(this.nextDelayMs);
  }
}
