import { xor } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { buildFeedRows } from '../../components/feed/feedRows';
import { useFormat } from '../../i18n/useFormat';
import type { ActivityEvent, FeedRow } from '../../types/FeedRow';

interface FeedRows {
  rows: FeedRow[];
  toggleArea: (key: string) => void;
}

export function useFeedRows(
  events: readonly ActivityEvent[],
  showsSite: boolean,
  lastVisitSeq: number | null = null,
): FeedRows {
  const { toDate } = useFormat();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  return {
    rows: useMemo(
      () =>
        buildFeedRows(events, {
          toDate,
          expandedKeys,
          showsSite,
          lastVisitSeq,
        }),
      [events, toDate, expandedKeys, showsSite, lastVisitSeq],
    ),
    toggleArea: useCallback(
      key => setExpandedKeys(keys => xor(keys, [key])),
      [],
    ),
  };
}
