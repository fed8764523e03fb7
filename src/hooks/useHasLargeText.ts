import { SIZE } from '../theme/metrics';
import { useScaledWidth } from './useScaledWidth';

/** True when text is so enlarged that two labels do not fit side by side. */
export function useHasLargeText(): boolean {
  return useScaledWidth() < SIZE.largeTextBreakpoint;
}
