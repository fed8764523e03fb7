import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsExtraWide } from '../../hooks/useIsExtraWide';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { STATUS_STYLES } from '../ui/domainIcons';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { JobStatusLine, type PlannedJob } from './JobStatusLine';
import { WorkerNames } from './WorkerNames';

interface Props {
  job: PlannedJob;
  onPress: () => void;
}

export function WeekJobTile({ job, onPress }: Props): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const { formatClockTime, formatNames, formatPlannedStart } = useFormat();
  const colors = useColors();
  const isCancelled = job.status === 'cancelled';
  const { icon, color } = STATUS_STYLES[job.displayStatus];
  // The longest status word needs a compact tile's whole width, so its icon moves up.
  const isCompact = !useIsExtraWide();
  return (
    <Touchable
      aria-label={joinParts(
        job.siteName,
        job.customerName,
        formatPlannedStart(job),
        formatNames(job.workers.map(worker => worker.name)) ||
          t('jobs.unassigned'),
        t(`common:jobStatus.${job.displayStatus}`),
      )}
      onPress={onPress}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        { backgroundColor: colors.surface },
      ]}
    >
      <View style={[styles.bar, { backgroundColor: colors[color] }]} />
      <View style={styles.fill}>
        <Row gap="xs">
          <Text variant="caption" style={styles.fill}>
            {job.startTime ? formatClockTime(job.startTime) : t('form.anyTime')}
          </Text>
          {job.repeatId && <Icon name="repeat" size={10} color="inkMuted" />}
          {isCompact && <Icon name={icon} size={11} color={color} />}
        </Row>
        <Text
          variant="label"
          color={isCancelled ? 'inkMuted' : 'ink'}
          numberOfLines={2}
          style={isCancelled && styles.cancelled}
        >
          {job.siteName}
        </Text>
        {job.customerName !== job.siteName && (
          <Text variant="caption" numberOfLines={1}>
            {job.customerName}
          </Text>
        )}
        <WorkerNames workers={job.workers} />
        <View style={styles.status}>
          <JobStatusLine job={job} hideIcons={isCompact} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: 10,
    borderRadius: RADIUS.tile,
    outlineOffset: -2,
  },
  compactTile: { gap: 6, paddingLeft: 0, paddingRight: SPACE.xs },
  bar: { width: 3, borderRadius: SPACE.xs },
  fill: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  status: { marginTop: 'auto' },
});
