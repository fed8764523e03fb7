import type Geolocation from '@react-native-community/geolocation';
import type { PermissionStatus } from 'react-native-permissions';
import type { LocationFix, LocationService } from '../Device';
import { toLocationFix } from '../toLocationFix';

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  interval: 15_000,
  maximumAge: 60_000,
  // The default of 100 m would report nothing new inside one building.
  distanceFilter: 0,
};

export interface LocationPermission {
  check(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

export function createPhoneLocation(
  geolocation: Pick<
    typeof Geolocation,
    'setRNConfiguration' | 'watchPosition' | 'clearWatch'
  >,
  permission: LocationPermission,
): LocationService {
  geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The fused provider works indoors. Without Play Services, GPS is used.
    locationProvider: 'playServices',
  });

  // The library reuses the ids of overlapping watches, so listeners share one.
  const listeners = new Set<(fix: LocationFix) => void>();
  let watchId: number | null = null;
  // On Android, `check` cannot tell a refusal from a permission never requested.
  let wasRefused = false;

  function startWatch(): number {
    return geolocation.watchPosition(
      position =>
        listeners.forEach(listener => listener(toLocationFix(position))),
      // A missing fix is normal indoors; the default handler logs an error.
      () => {},
      WATCH_OPTIONS,
    );
  }

  return {
    async getPermission() {
      const status = await permission.check();
      if (status === 'granted') {
        return 'granted';
      }
      // In react-native-permissions, `denied` means "can be requested".
      return status === 'denied' && !wasRefused ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      wasRefused = (await permission.request()) !== 'granted';
      return wasRefused ? 'denied' : 'granted';
    },
    watchPosition(listener) {
      listeners.add(listener);
      watchId ??= startWatch();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0 && watchId !== null) {
          geolocation.clearWatch(watchId);
          watchId = null;
        }
      };
    },
  };
}
