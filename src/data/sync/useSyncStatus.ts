import { useMemo } from 'react';
import { useStore } from 'zustand';
import { discardItems, retryItems } from '../../sync/outbox/outboxActions';
import type { UnsentGroup } from '../../types/UnsentGroup';
import { useUserSync } from '../core/clientContexts';
import { useUnsentWork } from '../core/useUnsentWork';
import { groupUnsentWork } from './groupUnsentWork';

interface SyncStatus {
  groups: UnsentGroup[];
  /** Skips the backoff of the outbox and the connection. */
  sendNow(): void;
  retryGroup(group: UnsentGroup): void;
  discardGroup(group: UnsentGroup): void;
}

export function useSyncStatus(): SyncStatus {
  const { context, liveFeed, outboxSync } = useUserSync();
  const work = useUnsentWork();
  const reports = useStore(context.problemReports.store, state => state.items);
  return {
    groups: useMemo(() => groupUnsentWork(work, reports), [work, reports]),
    sendNow: () => {
      liveFeed.reconnectIfUnresponsive();
      outboxSync.skipBackoff();
    },
    retryGroup: group => retryItems(context, group.failedIds),
    discardGroup: group => void discardItems(context, group.discardIds),
  };
}
