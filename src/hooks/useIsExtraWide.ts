import { SIZE } from '../theme/metrics';
import { useScaledWidth } from './useScaledWidth';

/** True when each of two columns is clearly wider than a phone. */
export function useIsExtraWide(): boolean {
  return useScaledWidth() >= SIZE.extraWideBreakpoint;
}
