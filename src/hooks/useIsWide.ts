import { SIZE } from '../theme/metrics';
import { useScaledWidth } from './useScaledWidth';

export function useIsWide(): boolean {
  return useScaledWidth() >= SIZE.wideBreakpoint;
}
