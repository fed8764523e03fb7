import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { LocationPermission } from './phoneLocation';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

const androidLocationPermission: LocationPermission = {
  check: () => check(ACCESS_FINE_LOCATION),
  // Android 12 ignores a request for the fine permission alone.
  async request() {
    const statuses = await requestMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
    return statuses[ACCESS_FINE_LOCATION];
  },
};

const iosLocationPermission: LocationPermission = {
  check: () => check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE),
  request: () => request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE),
};

export const locationPermission =
  Platform.OS === 'ios' ? iosLocationPermission : androidLocationPermission;

/** Android delegates to the camera app, which needs no permission. */
export async function requestCameraAccess(): Promise<boolean> {
  return (
    Platform.OS === 'android' ||
    (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED
  );
}
