import type { Customer, CustomerActivity } from '@spruceline/contract';
import { type ComponentProps, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { Row } from '../layout/Row';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { Icon } from '../ui/Icon';
import { StatTile } from '../ui/StatTile';
import { SyncBadge } from '../ui/SyncBadge';

interface Props {
  customer: Customer;
  /** Null for a customer with no activity, and undefined while that is unknown. */
  activity: CustomerActivity | null | undefined;
  syncState: ComponentProps<typeof SyncBadge>['state'] | undefined;
  selected: boolean;
  onOpen: (customerId: string) => void;
}

export const CustomerListCard = memo(function CustomerListCard({
  customer,
  activity,
  syncState,
  selected,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const { formatDay } = useFormat();
  const { id, name, number, contactName, sites } = customer;
  const emptyValue = activity === undefined ? '–' : t('card.none');
  const nextJobText = activity?.nextJobDate
    ? formatDay(activity.nextJobDate)
    : emptyValue;
  const uninvoicedCount = activity?.uninvoicedJobCount;

  return (
    <Card selected={selected} onPress={() => onOpen(id)}>
      <CardHeader
        leading={<Avatar name={name} />}
        title={name}
        caption={joinParts(contactName, number && t('card.number', { number }))}
        trailing={
          syncState ? (
            <SyncBadge state={syncState} />
          ) : (
            <Icon name="chevron-right" size={14} color="inkMuted" />
          )
        }
      />
      <Row>
        <StatTile
          compact
          label={t('card.sites')}
          value={sites.filter(site => !site.archived).length}
        />
        <StatTile
          compact
          label={t('card.nextJob')}
          value={activity?.hasRunningJob ? t('card.now') : nextJobText}
          color={activity?.hasRunningJob ? 'info' : undefined}
        />
        <StatTile
          compact
          label={t('card.notInvoiced')}
          value={
            uninvoicedCount
              ? t('count.jobs', { count: uninvoicedCount })
              : emptyValue
          }
        />
      </Row>
    </Card>
  );
});
