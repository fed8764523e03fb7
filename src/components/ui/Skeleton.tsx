import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

interface Props {
  count?: number;
  /** The height of the row or card that each block stands for. */
  height?: number;
}

export function Skeleton({ count = 4, height = SIZE.row }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const lineColor = { backgroundColor: colors.hairline };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('state.loading')}
      style={styles.list}
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.block, { height, backgroundColor: colors.surface }]}
        >
          <View style={[styles.titleLine, lineColor]} />
          <View style={[styles.captionLine, lineColor]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  block: {
    gap: SPACE.sm,
    padding: 14,
    borderRadius: RADIUS.row,
    overflow: 'hidden',
  },
  titleLine: { width: '45%', height: 12, borderRadius: RADIUS.pill },
  captionLine: { width: '28%', height: 8, borderRadius: RADIUS.pill },
});
