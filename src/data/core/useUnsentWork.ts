import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  getSyncStates,
  type SyncState,
  type UnsentWork,
} from '../../sync/outbox/syncStates';
import { useUserContext } from './clientContexts';

export function useUnsentWork(): UnsentWork {
  const context = useUserContext();
  const writes = useStore(context.outbox.store, state => state.items);
  const uploads = useStore(context.uploads.store, state => state.items);
  return useMemo(() => ({ writes, uploads }), [writes, uploads]);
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
  const { writes, uploads } = useUnsentWork();
  const items = [...writes.filter(write => !write.isConfirmed), ...uploads];
  return {
    unsentCount: items.length,
    failedCount: items.filter(item => item.failure).length,
  };
}
