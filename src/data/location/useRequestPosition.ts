import { ADDRESS_RADIUS_METRES } from '@spruceline/contract';
import { useCallback } from 'react';
import {
  FIRST_FIX_TIMEOUT_MS,
  type Position,
} from '../../sync/LocationTracker';
import { useClient } from '../core/clientContexts';

type PositionResult =
  | { status: 'found'; position: Position }
  | { status: 'denied' | 'unavailable' };

/** Returns a function that asks for the permission and waits for an accurate fix. */
export function useRequestPosition(): () => Promise<PositionResult> {
  const { locationTracker } = useClient();
  return useCallback(async () => {
    if ((await locationTracker.requestPermission()) !== 'granted') {
      return { status: 'denied' };
    }
    // A phone's first fix comes from the cell network, and GPS refines it.
    const position = await locationTracker.waitForPosition(
      FIRST_FIX_TIMEOUT_MS,
      ADDRESS_RADIUS_METRES,
    );
    return position && position.accuracy < ADDRESS_RADIUS_METRES
      ? { status: 'found', position }
      : { status: 'unavailable' };
  }, [locationTracker]);
}
