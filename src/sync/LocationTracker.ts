import { MINUTE_MS, type Stamp } from '@spruceline/contract';
import { createStore } from 'zustand/vanilla';
import type {
  LocationFix,
  LocationService,
  PermissionStatus,
  Unsubscribe,
} from '../device/Device';

export const FIRST_FIX_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 2 * MINUTE_MS;

export type Position = Omit<LocationFix, 'timestamp'>;

interface LocationState {
  /** Null until the device has answered, and while the system prompt is open. */
  permission: PermissionStatus | null;
  fix: LocationFix | null;
}

/** Watches the position while the app is in the foreground and has a use for it. */
export class LocationTracker {
  readonly store = createStore<LocationState>(() => ({
    permission: null,
    fix: null,
  }));
  private watcherCount = 0;
  private isForeground = true;
  private isPrompting = false;
  private hasPrompted = false;
  private stopDeviceWatch: Unsubscribe | null = null;

  constructor(private readonly service: LocationService) {}

  /** Never shows a system prompt. */
  startWatch(): Unsubscribe {
    this.watcherCount += 1;
    void this.refreshPermission();
    return () => {
      this.watcherCount -= 1;
      this.updateDeviceWatch();
    };
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.isPrompting = true;
    this.hasPrompted = true;
    this.store.setState({ permission: null });
    const permission = await this.service.requestPermission().finally(() => {
      this.isPrompting = false;
    });
    this.setPermission(permission);
    return permission;
  }

  /** Android reports a first refusal as undetermined, so this asks once a launch. */
  async requestPermissionOnce(): Promise<void> {
    const permission = await this.service.getPermission();
    if (permission === 'undetermined' && !this.hasPrompted) {
      await this.requestPermission();
    }
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.updateDeviceWatch();
    if (isForeground && this.watcherCount > 0) {
      // The user may return from the system settings.
      void this.refreshPermission();
    }
  }

  /** Returns null unless the latest fix is at most 2 minutes old. */
  getPosition(): Position | null {
    const { fix } = this.store.getState();
    if (!fix || Math.abs(Date.now() - fix.timestamp) > MAX_FIX_AGE_MS) {
      return null;
    }
    return { lat: fix.lat, lng: fix.lng, accuracy: fix.accuracy };
  }

  createStamp(): Stamp {
    return { at: new Date().toISOString(), ...this.getPosition() };
  }

  /**
   * Resolves to the first fix that is more accurate than `targetAccuracy`, to the
   * latest one or null after `timeoutMs`, and to null at once without a permission.
   */
  waitForPosition(
    timeoutMs: number,
    targetAccuracy = Infinity,
  ): Promise<Position | null> {
    return new Promise(resolve => {
      const endWait = (): void => {
        clearTimeout(timer);
        unsubscribe();
        resolve(this.getPosition());
        // The device may deliver a cached fix before its watch has returned.
        void Promise.resolve().then(stopWatch);
      };
      const timer = setTimeout(endWait, timeoutMs);
      const unsubscribe = this.store.subscribe(({ permission }) => {
        const mayGetFix = permission === null || permission === 'granted';
        const accuracy = this.getPosition()?.accuracy ?? Infinity;
        if (!mayGetFix || accuracy < targetAccuracy) {
          endWait();
        }
      });
      const stopWatch = this.startWatch();
    });
  }

  private async refreshPermission(): Promise<void> {
    const permission = await this.service.getPermission();
    if (!this.isPrompting) {
      this.setPermission(permission);
    }
  }

  private setPermission(permission: PermissionStatus): void {
    this.store.setState(
      permission === 'granted' ? { permission } : { permission, fix: null },
    );
    this.updateDeviceWatch();
  }

  private updateDeviceWatch(): void {
    const isGranted = this.store.getState().permission === 'granted';
    if (isGranted && this.isForeground && this.watcherCount > 0) {
      this.stopDeviceWatch ??= this.service.watchPosition(fix =>
        this.store.setState({ fix }),
      );
    } else {
      this.stopDeviceWatch?.();
      this.stopDeviceWatch = null;
    }
  }
}
