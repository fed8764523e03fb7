import { QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Device } from '../../device/Device';
import { createQueryClient } from '../../sync/cache/createQueryClient';
import { Client } from '../../sync/Client';
import { ClientContext, UserSyncContext } from './clientContexts';

interface ClientProviderProps {
  /** The default. A user can choose another server at sign-in. */
  serverUrl: string;
  device: Device;
  /** Whether Sign-in accepts a typed http:// address. */
  allowsHttp?: boolean;
  children: ReactNode;
}

export function ClientProvider({
  serverUrl,
  device,
  allowsHttp = false,
  children,
}: ClientProviderProps): ReactElement {
  const client = useMemo(
    () => new Client(serverUrl, device, allowsHttp),
    [serverUrl, device, allowsHttp],
  );
  const userSync = useStore(client.account, state => state.userSync);
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => {
    void client.start();
    // iOS is `inactive` behind a system prompt, with the app still on screen.
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        client.setForeground(state === 'active');
      }
    });
    return () => {
      subscription.remove();
      client.stop();
    };
  }, [client]);

  return (
    <ClientContext value={client}>
      <UserSyncContext value={userSync}>
        <QueryClientProvider
          client={userSync?.context.queryClient ?? signedOutQueryClient}
        >
          {children}
        </QueryClientProvider>
      </UserSyncContext>
    </ClientContext>
  );
}
