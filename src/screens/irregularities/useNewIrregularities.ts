import type { FeedEvent, Irregularity } from '@spruceline/contract';
import { useEffect, useState } from 'react';
import { useFeedEvents } from '../../data/core/useFeedEvents';

const DISPLAY_DURATION_MS = 15_000;

interface NewIrregularities {
  /** Newest first. */
  irregularities: Irregularity[];
  dismissAll: () => void;
}

function applyEvent(
  irregularities: Irregularity[],
  event: FeedEvent,
): Irregularity[] {
  if (!('irregularity' in event)) {
    return irregularities;
  }
  const others = irregularities.filter(
    ({ id }) => id !== event.irregularity.id,
  );
  return event.type === 'irregularity_created'
    ? [event.irregularity, ...others]
    : others;
}

/** Collects the irregularities that arrive live. One of high severity stays until dismissed. */
export function useNewIrregularities(): NewIrregularities {
  const [irregularities, setIrregularities] = useState<Irregularity[]>([]);
  useFeedEvents(events =>
    setIrregularities(current => events.reduce(applyEvent, current)),
  );

  useEffect(() => {
    const urgentIrregularities = irregularities.filter(
      ({ severity }) => severity === 'high',
    );
    if (urgentIrregularities.length === irregularities.length) {
      return undefined;
    }
    const timer = setTimeout(
      () => setIrregularities(urgentIrregularities),
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [irregularities]);

  return { irregularities, dismissAll: () => setIrregularities([]) };
}
