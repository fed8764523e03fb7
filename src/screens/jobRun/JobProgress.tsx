import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Row';
import { JobStatusBadge } from '../../components/ui/JobStatusBadge';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import type { JobView } from '../../data/jobs/jobTypes';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import { useEntryAddress } from './useEntryAddress';

/** This block does not scroll, so large text must leave room for the tasks. */
const MAX_FONT_SCALE = 1.3;

export function JobProgress({ job }: { job: JobView }): ReactNode {
  const { t } = useTranslation(['cleaner', 'common']);
  const { today, formatDay, formatClockTime, formatTimeOn } = useFormat();
  const startAddress = useEntryAddress({
    ...job,
    lat: job.startLat,
    isPending: job.isStartPending,
  });
  const caption = job.startedAt
    ? joinParts(
        t('job.started', { time: formatTimeOn(job.startedAt, today) }),
        startAddress,
      )
    : joinParts(
        formatDay(job.date, 'long'),
        job.startTime && formatClockTime(job.startTime),
      );

  return (
    <View>
      <Row wrap justify="space-between" gap="xs">
        <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('common:tasks.progress', {
            done: job.doneCount,
            count: job.taskCount,
          })}
        </Text>
        <JobStatusBadge status={job.status} />
      </Row>
      <Text
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.caption}
      >
        {caption}
      </Text>
      <ProgressBar value={job.doneCount} max={job.taskCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: 2, marginBottom: SPACE.sm },
});
