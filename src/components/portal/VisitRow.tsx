import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { BarRow } from '../ui/BarRow';
import { STATUS_STYLES, type DisplayStatus } from '../ui/domainIcons';

interface Props {
  job: JobSummary;
  status?: DisplayStatus;
  selected?: boolean;
  actions?: ReactNode;
  onOpenJob: (jobId: string) => void;
}

export function VisitRow({
  job,
  status = job.status,
  onOpenJob,
  ...rowProps
}: Props): ReactNode {
  const { t } = useTranslation(['portal', 'common']);
  const format = useFormat();
  const notDoneCount = job.taskCount - job.doneCount;
  const isIncomplete = status === 'completed' && notDoneCount > 0;
  const fraction = t('common:tasks.fraction', {
    done: job.doneCount,
    total: job.taskCount,
  });
  const signOff = t(job.signatureId ? 'job.signed' : 'job.notSigned');
  const statusText = t(`common:jobStatus.${status}`);
  const details: Record<DisplayStatus, string> = {
    scheduled: t('common:tasks.count', { count: job.taskCount }),
    in_progress: joinParts(statusText, fraction),
    completed: joinParts(
      fraction,
      isIncomplete ? t('job.notDone', { count: notDoneCount }) : signOff,
    ),
    cancelled: statusText,
    no_report: statusText,
  };
  const { color, icon } = STATUS_STYLES[status];
  return (
    <BarRow
      {...rowProps}
      title={job.siteName}
      caption={joinParts(
        job.finishedAt
          ? `${format.formatDay(job.date)} ${format.formatTime(job.finishedAt)}`
          : format.formatPlannedStart(job),
        details[status],
      )}
      color={isIncomplete ? 'caution' : color}
      icon={
        status === 'in_progress' || status === 'no_report' ? icon : undefined
      }
      numberOfLines={2}
      onPress={() => onOpenJob(job.id)}
    />
  );
}
