import { useWindowDimensions } from 'react-native';
import { SIZE } from '../../theme/metrics';

const MIN_COLUMN_WIDTH = 380;

/** Returns how many phone-wide columns fit across the page. */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(
    1,
    Math.floor(Math.min(width, SIZE.maxContent) / fontScale / MIN_COLUMN_WIDTH),
  );
}
