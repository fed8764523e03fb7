import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { BarRow } from '../ui/BarRow';
import { STATUS_STYLES } from '../ui/domainIcons';

const WARNING_STYLE = {
  icon: 'triangle-exclamation',
  color: 'caution',
} as const;

interface Props {
  job: JobSummary;
  warning?: string;
  onPress?: () => void;
}

export function WorkerJobRow({ job, warning, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPlannedStart } = useFormat();
  const caption =
    job.status === 'in_progress'
      ? joinParts(
          t('jobStatus.in_progress'),
          t('tasks.progress', { done: job.doneCount, count: job.taskCount }),
        )
      : formatPlannedStart(job);
  return (
    <BarRow
      title={job.siteName}
      caption={joinParts(caption, warning)}
      numberOfLines={2}
      onPress={onPress}
      {...(warning ? WARNING_STYLE : STATUS_STYLES[job.status])}
    />
  );
}
