import { LIMITS, type FeedEvent, type Page } from '@spruceline/contract';
import type { ApiClient } from '../../api/ApiClient';
import { BackgroundTask } from '../BackgroundTask';

/** Frames that arrive within this time cause one screen update. */
const BATCH_DELAY_MS = 10;
/** Beyond this many pages, refetching is cheaper than replaying events. */
const MAX_CATCH_UP_PAGES = 25;

interface SequencerHandlers {
  onEvents(events: FeedEvent[]): void;
  /** `hasGap` is true if events before this moment were not delivered. */
  onCaughtUp(hasGap: boolean): void;
}

interface Join {
  /** The socket delivers every event after this number. */
  seq: number;
  bufferedEvents: FeedEvent[];
  isCaughtUp: boolean;
}

/** Merges socket events and `GET /feed` into one stream: each once, in order. */
export class EventSequencer {
  /** Every event up to this number is delivered. Null before the first join. */
  private cursor: number | null = null;
  private join: Join | null = null;
  private batchTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly catchUpTask = new BackgroundTask(() => this.catchUp());

  constructor(
    private readonly api: ApiClient,
    private readonly handlers: SequencerHandlers,
  ) {}

  handleJoin(seq: number): void {
    this.join = { seq, bufferedEvents: [], isCaughtUp: false };
    this.catchUpTask.schedule();
  }

  handleEvent(event: FeedEvent): void {
    this.join?.bufferedEvents.push(event);
    this.batchTimer ??= setTimeout(() => {
      this.batchTimer = undefined;
      this.deliverBufferedEvents();
    }, BATCH_DELAY_MS);
  }

  /** Drops the buffered events. The next catch-up reads them again. */
  handleInterrupt(): void {
    this.join = null;
  }

  stop(): void {
    this.join = null;
    this.catchUpTask.stop();
  }

  private async catchUp(): Promise<void> {
    const { join } = this;
    if (join === null || join.isCaughtUp) {
      return;
    }
    const isComplete = await this.deliverMissedEvents(join.seq);
    if (join === this.join) {
      this.cursor = Math.max(this.cursor ?? 0, join.seq);
      join.isCaughtUp = true;
      this.deliverBufferedEvents();
      this.handlers.onCaughtUp(!isComplete);
    }
  }

  /** Resolves to whether every event up to `lastSeq` is delivered. */
  private async deliverMissedEvents(lastSeq: number): Promise<boolean> {
    if (this.cursor === null) {
      return false;
    }
    if (lastSeq < this.cursor) {
      // This server process lags, or the database was restored from a backup.
      const { items } = await this.api.get<Page<FeedEvent>>('/feed', {
        limit: 1,
      });
      this.cursor = Math.min(this.cursor, items[0]?.seq ?? 0);
      return false;
    }
    for (let pageCount = 0; this.cursor < lastSeq; pageCount += 1) {
      if (pageCount === MAX_CATCH_UP_PAGES) {
        return false;
      }
      const page: Page<FeedEvent> = await this.api.get('/feed', {
        after: this.cursor,
        limit: LIMITS.pageSize,
      });
      this.deliverEvents(page.items);
      if (page.nextCursor === null) {
        break;
      }
    }
    return true;
  }

  private deliverBufferedEvents(): void {
    if (this.join?.isCaughtUp) {
      this.deliverEvents(this.join.bufferedEvents.splice(0));
    }
  }

  private deliverEvents(events: readonly FeedEvent[]): void {
    const newEvents = events.filter(({ seq }) => seq > (this.cursor ?? 0));
    const lastEvent = newEvents.at(-1);
    if (lastEvent) {
      this.cursor = lastEvent.seq;
      this.handlers.onEvents(newEvents);
    }
  }
}
