import type {
  CodeRequest,
  CodeRequestResult,
  Credentials,
  LoginResult,
} from '@spruceline/contract';
import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiClient } from '../api/ApiClient';
import { normalizeServerUrl } from '../api/normalizeServerUrl';
import type { Device, Unsubscribe } from '../device/Device';
import {
  AccountStorage,
  type SessionCredentials,
} from '../store/AccountStorage';
import { LocationTracker } from './LocationTracker';
import type { SignOutReason } from './signOutReasons';
import { UserSync } from './UserSync';

/** Long enough for a fix that the system already has, too short to notice. */
const LOGIN_FIX_TIMEOUT_MS = 200;

export type ServerUrlError = 'invalid' | 'insecure';

interface AccountState {
  serverUrl: string;
  isRestoring: boolean;
  /** Null while nobody is signed in. */
  userSync: UserSync | null;
  signOutReason: SignOutReason | null;
}

/** The app without its screens: who is signed in, and that user's data. */
export class Client {
  readonly account: StoreApi<AccountState>;
  readonly locationTracker: LocationTracker;
  private readonly accountStorage: AccountStorage;
  private stopTabWatch: Unsubscribe | null = null;

  constructor(
    defaultServerUrl: string,
    readonly device: Device,
    private readonly allowsHttp = false,
  ) {
    this.accountStorage = new AccountStorage(device);
    this.locationTracker = new LocationTracker(device.location);
    this.account = createStore<AccountState>(() => ({
      serverUrl: this.accountStorage.readServerUrl() ?? defaultServerUrl,
      isRestoring: true,
      userSync: null,
      signOutReason: null,
    }));
  }

  /** Resumes the stored session. Needs no network. */
  async start(): Promise<void> {
    this.stopTabWatch = this.accountStorage.watchOtherTabs(
      () => void this.restoreSession(),
    );
    await this.restoreSession();
  }

  /** Ends all activity and leaves the stored data as it is. */
  stop(): void {
    this.stopTabWatch?.();
    this.stopTabWatch = null;
    this.closeSession({ isRestoring: true });
  }

  setForeground(isForeground: boolean): void {
    this.locationTracker.setForeground(isForeground);
    this.account.getState().userSync?.setForeground(isForeground);
  }

  /** Sets the server of the next sign-in, or returns why `text` is refused. */
  setServerUrl(text: string): ServerUrlError | null {
    const serverUrl = normalizeServerUrl(text);
    if (serverUrl === null) {
      return 'invalid';
    }
    if (serverUrl.startsWith('http:') && !this.allowsHttp) {
      return 'insecure';
    }
    this.accountStorage.saveServerUrl(serverUrl);
    this.account.setState({ serverUrl });
    return null;
  }

  createApi(accessToken?: string): ApiClient {
    const { serverUrl } = this.account.getState();
    const { connectivity } = this.device;
    return new ApiClient({ serverUrl, connectivity, accessToken });
  }

  requestCode(request: CodeRequest): Promise<CodeRequestResult> {
    return this.createApi().post('/auth/code', request);
  }

  async signIn(input: Credentials): Promise<void> {
    const { serverUrl } = this.account.getState();
    const api = this.createApi();
    const position =
      await this.locationTracker.waitForPosition(LOGIN_FIX_TIMEOUT_MS);
    const { accessToken, ...session } = await api.post<LoginResult>(
      '/auth/login',
      {
        ...input,
        deviceId: this.accountStorage.getOrCreateDeviceId(),
        deviceName: this.device.description,
        ...position,
      },
    );
    const credentials = { serverUrl, accessToken, session };
    await this.accountStorage.saveCredentials(credentials);
    await this.openSession(credentials);
  }

  /** Clears the cache and keeps unsent work. Does not wait for the server. */
  async signOut(): Promise<void> {
    const { userSync } = this.account.getState();
    if (userSync) {
      this.createApi(userSync.accessToken).post('/auth/logout').catch(noop);
      await this.endSession(userSync, null);
    }
  }

  private async restoreSession(): Promise<void> {
    // An unreadable keychain leads to Sign-in; the outbox does not depend on it.
    const credentials = await this.accountStorage
      .readCredentials()
      .catch(() => null);
    const { userSync } = this.account.getState();
    if (credentials === null) {
      this.closeSession({ isRestoring: false });
    } else if (credentials.accessToken !== userSync?.accessToken) {
      this.closeSession({ isRestoring: true });
      await this.openSession(credentials);
    }
  }

  private async openSession(credentials: SessionCredentials): Promise<void> {
    const userSync: UserSync = new UserSync({
      device: this.device,
      locationTracker: this.locationTracker,
      credentials,
      onSessionChange: session => this.accountStorage.updateSession(session),
      onSessionEnd: reason => void this.endSession(userSync, reason),
    });
    // Without its cache the app still works from the server.
    await userSync.context.cachePersister.restore().catch(noop);
    if (this.stopTabWatch === null) {
      userSync.stop();
      return;
    }
    this.account.getState().userSync?.stop();
    userSync.start();
    this.account.setState({
      serverUrl: credentials.serverUrl,
      isRestoring: false,
      userSync,
      signOutReason: null,
    });
  }

  private closeSession(state: Partial<AccountState>): void {
    this.account.getState().userSync?.stop();
    this.account.setState({ ...state, userSync: null });
  }

  private async endSession(
    userSync: UserSync,
    signOutReason: SignOutReason | null,
  ): Promise<void> {
    if (userSync !== this.account.getState().userSync) {
      return;
    }
    const { session, cachePersister } = userSync.context;
    this.closeSession({ signOutReason });
    await Promise.all([
      this.accountStorage.removeCredentials(session.getState()),
      cachePersister.clear(),
    ]);
  }
}
