import { attempt } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useDraft } from '../core/useDraft';
import type { FeedFilter } from './useFeed';

interface SeenSeq {
  /** The latest event that the reader has had on screen. */
  seenSeq: number | null;
  /** `seenSeq` as it was when the reader last left. */
  lastVisitSeq: number | null;
}

/** Remembers, on this device, how far a reader got in the feed of `filter`. */
export function useSeenSeq(
  filter: FeedFilter,
  shownSeq: number | null,
  isVisible: boolean,
): SeenSeq {
  const { initialDraft, saveDraft } = useDraft<number>(
    `feedSeenSeq/${filter.siteId ?? 'all'}/${filter.kind}`,
  );
  const [state, setState] = useState({
    seenSeq: initialDraft,
    lastVisitSeq: initialDraft,
  });
  const { seenSeq, lastVisitSeq } = state;

  if (shownSeq !== null && shownSeq !== seenSeq) {
    if (isVisible || seenSeq === null) {
      setState({ seenSeq: shownSeq, lastVisitSeq });
    } else if (lastVisitSeq !== seenSeq) {
      setState({ seenSeq, lastVisitSeq: seenSeq });
    }
  }

  useEffect(() => {
    if (seenSeq !== null) {
      // With full storage the line stays where it was, which needs no message.
      attempt(() => saveDraft(seenSeq));
    }
  }, [seenSeq, saveDraft]);

  return state;
}
