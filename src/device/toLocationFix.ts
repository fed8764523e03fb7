import type { LocationFix } from './Device';

/** The W3C position shape, which the phone's geolocation library also uses. */
interface W3cPosition {
  coords: { latitude: number; longitude: number; accuracy: number };
  timestamp: number;
}

export function toLocationFix({ coords, timestamp }: W3cPosition): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy: coords.accuracy,
    timestamp,
  };
}
