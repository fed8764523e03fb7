import { type JobSummary, needsTimeCheck } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../i18n/joinParts';
import type { ColorName } from '../../theme/colors';
import { SPACE } from '../../theme/metrics';
import type { SyncState } from '../../types/SyncState';
import { Row } from '../layout/Row';
import { type DisplayStatus, STATUS_STYLES } from '../ui/domainIcons';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface PlannedJob extends JobSummary {
  displayStatus: DisplayStatus;
  syncState: SyncState;
}

interface Props {
  job: PlannedJob;
  hideIcons?: boolean;
}

/** The status and marks of a job, lighter than badges so that a full week stays calm. */
export function JobStatusLine({ job, hideIcons }: Props): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const marks: { label: string; icon: IconName; color: ColorName }[] = [
    {
      ...STATUS_STYLES[job.displayStatus],
      label: joinParts(
        t(`common:jobStatus.${job.displayStatus}`),
        job.status === 'in_progress' && `${job.doneCount}/${job.taskCount}`,
      ),
    },
  ];
  if (needsTimeCheck(job)) {
    marks.push({
      label: t('timeCheck.title'),
      icon: 'stopwatch',
      color: 'caution',
    });
  }
  if (job.syncState !== 'synced') {
    marks.push({
      label: t(`common:syncState.${job.syncState}`),
      icon: 'cloud-arrow-up',
      color: job.syncState === 'failed' ? 'danger' : 'caution',
    });
  }
  return (
    <View style={styles.line}>
      {marks.map(({ label, icon, color }) => (
        <Row key={icon} gap="xs" style={styles.shrink}>
          {!hideIcons && <Icon name={icon} size={11} color={color} />}
          <Text
            variant="caption"
            weight="medium"
            color={color}
            style={styles.shrink}
          >
            {label}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    marginTop: SPACE.xs,
  },
  shrink: { flexShrink: 1 },
});
