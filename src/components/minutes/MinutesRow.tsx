import type { CustomerTotal, MinutesTotal } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { RowFrame } from '../ui/RowFrame';
import { Text } from '../ui/Text';

export const COLUMN_WIDTHS = { jobCount: 56, minutes: 64, workerMinutes: 80 };
export type TableColumn = keyof typeof COLUMN_WIDTHS;

/** A worker's or a customer's total. */
export type TableTotal = MinutesTotal & Partial<CustomerTotal>;

interface Props {
  total: TableTotal;
  /** Without columns, the figures go into a caption. */
  columns: TableColumn[];
  maxMinutes: number;
  onPress: () => void;
}

export function MinutesRow({
  total,
  columns,
  maxMinutes,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { formatDuration, formatNumber } = useFormat();
  const { name, minutes, jobCount, workerMinutes = minutes } = total;
  const figures = joinParts(
    t('table.jobsText', { count: jobCount }),
    t('common:time.minutes', { minutes: formatNumber(minutes) }),
    workerMinutes !== minutes &&
      t('table.workerMinutesText', { minutes: formatNumber(workerMinutes) }),
  );
  return (
    <RowFrame
      aria-label={joinParts(name, formatDuration(minutes), figures)}
      onPress={onPress}
    >
      <Column gap="xs" style={styles.summary}>
        <Row align="flex-start">
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="label">{formatDuration(minutes)}</Text>
        </Row>
        <ProgressBar value={minutes} max={maxMinutes} />
        {columns.length === 0 && <Text variant="caption">{figures}</Text>}
      </Column>
      {columns.map(column => (
        <Text
          key={column}
          align="right"
          style={{ width: COLUMN_WIDTHS[column] }}
        >
          {formatNumber(total[column] ?? 0)}
        </Text>
      ))}
      <Icon name="chevron-right" size={14} color="inkMuted" />
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingVertical: 2 },
  name: { flex: 1 },
});
