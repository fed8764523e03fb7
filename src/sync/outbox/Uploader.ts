import { LIMITS, MINUTE_MS } from '@spruceline/contract';
import { getErrorCode } from '../../api/ApiError';
import { getBackoffMs } from '../../api/getBackoffMs';
import type { PendingUpload } from '../../store/PendingUpload';
import { getSignOutReason, isWriteRefusal } from '../signOutReasons';
import type { UserContext } from '../UserContext';
import { sendUpload } from './sendUpload';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 10 * MINUTE_MS;

/** Sends the images of confirmed writes, one at a time. */
export class Uploader {
  /** The backoff timer of each upload that waits for its next try, by id. */
  private readonly backoffTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();

  constructor(
    private readonly context: UserContext,
    private readonly onUploadDue: () => void,
  ) {}

  /** Rejects if an attempt did not reach the server. */
  async sendUploads(): Promise<void> {
    const skippedIds = new Set<string>();
    let upload = this.selectUpload(skippedIds);
    while (upload) {
      try {
        await sendUpload(this.context, upload);
      } catch (error) {
        if (await this.countsAsTry(error)) {
          this.recordFailedTry(upload, error);
        } else {
          skippedIds.add(upload.id);
        }
      }
      upload = this.selectUpload(skippedIds);
    }
    if (skippedIds.size > 0) {
      throw new Error(`${skippedIds.size} uploads did not reach the server`);
    }
  }

  clearBackoff(): void {
    this.backoffTimers.forEach(timer => clearTimeout(timer));
    this.backoffTimers.clear();
  }

  private selectUpload(skippedIds: Set<string>): PendingUpload | undefined {
    const { outbox, uploads } = this.context;
    // A write that is resent after a restart queues its image again.
    const attachedIds = new Set(
      outbox.getItems().map(write => write.attachment?.targetId),
    );
    return uploads
      .getItems()
      .find(
        ({ id, failure }) =>
          !failure &&
          !skippedIds.has(id) &&
          !attachedIds.has(id) &&
          !this.backoffTimers.has(id),
      );
  }

  private async countsAsTry(error: unknown): Promise<boolean> {
    const code = getErrorCode(error);
    if (code === 'timeout') {
      return this.context.api.get('/health').then(
        () => true,
        () => false,
      );
    }
    return code !== 'offline' && getSignOutReason(code) === null;
  }

  private recordFailedTry({ id, tries }: PendingUpload, error: unknown): void {
    const tryCount = tries + 1;
    if (isWriteRefusal(error) || tryCount >= LIMITS.uploadTries) {
      const failure = { code: getErrorCode(error) };
      this.context.uploads.update([id], () => ({ tries: tryCount, failure }));
      return;
    }
    const timer = setTimeout(
      () => {
        this.backoffTimers.delete(id);
        this.onUploadDue();
      },
      getBackoffMs(tryCount, INITIAL_BACKOFF_MS, MAX_BACKOFF_MS),
    );
    this.backoffTimers.set(id, timer);
    this.context.uploads.update([id], () => ({ tries: tryCount }));
  }
}
