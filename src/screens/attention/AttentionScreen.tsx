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

export function AttentionScreen({
  navigation,
}: StackScreenProps<'Attention'>): ReactNode {
  const { t } = useTranslation('office');
  const now = useNow();
  const attention = useAttention();
  const { totalCount } = attention;
  const problemCount =
    attention.syncProblems.count + attention.failedUploads.count;
  const hasTwoColumns = problemCount > 0 && problemCount < totalCount;

  const jobSections = (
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
      {(['missingReports', 'timeChecks'] as const).map(kind => (
        <AttentionSection
          key={kind}
          kind={kind}
          group={attention[kind]}
          renderItem={job => <AttentionJobRow key={job.id} job={job} />}
        />
      ))}
    </>
  );
  const problemSections = (['syncProblems', 'failedUploads'] as const).map(
    kind => (
      <AttentionSection
        key={kind}
        kind={kind}
        group={attention[kind]}
        renderItem={problem => (
          <SyncProblemRow key={problem.id} showsJob problem={problem} />
        )}
      />
    ),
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
          <TwoColumns left={jobSections} right={problemSections} />
        ) : (
          <>
            {jobSections}
            {problemSections}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
