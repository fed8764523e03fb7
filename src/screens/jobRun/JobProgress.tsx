import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Row';
import { JobStatusBadge } from '../../components/ui/JobStatusBadge';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import { useJobFields } from './JobStore';
import { useEntryAddress } from './useEntryAddress';

/** This block does not scroll, so large text must leave room for the tasks. */
const MAX_FONT_SCALE = 1.3;

function DoneCount(): ReactNode {
  const { t } = useTranslation();
  const { doneCount, taskCount } = useJobFields('doneCount', 'taskCount');
  return (
    <Text
      variant="heading"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.count}
    >
      {t('tasks.progress', { done: doneCount, count: taskCount })}
    </Text>
  );
}

function DoneBar(): ReactNode {
  const { doneCount, taskCount } = useJobFields('doneCount', 'taskCount');
  return <ProgressBar value={doneCount} max={taskCount} />;
}

export function JobProgress(): ReactNode {
  const { t } = useTranslation('cleaner');
  const { today, formatDay, formatClockTime, formatTimeOn } = useFormat();
  const job = useJobFields('status', 'date', 'startTime', 'startedAt');
  const start = useJobFields(
    'address',
    'siteProximity',
    'startLat',
    'isStartPending',
  );
  const formatEntryAddress = useEntryAddress();
  const caption = job.startedAt
    ? joinParts(
        t('job.started', { time: formatTimeOn(job.startedAt, today) }),
        formatEntryAddress({
          ...start,
          lat: start.startLat,
          isPending: start.isStartPending,
        }),
      )
    : joinParts(
        formatDay(job.date, 'long'),
        job.startTime && formatClockTime(job.startTime),
      );

  return (
    <View>
      <Row gap="xs">
        <DoneCount />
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
      <DoneBar />
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
  caption: { marginTop: 2, marginBottom: SPACE.sm },
});
