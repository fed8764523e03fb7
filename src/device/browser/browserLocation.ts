import type { LocationService } from '../Device';
import { toLocationFix } from '../toLocationFix';

const PERMISSION_PROBE_TIMEOUT_MS = 1000;
const WATCH_RESTART_INTERVAL_MS = 45_000;

export const browserLocation: LocationService = {
  async getPermission() {
    const { state } = await navigator.permissions.query({
      name: 'geolocation',
    });
    return state === 'prompt' ? 'undetermined' : state;
  },

  // A browser prompts only for a position request. The timeout starts after the prompt.
  requestPermission: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        error =>
          resolve(
            error.code === error.PERMISSION_DENIED ? 'denied' : 'granted',
          ),
        { timeout: PERMISSION_PROBE_TIMEOUT_MS, maximumAge: Infinity },
      ),
    ),

  watchPosition(listener) {
    function startWatch(): number {
      return navigator.geolocation.watchPosition(
        position => listener(toLocationFix(position)),
        null,
        { enableHighAccuracy: true },
      );
    }
    let watchId = startWatch();
    // A watch reports only movement, so a stationary device's fix would expire.
    const restartTimer = setInterval(() => {
      navigator.geolocation.clearWatch(watchId);
      watchId = startWatch();
    }, WATCH_RESTART_INTERVAL_MS);
    return () => {
      clearInterval(restartTimer);
      navigator.geolocation.clearWatch(watchId);
    };
  },
};
