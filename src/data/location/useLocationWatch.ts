import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { PermissionStatus } from '../../device/Device';
import { useClient } from '../core/clientContexts';

interface LocationWatch {
  /** Null until the device has answered, and while the system prompt is open. */
  permission: PermissionStatus | null;
}

/** Keeps a fix ready for stamps while `isEnabled`, and asks for the permission once. */
export function useLocationWatch(isEnabled: boolean): LocationWatch {
  const { locationTracker } = useClient();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    void locationTracker.requestPermissionOnce();
    return locationTracker.startWatch();
  }, [locationTracker, isEnabled]);
  return {
    permission: useStore(locationTracker.store, state => state.permission),
  };
}
