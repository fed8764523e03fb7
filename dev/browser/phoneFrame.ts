import type { Connectivity } from '../../src/device/Device';
import { useControls } from './controlStore';

export const pretendConnectivity: Connectivity = {
  isOnline: () => !useControls.getState().isAirplaneMode,
  onChange: listener =>
    useControls.subscribe(({ isAirplaneMode }, previous) => {
      if (isAirplaneMode !== previous.isAirplaneMode) {
        listener(!isAirplaneMode);
      }
    }),
};

/** The iframes of a page share one history, so Back on the phone would move the web view. */
export function detachFromHistory(): void {
  history.pushState = history.replaceState;
  history.go = () => undefined;
}
