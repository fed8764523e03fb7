import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { RADIUS, SPACE } from '../../theme/metrics';
import type { SyncState } from '../../types/SyncState';
import { Row } from '../layout/Row';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { JobStatusBadge } from '../ui/JobStatusBadge';
import { ProgressBar } from '../ui/ProgressBar';
import { SyncBadge } from '../ui/SyncBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  job: JobSummary;
  syncState: SyncState;
  onPress: () => void;
}

export function TodayJobCard({ job, syncState, onPress }: Props): ReactNode {
  const { t } = useTranslation(['cleaner', 'common']);
  const { today, formatDay, formatClockTime, formatDuration } = useFormat();
  const caption =
    job.status === 'completed'
      ? joinParts(
          job.customerName,
          formatDuration(job.minutes ?? 0),
          t(job.signatureId ? 'today.signed' : 'today.notSigned'),
        )
      : joinParts(job.customerName, job.siteAddress);
  const plannedStart = joinParts(
    job.date !== today && formatDay(job.date),
    job.startTime && formatClockTime(job.startTime),
  );

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <CardHeader
          leading={<Avatar icon="building" />}
          title={job.siteName}
          caption={caption}
        />
        <Row>
          <Row wrap style={styles.badges}>
            <JobStatusBadge status={job.status} />
            <SyncBadge state={syncState} />
            {job.status === 'scheduled' && plannedStart !== '' && (
              <Text variant="label">{plannedStart}</Text>
            )}
          </Row>
          <Text variant="label">
            {t('common:tasks.fraction', {
              done: job.doneCount,
              total: job.taskCount,
            })}
          </Text>
        </Row>
        <ProgressBar value={job.doneCount} max={job.taskCount} />
      </Touchable>
      {job.status === 'in_progress' && (
        <Button
          label={t('common:actions.continue')}
          aria-label={t('today.continueJob', { site: job.siteName })}
          onPress={onPress}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: {
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card - 1,
    outlineOffset: -2,
  },
  badges: { flex: 1 },
  action: { margin: SPACE.md, marginTop: 0 },
});
