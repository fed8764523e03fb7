import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import type { PermissionStatus } from '../../device/Device';
import { useClient } from '../core/clientContexts';

interface LocationWatch {
  /** Null until the device has answered, and while the system prompt is open. */
  permission: PermissionStatus | null;
  requestPermission(): Promise<PermissionStatus>;
}

/** Keeps a fix ready for stamps while `isEnabled`. Never prompts by itself. */
export function useLocationWatch(isEnabled = true): LocationWatch {
  const { locationTracker } = useClient();
  useEffect(
    () => (isEnabled ? locationTracker.startWatch() : undefined),
    [locationTracker, isEnabled],
  );
  return {
    permission: useStore(locationTracker.store, state => state.permission),
    requestPermission: useCallback(
      () => locationTracker.requestPermission(),
      [locationTracker],
    ),
  };
}
