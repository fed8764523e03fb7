import type { ReactNode } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { LiveBadge } from '../shared/LiveBadge';

/** On a wide screen the app header shows the badge. */
export function PhoneLiveBadge(): ReactNode {
  return !useIsWide() && <LiveBadge />;
}
