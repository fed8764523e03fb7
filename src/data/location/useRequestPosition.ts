import { useCallback } from 'react';
import {
  FIRST_FIX_TIMEOUT_MS,
  type Position,
} from '../../sync/LocationTracker';
import { useClient } from '../core/clientContexts';

type PositionResult =
  | { status: 'found'; position: Position }
  | { status: 'denied' | 'unavailable' };

/** Returns a function that asks for the permission and waits for one fix. */
export function useRequestPosition(): () => Promise<PositionResult> {
  const { locationTracker } = useClient();
  return useCallback(async () => {
    if ((await locationTracker.requestPermission()) !== 'granted') {
      return { status: 'denied' };
    }
    const position =
      await locationTracker.waitForPosition(FIRST_FIX_TIMEOUT_MS);
    return position ? { status: 'found', position } : { status: 'unavailable' };
  }, [locationTracker]);
}
