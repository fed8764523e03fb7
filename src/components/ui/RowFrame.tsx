import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Touchable } from './Touchable';

interface Props extends Partial<ComponentProps<typeof Touchable>> {
  /** Controls at the right end. They are siblings of the row's own target. */
  actions?: ReactNode;
}

/** The filled, rounded ground of a row, pressable if it has `onPress`. */
export function RowFrame({
  actions,
  onPress,
  style,
  children,
  ...touchableProps
}: Props): ReactNode {
  const colors = useColors();
  const contentStyle = [
    styles.content,
    Boolean(actions) && styles.beforeActions,
  ];
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }, style]}>
      {onPress ? (
        <Touchable {...touchableProps} onPress={onPress} style={contentStyle}>
          {children}
        </Touchable>
      ) : (
        <View testID={touchableProps.testID} style={contentStyle}>
          {children}
        </View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', borderRadius: RADIUS.row },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingLeft: 14,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.row,
    outlineOffset: -2,
  },
  beforeActions: { paddingRight: SPACE.xs },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '60%' },
});
