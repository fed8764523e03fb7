import { createContext, useContext } from 'react';
import type { Client } from '../../sync/Client';
import type { UserContext } from '../../sync/UserContext';
import type { UserSync } from '../../sync/UserSync';

export const ClientContext = createContext<Client | null>(null);
export const UserSyncContext = createContext<UserSync | null>(null);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (client === null) {
    throw new Error('useClient requires a ClientProvider');
  }
  return client;
}

export function useUserSync(): UserSync {
  const userSync = useContext(UserSyncContext);
  if (userSync === null) {
    throw new Error('useUserSync requires a signed-in user');
  }
  return userSync;
}

export function useUserContext(): UserContext {
  return useUserSync().context;
}
