import type { ActivityEvent } from '../../types/FeedRow';

/** A followed feed is cut back to this size whenever it reaches twice as many. */
export const RETAINED_EVENT_COUNT = 500;

/** A contiguous part of the feed. */
export interface FeedWindow {
  /** Highest `seq` first. */
  events: ActivityEvent[];
  hasOlderEvents: boolean;
  /** True once live events were dropped, so that the window must be fetched again. */
  hasNewerEvents: boolean;
}

/**
 * Prepends the live events that `feed` lacks, and bounds its size. While the
 * reader is paused at `pausedSeq`, the events below it are never dropped.
 */
export function addLiveEvents(
  feed: FeedWindow,
  liveEvents: readonly ActivityEvent[],
  pausedSeq: number | null,
): FeedWindow {
  const latestSeq = feed.events[0]?.seq ?? 0;
  const newEvents = liveEvents.filter(event => event.seq > latestSeq).reverse();
  if (newEvents.length === 0 || feed.hasNewerEvents) {
    return feed;
  }
  const events = [...newEvents, ...feed.events];
  if (pausedSeq !== null) {
    const isBacklogFull =
      (feed.events[RETAINED_EVENT_COUNT - 1]?.seq ?? 0) > pausedSeq;
    return isBacklogFull
      ? { ...feed, hasNewerEvents: true }
      : { ...feed, events };
  }
  return events.length < 2 * RETAINED_EVENT_COUNT
    ? { ...feed, events }
    : {
        ...feed,
        events: events.slice(0, RETAINED_EVENT_COUNT),
        hasOlderEvents: true,
      };
}

/** Appends the page before `beforeSeq`, unless `feed` no longer ends there. */
export function addOlderEvents(
  feed: FeedWindow,
  page: FeedWindow,
  beforeSeq: number,
): FeedWindow {
  return feed.events.at(-1)?.seq === beforeSeq
    ? {
        ...feed,
        events: [...feed.events, ...page.events],
        hasOlderEvents: page.hasOlderEvents,
      }
    : feed;
}
