import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import { STATUS_STYLES } from '../../components/ui/domainIcons';
import { SectionCard } from '../../components/ui/SectionCard';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';

interface Props {
  date: string;
  jobs: JobSummary[];
  onOpenJob: (job: JobSummary) => void;
}

export function UpcomingDayCard({ date, jobs, onOpenJob }: Props): ReactNode {
  const { t } = useTranslation(['cleaner', 'common']);
  const { formatDay, formatClockTime } = useFormat();
  return (
    <SectionCard title={formatDay(date, 'long')} icon="calendar-day">
      {jobs.map(job => (
        <BarRow
          key={job.id}
          title={job.siteName}
          caption={joinParts(
            job.status !== 'scheduled' && t(`common:jobStatus.${job.status}`),
            job.customerName,
            t('common:tasks.count', { count: job.taskCount }),
          )}
          numberOfLines={2}
          color={STATUS_STYLES[job.status].color}
          trailing={job.startTime && formatClockTime(job.startTime)}
          onPress={() => onOpenJob(job)}
        />
      ))}
    </SectionCard>
  );
}
