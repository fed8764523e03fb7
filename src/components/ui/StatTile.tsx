import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string | number;
  color?: ColorName;
  /** A smaller value, for tiles inside a card. */
  compact?: boolean;
  onPress?: () => void;
}

/** Tiles share the width of their Row equally. */
export function StatTile({
  label,
  value,
  color,
  compact,
  onPress,
}: Props): ReactNode {
  const style = [styles.tile, { backgroundColor: useColors().surface }];
  const content = (
    <>
      <Text variant="caption">{label}</Text>
      <Text
        variant={compact ? 'label' : 'heading'}
        weight={compact ? 'medium' : 'semibold'}
        color={color}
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
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
  },
});
