import type { Session } from '@spruceline/contract';
import type { Device } from '../../src/device/Device';
import { AccountStorage } from '../../src/store/AccountStorage';
import type { PurchaseResult } from '../../src/types/BillingService';
import { createSessionClient } from '../demo/sessionClient';

/** Query parameters of the development entry. Each applies to one page load. */
export interface LaunchOptions {
  /** Starts the app signed in with this session. */
  accessToken?: string;
  /** The outcome of a sandbox purchase. `none` hands in no billing, as a release does. */
  billing?: PurchaseResult['status'] | 'none';
}

/** Removes the options from the URL, where the app would read them as route params. */
export function takeLaunchOptions(): LaunchOptions {
  const url = new URL(location.href);
  const options: LaunchOptions = Object.fromEntries(url.searchParams);
  url.searchParams.delete('accessToken');
  url.searchParams.delete('billing');
  history.replaceState(history.state, '', url);
  return options;
}

export async function storeSession(
  device: Device,
  serverUrl: string,
  accessToken: string,
): Promise<void> {
  const api = createSessionClient(location.origin, accessToken);
  const { data: session } = await api.get<Session>('/auth/session');
  await new AccountStorage(device).saveCredentials({
    serverUrl,
    accessToken,
    session,
  });
}
