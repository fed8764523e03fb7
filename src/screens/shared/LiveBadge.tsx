import type { ReactNode } from 'react';
import { ConnectionBadge } from '../../components/ui/ConnectionBadge';
import { useConnection } from '../../data/core/useConnection';

export function LiveBadge(): ReactNode {
  return <ConnectionBadge {...useConnection()} />;
}
