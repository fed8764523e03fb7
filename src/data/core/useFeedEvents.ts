import { useEffect, useLayoutEffect, useRef } from 'react';
import type { FeedListener } from '../../sync/live/LiveFeed';
import { useUserSync } from './clientContexts';

/** Calls `listener` with batches of live events: each event once, in order. */
export function useFeedEvents(listener: FeedListener): void {
  const { liveFeed } = useUserSync();
  const listenerRef = useRef(listener);
  useLayoutEffect(() => {
    listenerRef.current = listener;
  });
  useEffect(
    () => liveFeed.subscribe(events => listenerRef.current(events)),
    [liveFeed],
  );
}
