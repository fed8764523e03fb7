import type { Customer } from '@spruceline/contract';
import { type ComponentProps, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import type { SyncState } from '../../types/SyncState';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { Icon } from '../ui/Icon';
import { SyncBadge } from '../ui/SyncBadge';
import { CustomerTiles } from './CustomerTiles';

interface Props {
  customer: Customer;
  activity: ComponentProps<typeof CustomerTiles>['activity'];
  syncState: SyncState | undefined;
  selected: boolean;
  onOpen: (customerId: string) => void;
}

const CHEVRON = <Icon name="chevron-right" size={14} color="inkMuted" />;

export const CustomerListCard = memo(function CustomerListCard({
  customer,
  activity,
  syncState,
  selected,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const { id, name, number, contactName, sites } = customer;

  return (
    <Card selected={selected} onPress={() => onOpen(id)}>
      <CardHeader
        leading={<Avatar name={name} />}
        title={name}
        caption={joinParts(contactName, number && t('card.number', { number }))}
        trailing={syncState ? <SyncBadge state={syncState} /> : CHEVRON}
      />
      <CustomerTiles
        siteCount={sites.filter(site => !site.archived).length}
        activity={activity}
      />
    </Card>
  );
});
