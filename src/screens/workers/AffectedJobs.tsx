import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { QueryState } from '../../components/ui/QueryState';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { WorkerJobRow } from '../../components/workers/WorkerJobRow';
import { useWorkerJobs } from '../../data/workers/useWorkerJobs';

const COLLAPSED_ROW_COUNT = 3;

interface Props {
  workerId: string;
  onHandOver: () => void;
}

export function AffectedJobs({ workerId, onHandOver }: Props): ReactNode {
  const { t } = useTranslation('workers');
  const { runningJobs, futureJobs, hasMoreFutureJobs, ...query } =
    useWorkerJobs(workerId);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownJobs = isExpanded
    ? futureJobs
    : futureJobs.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <QueryState
      compact
      query={query}
      isEmpty={runningJobs.length + futureJobs.length === 0}
      skeleton={<Skeleton count={1} />}
      empty={<Notice variant="success" message={t('deactivate.noJobs')} />}
    >
      {runningJobs.length > 0 && (
        <Column gap="sm">
          <Text variant="label">
            {t('deactivate.running', { count: runningJobs.length })}
          </Text>
          {runningJobs.map(job => (
            <WorkerJobRow key={job.id} job={job} />
          ))}
        </Column>
      )}
      {futureJobs.length > 0 && (
        <Column gap="sm">
          <Text variant="label">
            {t('deactivate.future', {
              count: futureJobs.length,
              total: `${futureJobs.length}${hasMoreFutureJobs ? '+' : ''}`,
            })}
          </Text>
          <Button
            compact
            variant="outline"
            icon="people-arrows"
            label={t('deactivate.handOver')}
            onPress={onHandOver}
          />
          {shownJobs.map(job => (
            <WorkerJobRow
              key={job.id}
              job={job}
              warning={
                job.workerIds.length === 1
                  ? t('deactivate.unstaffed')
                  : undefined
              }
            />
          ))}
          {shownJobs.length < futureJobs.length && (
            <Button
              compact
              variant="text"
              label={t('deactivate.showAll')}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Column>
      )}
    </QueryState>
  );
}
