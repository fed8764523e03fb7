import { useNavigation } from '@react-navigation/native';
import type { Customer } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layout/Row';
import { BarRow } from '../../components/ui/BarRow';
import { Button } from '../../components/ui/Button';
import { STATUS_STYLES } from '../../components/ui/domainIcons';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { Select } from '../../components/ui/Select';
import { Text } from '../../components/ui/Text';
import { useJobList } from '../../data/jobs/useJobList';
import { useDisplayStatus } from '../../hooks/useDisplayStatus';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';

const STATUSES = ['pending', 'completed', 'cancelled'] as const;

export function CustomerJobs({ customer }: { customer: Customer }): ReactNode {
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('pending');
  const { t } = useTranslation(['records', 'common']);
  const { formatDuration, formatNames, formatPlannedStart } = useFormat();
  const navigation = useNavigation();
  const getDisplayStatus = useDisplayStatus();
  const jobs = useJobList({
    customerId: customer.id,
    status,
    order: status === 'pending' ? 'asc' : 'desc',
  });
  const hasSite = customer.sites.some(site => !site.archived);

  return (
    <>
      <Row wrap justify="space-between">
        <Select
          compact
          label={t('list.status')}
          options={STATUSES.map(value => ({
            value,
            label: t(`jobs.filter.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
        {customer.active && hasSite && (
          <Button
            compact
            icon="plus"
            label={t('jobs.plan')}
            onPress={() =>
              navigation.navigate('JobEdit', { customerId: customer.id })
            }
          />
        )}
      </Row>
      <List
        query={jobs}
        data={jobs.items}
        keyExtractor={job => job.id}
        empty={
          <EmptyState
            icon="calendar-days"
            title={t(`jobs.empty.${status}`)}
            message={hasSite ? undefined : t('jobs.needsSite')}
          />
        }
        renderItem={({ item: job }) => (
          <BarRow
            {...STATUS_STYLES[getDisplayStatus(job)]}
            title={job.siteName}
            caption={joinParts(
              formatPlannedStart(job),
              t(`common:jobStatus.${getDisplayStatus(job)}`),
              job.minutes !== null && formatDuration(job.minutes),
              job.status === 'completed' &&
                !job.invoiced &&
                t('card.notInvoiced'),
            )}
            numberOfLines={2}
            onPress={() => navigation.navigate('Report', { jobId: job.id })}
          >
            {job.workers.length > 0 && (
              <Text variant="caption" numberOfLines={1}>
                {formatNames(job.workers.map(worker => worker.name))}
              </Text>
            )}
          </BarRow>
        )}
      />
    </>
  );
}
