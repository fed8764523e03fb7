import { useMemo } from 'react';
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
  return {
    groups: useMemo(() => groupUnsentWork(work), [work]),
    sendNow: () => {
      liveFeed.reconnectIfUnresponsive();
      outboxSync.sendNow();
    },
    retryGroup: group => retryItems(context, group.failedIds),
    discardGroup: group => void discardItems(context, group.discardIds),
  };
}
