import type { Session } from '@spruceline/contract';
import { noop } from 'es-toolkit';
import { useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { SignOutReason } from '../../sync/signOutReasons';
import { useClient, UserSyncContext } from '../core/clientContexts';

export type Account =
  | { status: 'restoring' }
  | { status: 'signed_out'; reason: SignOutReason | null }
  | { status: 'signed_in'; session: Session; isSubscriptionActive: boolean };

const NO_SESSION = { subscribe: () => noop, getState: () => null };

export function useAccount(): Account {
  const { isRestoring, signOutReason } = useStore(useClient().account);
  const store = useContext(UserSyncContext)?.context.session ?? NO_SESSION;
  const session = useSyncExternalStore<Session | null>(
    store.subscribe,
    store.getState,
  );
  if (session !== null) {
    const isSubscriptionActive = session.company.subscriptionActive;
    return { status: 'signed_in', session, isSubscriptionActive };
  }
  return isRestoring
    ? { status: 'restoring' }
    : { status: 'signed_out', reason: signOutReason };
}
