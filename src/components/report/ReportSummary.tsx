import { isDoneAtSignOff, type Job } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDisplayStatus } from '../../hooks/useDisplayStatus';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import { Row } from '../layout/Row';
import { Card } from '../ui/Card';
import { JobStatusBadge } from '../ui/JobStatusBadge';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { ReportFact } from './ReportFact';
import { ReportTimes } from './ReportTimes';
import { useEntryText } from './useEntryText';

const MAX_NAMED_TASKS = 3;

interface Props {
  job: Job & { isStartPending: boolean };
  companyName: string;
  /** Shown beside the status. */
  badges?: ReactNode;
}

export function ReportSummary({ job, companyName, badges }: Props): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const { formatClockTime, formatNames } = useFormat();
  const { formatLocation } = useEntryText(job.date);
  const status = useDisplayStatus()(job);
  const isStarted = job.startedAt !== null;
  const startLocation = { ...job, lat: job.startLat, lng: job.startLng };
  const undoneLabels = job.tasks
    .filter(task => !isDoneAtSignOff(task))
    .map(task => task.label);
  const undoneText =
    undoneLabels.length > MAX_NAMED_TASKS
      ? t('common:tasks.count', { count: undoneLabels.length })
      : undoneLabels.join(', ');
  return (
    <Card aria-label={t('summary.title')} style={styles.card}>
      <Row wrap justify="space-between">
        <Text variant="heading" headingLevel={2}>
          {t(isStarted ? 'common:tasks.progress' : 'common:tasks.count', {
            done: job.doneCount,
            count: job.taskCount,
          })}
        </Text>
        <Row wrap style={styles.badges}>
          <JobStatusBadge status={status} />
          {badges}
        </Row>
      </Row>
      <ProgressBar value={job.doneCount} max={job.taskCount} />
      {status === 'no_report' && (
        <Notice variant="warning" message={t('summary.noReport')} />
      )}
      <ReportTimes job={job} />
      <Row wrap gap="md" align="flex-start">
        <ReportFact
          icon="building"
          label={job.customerName}
          value={job.siteAddress || job.siteName}
        />
        <ReportFact
          icon="user-group"
          label={companyName}
          value={
            formatNames(job.workers.map(worker => worker.name)) ||
            t('summary.unassigned')
          }
        />
        <ReportFact
          icon="clock"
          label={t('summary.plannedStart')}
          value={!isStarted && job.startTime && formatClockTime(job.startTime)}
        />
        <ReportFact
          icon="location-dot"
          label={t('summary.startPlace')}
          value={
            isStarted &&
            !job.isStartPending &&
            formatLocation(startLocation, job.startedBy)
          }
        />
        <ReportFact
          icon="signature"
          label={t('summary.signedBy')}
          value={job.signature?.signerName}
        />
        <ReportFact
          icon="circle-minus"
          label={t('common:tasks.notDone')}
          value={status === 'completed' && undoneText}
          color="caution"
        />
        <ReportFact
          icon="note-sticky"
          label={t('summary.note')}
          value={job.note}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg },
  badges: { flexShrink: 1 },
});
