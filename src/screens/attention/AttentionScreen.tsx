import type { JobSummary, SyncProblem } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { IrregularityRow } from '../../components/office/IrregularityRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { useAttention } from '../../data/office/useAttention';
import { useNow } from '../../hooks/useNow';
import type { StackScreenProps } from '../../types/routes/params';
import { AttentionJobRow } from './AttentionJobRow';
import { AttentionSection } from './AttentionSection';
import { SyncProblemRow } from './SyncProblemRow';

function renderProblem(problem: SyncProblem): ReactNode {
  return <SyncProblemRow key={problem.id} showsJob problem={problem} />;
}

function renderJob(job: JobSummary): ReactNode {
  return <AttentionJobRow key={job.id} job={job} />;
}

export function AttentionScreen({
  navigation,
}: StackScreenProps<'Attention'>): ReactNode {
  const { t } = useTranslation('office');
  const now = useNow();
  const attention = useAttention();
  const { totalCount } = attention;
  const urgentCount =
    attention.irregularities.count + attention.syncProblems.count;
  const hasTwoColumns = urgentCount > 0 && urgentCount < totalCount;

  const urgentSections = (
    <>
      <AttentionSection
        kind="irregularities"
        group={attention.irregularities}
        renderItem={irregularity => (
          <IrregularityRow
            key={irregularity.id}
            showsDescription
            irregularity={irregularity}
            now={now}
            onPress={() =>
              navigation.navigate('Irregularity', {
                irregularityId: irregularity.id,
              })
            }
          />
        )}
      />
      <AttentionSection
        kind="syncProblems"
        group={attention.syncProblems}
        renderItem={renderProblem}
      />
    </>
  );
  const otherSections = (
    <>
      <AttentionSection
        kind="failedUploads"
        group={attention.failedUploads}
        renderItem={renderProblem}
      />
      <AttentionSection
        kind="missingReports"
        group={attention.missingReports}
        renderItem={renderJob}
      />
      <AttentionSection
        kind="timeChecks"
        group={attention.timeChecks}
        renderItem={renderJob}
      />
    </>
  );

  return (
    <Screen
      narrow={!hasTwoColumns}
      title={t('attention.title')}
      subtitle={
        totalCount > 0
          ? t('attention.itemCount', { count: totalCount })
          : undefined
      }
      onRefresh={attention.refetch}
    >
      <QueryState
        query={attention}
        isEmpty={totalCount === 0}
        empty={
          <EmptyState
            icon="circle-check"
            title={t('attention.emptyTitle')}
            message={t('attention.emptyMessage')}
          />
        }
      >
        {hasTwoColumns ? (
          <TwoColumns left={urgentSections} right={otherSections} />
        ) : (
          <>
            {urgentSections}
            {otherSections}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
