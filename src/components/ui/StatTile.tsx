import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SPACE } from '../../theme/metrics';
import { TYPE_SCALE } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** What two tiles side by side need to keep a full-size value on one line. */
const WINDOW_WIDTH_PER_CHARACTER = 26;

interface Props {
  label: string;
  value: string | number;
  color?: ColorName;
  /** A smaller value, for tiles inside a card. */
  compact?: boolean;
  onPress?: () => void;
}

/** A child of TileGrid. */
export function StatTile({
  label,
  value,
  color,
  compact,
  onPress,
}: Props): ReactNode {
  const style = [
    styles.tile,
    useHasLargeText() ? styles.line : styles.cell,
    { backgroundColor: useColors().surface },
  ];
  const isLong =
    String(value).length * WINDOW_WIDTH_PER_CHARACTER > useScaledWidth();
  const content = (
    <>
      <Text variant="caption">{label}</Text>
      <Text
        variant={compact ? 'label' : 'heading'}
        weight={compact ? 'medium' : 'semibold'}
        color={color}
        style={isLong && !compact && styles.longValue}
      >
        {value}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'space-between',
    paddingLeft: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
  },
  longValue: { fontSize: TYPE_SCALE.title.fontSize },
  cell: { flex: 1, alignSelf: 'stretch', paddingRight: SPACE.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingRight: SPACE.md,
  },
});
