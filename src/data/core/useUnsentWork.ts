import { startTransition, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { getSyncStates, type UnsentWork } from '../../sync/outbox/syncStates';
import type { SyncState } from '../../types/SyncState';
import { useUserContext } from './clientContexts';

export function useUnsentWork(): UnsentWork {
  const context = useUserContext();
  const writes = useStore(context.outbox.store, state => state.items);
  const uploads = useStore(context.uploads.store, state => state.items);
  return useMemo(() => ({ writes, uploads }), [writes, uploads]);
}

/**
 * Like `useUnsentWork`, but renders at low priority. Lists and counters stay
 * mounted behind Job run, and must not delay the frame that shows a tick.
 */
export function useDeferredUnsentWork(): UnsentWork {
  const { outbox, uploads } = useUserContext();
  const [writes, setWrites] = useState(outbox.getItems());
  const [uploadItems, setUploadItems] = useState(uploads.getItems());
  useEffect(() => {
    function readStores(): void {
      startTransition(() => {
        setWrites(outbox.getItems());
        setUploadItems(uploads.getItems());
      });
    }
    readStores();
    const subscriptions = [
      outbox.store.subscribe(readStores),
      uploads.store.subscribe(readStores),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [outbox, uploads]);
  return useMemo(
    () => ({ writes, uploads: uploadItems }),
    [writes, uploadItems],
  );
}

/** Returns the state of each record that is not synced, by id. */
export function useSyncStates(): ReadonlyMap<string, SyncState> {
  const work = useUnsentWork();
  return useMemo(() => getSyncStates(work), [work]);
}

/** `unsentCount` counts writes and uploads, and includes `failedCount`. */
export function useUnsentCounts(): {
  unsentCount: number;
  failedCount: number;
} {
  const { writes, uploads } = useDeferredUnsentWork();
  const items = [...writes.filter(write => !write.isConfirmed), ...uploads];
  return {
    unsentCount: items.length,
    failedCount: items.filter(item => item.failure).length,
  };
}
