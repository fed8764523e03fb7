import type NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../Device';

/** Reports the network link only. The API client detects an unreachable server. */
export function createPhoneConnectivity(
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
): Connectivity {
  // The default reachability probe contacts a Google host.
  netInfo.configure({ reachabilityShouldRun: () => false });
  const onlineStore = createStore(() => true);
  netInfo.addEventListener(({ isConnected }) =>
    onlineStore.setState(isConnected !== false),
  );
  return {
    isOnline: onlineStore.getState,
    onChange: listener => onlineStore.subscribe(isOnline => listener(isOnline)),
  };
}
