import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncState } from '../../types/SyncState';
import { Badge } from './Badge';

const VARIANTS = {
  pending: { icon: 'cloud-arrow-up', color: 'caution' },
  failed: { icon: 'circle-exclamation', color: 'danger' },
} as const;

export function SyncBadge({ state }: { state: SyncState }): ReactNode {
  const { t } = useTranslation();
  return (
    state !== 'synced' && (
      <Badge label={t(`syncState.${state}`)} {...VARIANTS[state]} />
    )
  );
}
