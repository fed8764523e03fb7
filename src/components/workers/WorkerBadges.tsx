import type { User } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncState } from '../../types/SyncState';
import { Row } from '../layout/Row';
import { Badge } from '../ui/Badge';
import { SyncBadge } from '../ui/SyncBadge';

export interface WorkerBadgesProps {
  worker: User;
  syncState?: SyncState;
}

export function WorkerBadges({
  worker,
  syncState = 'synced',
}: WorkerBadgesProps): ReactNode {
  const { t } = useTranslation('workers');
  const isInvited = worker.active && worker.lastLoginAt === null;
  if (worker.active && !isInvited && syncState === 'synced') {
    return null;
  }
  return (
    <Row wrap>
      {!worker.active && (
        <Badge icon="ban" color="inkMuted" label={t('status.deactivated')} />
      )}
      {isInvited && (
        <Badge icon="hourglass-half" color="info" label={t('status.invited')} />
      )}
      <SyncBadge state={syncState} />
    </Row>
  );
}
