import { useNavigation } from '@react-navigation/native';
import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';

export function AttentionJobRow({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const { formatDuration, formatNames, formatPlannedStart } = useFormat();
  return (
    <BarRow
      title={job.siteName}
      caption={joinParts(
        formatPlannedStart(job),
        job.minutes !== null && formatDuration(job.minutes),
        formatNames(job.workers.map(worker => worker.name)) ||
          t('home.noWorker'),
      )}
      color="caution"

      numberOfLines={2}
      onPress={() => navigation.navigate('Report', { jobId: job.id })}
    />
  );
}
