import {
  ADDRESS_RADIUS_METRES,
  type Coordinates,
  type Job,
  type Site,
  toCoordinates,
} from '@spruceline/contract';
import { memoize } from 'es-toolkit';
import type {
  Device,
  LocationService,
  PermissionStatus,
} from '../../src/device/Device';
import { AccountStorage } from '../../src/store/AccountStorage';
import { createSessionClient } from '../demo/sessionClient';
import { useControls } from './controlStore';

const FIX_INTERVAL_MS = 1000;
const ACCURACY_METRES = { on: 12, weak: 4 * ADDRESS_RADIUS_METRES };
const ID_PATTERN = /[0-9a-f-]{36}/;
/** Used without a job on screen, and for a site that has no position. */
const DEFAULT_POSITION = { lat: 51.4612, lng: -2.5743 };

async function getPermission(): Promise<PermissionStatus> {
  return useControls.getState().gps === 'denied' ? 'denied' : 'granted';
}

/** Follows the front page's GPS switch, and stands at the site of the job in the URL. */
export function createPretendGps(device: Device): LocationService {
  const findSitePosition = memoize(async (jobId: string) => {
    const credentials = await new AccountStorage(device).readCredentials();
    const api = createSessionClient(location.origin, credentials?.accessToken);
    const { data: job } = await api.get<Job>(`/jobs/${jobId}`);
    const { data: site } = await api.get<Site>(`/sites/${job.siteId}`);
    return toCoordinates(site.lat, site.lng);
  });

  async function getPosition(): Promise<Coordinates> {
    const [recordId] = location.pathname.match(ID_PATTERN) ?? [];
    // The lookup fails for the id of any other record.
    const position = recordId
      ? await findSitePosition(recordId).catch(() => null)
      : null;
    return position ?? DEFAULT_POSITION;
  }

  return {
    getPermission,
    requestPermission: getPermission,
    watchPosition(listener) {
      async function reportFix(): Promise<void> {
        const position = await getPosition();
        const { gps } = useControls.getState();
        if (gps !== 'denied') {
          const accuracy = ACCURACY_METRES[gps];
          listener({ ...position, accuracy, timestamp: Date.now() });
        }
      }
      // The navigator updates the URL just after a screen starts its watch.
      const firstFixTimer = setTimeout(reportFix, FIX_INTERVAL_MS / 10);
      const timer = setInterval(reportFix, FIX_INTERVAL_MS);
      return () => {
        clearTimeout(firstFixTimer);
        clearInterval(timer);
      };
    },
  };
}
