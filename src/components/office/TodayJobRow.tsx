import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import { BarRow } from '../ui/BarRow';
import { STATUS_STYLES } from '../ui/domainIcons';
import { ProgressBar } from '../ui/ProgressBar';

interface Props {
  job: JobSummary;
  now: number;
  onPress: () => void;
}

export function TodayJobRow({ job, now, onPress }: Props): ReactNode {
  const { t } = useTranslation(['office', 'common']);
  const { formatClockTime, formatTimeAgo, formatTimeOn, today } = useFormat();
  const { status, doneCount, taskCount, finishedAt, lastEntryAt, startTime } =
    job;
  const isRunning = status === 'in_progress';
  const firstNames = job.workers.map(({ name }) => name.split(' ')[0]);
  const hasWarning =
    firstNames.length === 0 ||
    (status === 'completed' && doneCount < taskCount);

  function formatLatestTime(): string | null {
    if (finishedAt) {
      return formatTimeOn(finishedAt, today);
    }
    return lastEntryAt
      ? formatTimeAgo(lastEntryAt, now)
      : startTime && formatClockTime(startTime);
  }

  return (
    <BarRow
      title={job.siteName}
      caption={joinParts(
        status === 'scheduled'
          ? t('common:tasks.count', { count: taskCount })
          : t('common:tasks.fraction', { done: doneCount, total: taskCount }),
        firstNames.join(', ') || t('home.noWorker'),
        isRunning && formatLatestTime(),
      )}
      color={hasWarning ? 'caution' : STATUS_STYLES[status].color}
      trailing={!isRunning && formatLatestTime()}
      numberOfLines={2}
      onPress={onPress}
    >
      {isRunning && (
        <View style={styles.progress}>
          <ProgressBar value={doneCount} max={taskCount} />
        </View>
      )}
    </BarRow>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: 6, marginBottom: SPACE.xs },
});
