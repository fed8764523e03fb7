import type { UnsyncedEntry } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ShowMore } from './ShowMore';

const PREVIEW_COUNT = 3;

const ENTRY_ICONS: Record<UnsyncedEntry['type'], IconName> = {
  start: 'play',
  task_done: 'check',
  task_undone: 'minus',
  irregularity: 'triangle-exclamation',
  signature: 'signature',
  skip: 'flag-checkered',
  edit: 'pen',
};

interface Props {
  entries: UnsyncedEntry[];
  /** An entry of another day shows its date. */
  date: string;
}

export function UnsyncedEntries({ entries, date }: Props): ReactNode {
  const { t } = useTranslation('office');
  const colors = useColors();
  const { formatTimeOn } = useFormat();
  return (
    <View style={[styles.box, { backgroundColor: colors.card }]}>
      <Text variant="caption" style={styles.entry}>
        {t('problem.entryCount', { count: entries.length })}
      </Text>
      <ShowMore
        items={entries}
        initialCount={PREVIEW_COUNT}
        renderItem={({ type, text, at }, index) => (
          <Row key={index} style={styles.entry}>
            <Icon name={ENTRY_ICONS[type]} size={12} color="inkMuted" />
            <Text style={styles.text}>
              {t(`problem.entry.${type}`, { text })}
            </Text>
            <Text variant="caption">{formatTimeOn(at, date)}</Text>
          </Row>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  entry: { paddingVertical: SPACE.xs },
  text: { flex: 1 },
});
