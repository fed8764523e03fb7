import type {
  CodeRequest,
  CodeRequestResult,
  Credentials,
} from '@spruceline/contract';
import { useMemo } from 'react';
import type { ServerUrlError } from '../../sync/Client';
import { useClient } from '../core/clientContexts';

interface AccountActions {
  signIn(input: Credentials): Promise<void>;
  requestCode(request: CodeRequest): Promise<CodeRequestResult>;
  signOut(): Promise<void>;
  /** Reads the user and the company again, for example after a purchase. */
  refreshSession(): Promise<void>;
  /** Returns null when the address is accepted. */
  setServerUrl(url: string): ServerUrlError | null;
}

export function useAccountActions(): AccountActions {
  const client = useClient();
  return useMemo(
    () => ({
      signIn: input => client.signIn(input),
      requestCode: request => client.requestCode(request),
      signOut: () => client.signOut(),
      refreshSession: async () => {
        await client.account.getState().userSync?.refreshSession();
      },
      setServerUrl: url => client.setServerUrl(url),
    }),
    [client],
  );
}
