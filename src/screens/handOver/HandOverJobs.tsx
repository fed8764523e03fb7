import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { QueryState, type QueryStatus } from '../../components/ui/QueryState';
import { SectionCard } from '../../components/ui/SectionCard';
import { Text } from '../../components/ui/Text';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';

const MAX_ROW_COUNT = 20;

interface Props {
  query: QueryStatus;
  jobs: JobSummary[];
}

export function HandOverJobs({ query, jobs }: Props): ReactNode {
  const { t } = useTranslation('planning');
  const { formatPlannedStart } = useFormat();
  const count = jobs.length;
  return (
    <>
      <SectionCard
        title={t('handOver.jobs')}
        caption={count > 0 ? t('jobs.count', { count }) : undefined}
      >
        <QueryState
          compact
          query={query}
          isEmpty={count === 0}
          empty={
            <EmptyState compact icon="calendar" title={t('handOver.empty')} />
          }
        >
          {jobs.slice(0, MAX_ROW_COUNT).map(job => (
            <BarRow
              key={job.id}
              color="inkMuted"
              title={job.siteName}
              caption={joinParts(formatPlannedStart(job), job.customerName)}
              numberOfLines={2}
            />
          ))}
          {count > MAX_ROW_COUNT && (
            <Text variant="caption" align="center">
              {t('handOver.more', { count: count - MAX_ROW_COUNT })}
            </Text>
          )}
        </QueryState>
      </SectionCard>
      <Notice message={t('handOver.explanation')} />
    </>
  );
}
