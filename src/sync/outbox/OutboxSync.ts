import type { Unsubscribe } from '../../device/Device';
import { BackgroundTask } from '../BackgroundTask';
import type { UserContext } from '../UserContext';
import { isRetriedAutomatically, lacksJobAccess } from './failures';
import { retryItems } from './outboxActions';
import { reportProblems } from './reportProblems';
import { getHoldMs } from './selectBatch';
import { confirmWithoutReply, sendOutbox } from './sendOutbox';
import { Uploader } from './Uploader';

/** Decides when writes and uploads are sent. */
export class OutboxSync {
  private readonly uploader: Uploader;
  private readonly sendTask: BackgroundTask;
  private readonly uploadTask: BackgroundTask;
  private readonly reportTask: BackgroundTask;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly context: UserContext) {
    this.uploader = new Uploader(context, () => this.uploadTask.schedule());
    this.sendTask = this.createTask('outbox', () => this.sendWrites());
    this.reportTask = this.createTask('reports', () => reportProblems(context));
    this.uploadTask = this.createTask('uploads', () =>
      this.uploader.sendUploads(),
    );
  }

  start(): void {
    const { device, outbox, uploads, problemReports } = this.context;
    this.subscriptions = [
      outbox.store.subscribe(() => this.sendNow()),
      uploads.store.subscribe(() => this.sendNow()),
      device.connectivity.onChange(() => this.sendNow()),
      outbox.watchOtherTabs(write =>
        write.failure ? null : confirmWithoutReply(write),
      ),
      uploads.watchOtherTabs(),
      problemReports.watchOtherTabs(),
    ];
    this.sendNow();
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.sendTask.stop();
    this.uploadTask.stop();
    this.reportTask.stop();
    this.uploader.clearBackoff();
  }

  sendNow(): void {
    this.sendTask.schedule();
    this.uploadTask.schedule();
    this.reportTask.schedule();
  }

  /** Also tries the uploads that wait for their next try. */
  skipBackoff(): void {
    this.uploader.clearBackoff();
    this.sendNow();
  }

  /** Retries refused work whose cause may be removed: all of it, or one job's. */
  retryRefusedWork(jobId?: string): void {
    const { outbox, uploads } = this.context;
    const isSelected = (id: string): boolean =>
      jobId === undefined || id === jobId;
    const items = [
      ...outbox
        .getItems()
        .filter(
          write => isSelected(write.recordId) && isRetriedAutomatically(write),
        ),
      ...uploads
        .getItems()
        .filter(upload => isSelected(upload.jobId) && lacksJobAccess(upload)),
    ];
    retryItems(
      this.context,
      items.map(item => item.id),
    );
  }

  private createTask(name: string, run: () => Promise<void>): BackgroundTask {
    const { device, keyPrefix } = this.context;
    return new BackgroundTask(async () => {
      if (device.connectivity.isOnline()) {
        await device.runExclusive(keyPrefix + name, run);
      }
    });
  }

  private sendWrites(): Promise<void> {
    this.context.outbox
      .getItems()
      .map(getHoldMs)
      .filter(holdMs => holdMs > 0)
      .forEach(holdMs => this.sendTask.schedule(holdMs));
    return sendOutbox(this.context);
  }
}
