import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import type { AreaRow, EventRow } from '../../types/FeedRow';
import { BarRow } from '../ui/BarRow';
import { Text } from '../ui/Text';
import { describeArea, describeEvent } from './describeRow';
import { getLatestEvent, isLate } from './feedRows';

export interface FeedRowHandlers {
  onOpenJob: (jobId: string) => void;
  onToggleArea: (key: string) => void;
}

interface Props extends FeedRowHandlers {
  row: EventRow | AreaRow;
}

// Rows are rebuilt for every event, so they are compared by value.
export const ActivityRow = memo(function ActivityRow({
  row,
  onOpenJob,
  onToggleArea,
}: Props): ReactNode {
  const { t } = useTranslation(['portal', 'common']);
  const format = useFormat();
  const isArea = row.type === 'area';
  const isNested = !isArea && row.isNested;
  const event = getLatestEvent(row);
  const lateEvent = (isArea ? row.events : [event]).find(isLate);
  const description = isArea
    ? describeArea(row, t, format)
    : describeEvent(event, t, format);
  return (
    <BarRow
      {...description}
      trailing={format.formatTimeOn(event.at, row.date)}
      numberOfLines={2}
      aria-expanded={isArea ? row.isExpanded : undefined}
      onPress={() => (isArea ? onToggleArea(row.key) : onOpenJob(event.jobId))}
      style={isNested && styles.nested}
    >
      {lateEvent && (
        <Text variant="caption">
          {t('feed.receivedLater', {
            time: format.formatTimeOn(lateEvent.receivedAt, row.date),
          })}
        </Text>
      )}
    </BarRow>
  );
}, isEqual);

const styles = StyleSheet.create({
  nested: { marginLeft: SPACE.xl },
});
