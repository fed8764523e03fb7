import {
  getEntriesAfterSignOff,
  getSignedEntries,
  type Irregularity,
  type Job,
} from '@spruceline/contract';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlacementContext } from '../../components/layout/PlacementContext';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { LateTaskRow } from '../../components/report/LateTaskRow';
import { ReportAreas } from '../../components/report/ReportAreas';
import { BarRow } from '../../components/ui/BarRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionCard } from '../../components/ui/SectionCard';
import { Text } from '../../components/ui/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { SPACE } from '../../theme/metrics';
import {
  ReportIrregularity,
  type IrregularitySlot,
} from './ReportIrregularity';
import { ReportSignature } from './ReportSignature';

interface Props {
  job: Job;
  summary: ReactNode;
  actions: ReactNode;
  IrregularityActions?: IrregularitySlot;
}

/** Arranges the report: in reading order on a phone, with the tasks beside the rest when wide. */
export function ReportContent({
  job,
  summary,
  actions,
  IrregularityActions,
}: Props): ReactNode {
  const { t } = useTranslation('report');
  const placement = use(PlacementContext);
  const hasTwoColumns = useIsWide() && placement !== 'pane';
  const { irregularities, signature } = getSignedEntries(job);
  const lateEntries = getEntriesAfterSignOff(job);

  function renderIrregularity(irregularity: Irregularity): ReactNode {
    return (
      <ReportIrregularity
        key={irregularity.id}
        irregularity={irregularity}
        jobDate={job.date}
        Actions={IrregularityActions}
      />
    );
  }

  const irregularitySection = (hasTwoColumns || irregularities.length > 0) && (
    <SectionCard title={t('irregularities.title')}>
      {irregularities.map(renderIrregularity)}
      {irregularities.length === 0 && (
        <EmptyState compact icon="check" title={t('irregularities.none')} />
      )}
    </SectionCard>
  );
  const signatureSection = job.status === 'completed' && (
    <SectionCard title={t('signature.title')}>
      {signature ? (
        <ReportSignature signature={signature} jobDate={job.date} />
      ) : (
        <BarRow
          title={t('signature.skipped')}
          caption={job.signatureSkipReason ?? undefined}
          color="inkMuted"
          icon="forward"
        />
      )}
    </SectionCard>
  );
  const lateSection = lateEntries && (
    <SectionCard title={t('late.title')}>
      <Text variant="caption" style={styles.explanation}>
        {t('late.explanation')}
      </Text>
      {lateEntries.tasks.map(task => (
        <LateTaskRow key={task.id} task={task} jobDate={job.date} />
      ))}
      {lateEntries.irregularities.map(renderIrregularity)}
      {lateEntries.signature && (
        <ReportSignature signature={lateEntries.signature} jobDate={job.date} />
      )}
    </SectionCard>
  );

  return (
    <TwoColumns
      ratio={1.7}
      left={
        <>
          {summary}
          {hasTwoColumns && <ReportAreas job={job} />}
        </>
      }
      right={
        <>
          {actions}
          {irregularitySection}
          {!hasTwoColumns && <ReportAreas job={job} />}
          {signatureSection}
          {lateSection}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACE.xs },
});
