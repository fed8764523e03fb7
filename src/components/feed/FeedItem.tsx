import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import type { FeedRow } from '../../types/FeedRow';
import { Row } from '../layout/Row';
import { Text } from '../ui/Text';
import { ActivityRow, type FeedRowHandlers } from './ActivityRow';

export function FeedItem({
  row,
  ...handlers
}: FeedRowHandlers & { row: FeedRow }): ReactNode {
  const { t } = useTranslation('portal');
  const colors = useColors();
  const { formatDay } = useFormat();
  switch (row.type) {
    case 'heading':
      return (
        <Text
          variant="caption"
          headingLevel={2}
          numberOfLines={2}
          style={styles.label}
        >
          {joinParts(formatDay(row.date, 'long'), row.siteName)}
        </Text>
      );
    case 'lastVisit':
      return (
        <Row gap="md" style={styles.label}>
          <Text variant="caption" color="accent">
            {t('feed.lastVisit')}
          </Text>
          <View style={[styles.line, { backgroundColor: colors.accent }]} />
        </Row>
      );
    default:
      return <ActivityRow row={row} {...handlers} />;
  }
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
  line: { flex: 1, height: 1, opacity: 0.4 },
});
