import { useWindowDimensions } from 'react-native';
import { SIZE } from '../theme/metrics';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIZE.wideBreakpoint;
}
