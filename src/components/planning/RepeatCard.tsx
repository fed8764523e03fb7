import { findNextOccurrence, type Repeat } from '@spruceline/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import type { SyncState } from '../../types/SyncState';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { TileGrid } from '../layout/TileGrid';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { Icon } from '../ui/Icon';
import { StatTile } from '../ui/StatTile';
import { SyncBadge } from '../ui/SyncBadge';
import { Text } from '../ui/Text';
import { useRecurrenceText } from './useRecurrenceText';
import { WorkerNames } from './WorkerNames';

interface Props extends ComponentProps<typeof WorkerNames> {
  repeat: Repeat;
  syncState: SyncState;
  onPress: () => void;
}

export function RepeatCard({
  repeat,
  workers,
  syncState,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation('planning');
  const { formatClockTime, formatDay, today } = useFormat();
  const formatRecurrence = useRecurrenceText();
  const { pausedBy, startTime, endDate } = repeat;
  const nextDate = pausedBy ? null : findNextOccurrence(repeat, today);
  return (
    <Card onPress={onPress} style={styles.grow}>
      <CardHeader
        leading={<Avatar icon="repeat" />}
        title={repeat.siteName}
        caption={repeat.customerName}
        trailing={<Icon name="chevron-right" size={14} color="inkMuted" />}
      />
      <Column gap="xs" style={styles.grow}>
        <Text variant="label">
          {joinParts(
            formatRecurrence(repeat),
            startTime && formatClockTime(startTime),
          )}
        </Text>
        <WorkerNames workers={workers} />
      </Column>
      {(pausedBy !== null || syncState !== 'synced') && (
        <Row wrap>
          {pausedBy && (
            <Badge
              icon="pause"
              color="caution"
              label={t(`repeat.pausedBy.${pausedBy}`)}
            />
          )}
          <SyncBadge state={syncState} />
        </Row>
      )}
      <TileGrid>
        <StatTile
          compact
          label={t('repeat.next')}
          value={nextDate ? formatDay(nextDate) : t('repeat.noNext')}
        />
        <StatTile compact label={t('form.tasks')} value={repeat.tasks.length} />
        <StatTile
          compact
          label={t('form.endDate')}
          value={endDate ? formatDay(endDate) : t('form.noEnd')}
        />
      </TileGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
