import { useMemo } from 'react';
import type { Write } from '../../store/Write';
import { overlayRecord, overlayRecords } from '../../sync/outbox/previews';
import { usePendingWrites } from './usePendingWrites';

function useCollectionWrites(collection: string): Write[] {
  return usePendingWrites(({ previews = [] }) =>
    previews.some(preview => preview.collection === collection),
  );
}

/** Lays the outbox's previews over `records`. Filter and sort the result. */
export function useListOverlay<Item extends { id: string }>(
  collection: string,
  records: Item[],
): Item[] {
  const writes = useCollectionWrites(collection);
  return useMemo(
    () => overlayRecords(collection, records, writes),
    [collection, records, writes],
  );
}

/** Lays the outbox's previews over one record, which the server may not have yet. */
export function useRecordOverlay<Item extends { id: string }>(
  collection: string,
  id: string,
  record: Item | undefined,
): Item | undefined {
  const writes = useCollectionWrites(collection);
  return useMemo(
    () => overlayRecord(collection, id, record, writes),
    [collection, id, record, writes],
  );
}
