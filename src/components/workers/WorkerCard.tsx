import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { Icon } from '../ui/Icon';
import { WorkerBadges, type WorkerBadgesProps } from './WorkerBadges';

interface Props extends WorkerBadgesProps {
  now: number;
  isSelected: boolean;
  onPress: () => void;
}

export function WorkerCard({
  worker,
  syncState,
  now,
  isSelected,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation(['workers', 'common']);
  const { formatTimeAgo } = useFormat();
  const { name, role, lastSeenAt } = worker;
  return (
    <Card selected={isSelected} onPress={onPress}>
      <CardHeader
        leading={<Avatar name={name} />}
        title={name}
        caption={joinParts(
          t(`common:role.${role}`),
          lastSeenAt && t('lastSeen', { time: formatTimeAgo(lastSeenAt, now) }),
        )}
        trailing={<Icon name="chevron-right" size={14} color="inkMuted" />}
      />
      <WorkerBadges worker={worker} syncState={syncState} />
    </Card>
  );
}
