import { useTheme } from 'react-native-paper';
import type { Colors } from './colors';
import type { AppTheme } from './themes';

export function useColors(): Colors {
  return useTheme<AppTheme>().tokens;
}
