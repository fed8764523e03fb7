import type { Session } from '@spruceline/contract';
import type { Device, Unsubscribe } from '../device/Device';
import { readValue, writeValue } from './storedValue';

const ACCOUNT_KEY = 'account';
const SERVER_URL_KEY = 'serverUrl';
const DEVICE_ID_KEY = 'deviceId';

export interface SessionCredentials {
  serverUrl: string;
  accessToken: string;
  session: Session;
}

type StoredAccount = Omit<SessionCredentials, 'accessToken'>;

function getTokenKey(session: Session): string {
  return `accessToken.${session.user.id}`;
}

/** What the device remembers about who is signed in, and where. */
export class AccountStorage {
  constructor(private readonly device: Device) {}

  async readCredentials(): Promise<SessionCredentials | null> {
    const account = this.readAccount();
    if (account === null) {
      return null;
    }
    const accessToken = await this.device.secureStorage.getItem(
      getTokenKey(account.session),
    );
    return accessToken === null ? null : { ...account, accessToken };
  }

  async saveCredentials(credentials: SessionCredentials): Promise<void> {
    const { accessToken, ...account } = credentials;
    const { secureStorage, storage } = this.device;
    await secureStorage.setItem(getTokenKey(account.session), accessToken);
    writeValue(storage, ACCOUNT_KEY, account);
  }

  /** Has no effect unless the user of `session` is the stored one. */
  updateSession(session: Session): void {
    const account = this.readAccount();
    if (account?.session.user.id === session.user.id) {
      writeValue(this.device.storage, ACCOUNT_KEY, { ...account, session });
    }
  }

  async removeCredentials(session: Session): Promise<void> {
    if (this.readAccount()?.session.user.id === session.user.id) {
      this.device.storage.removeItem(ACCOUNT_KEY);
    }
    await this.device.secureStorage.removeItem(getTokenKey(session));
  }

  watchOtherTabs(listener: () => void): Unsubscribe {
    return this.device.storage.onExternalChange(key => {
      if (key === ACCOUNT_KEY) {
        listener();
      }
    });
  }

  readServerUrl(): string | null {
    return readValue(this.device.storage, SERVER_URL_KEY);
  }

  saveServerUrl(serverUrl: string): void {
    writeValue(this.device.storage, SERVER_URL_KEY, serverUrl);
  }

  getOrCreateDeviceId(): string {
    const { storage } = this.device;
    const deviceId =
      readValue<string>(storage, DEVICE_ID_KEY) ?? this.device.createId();
    writeValue(storage, DEVICE_ID_KEY, deviceId);
    return deviceId;
  }

  readAccount(): StoredAccount | null {
    return readValue(this.device.storage, ACCOUNT_KEY);
  }
}
