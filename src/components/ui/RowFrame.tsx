import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Touchable } from './Touchable';

interface Props extends Partial<ComponentProps<typeof Touchable>> {
  /** Controls at the right end. They are siblings of the row's own target. */
  actions?: ReactNode;
  /** Marks the row whose detail is open beside the list. */
  selected?: boolean;
}

/** The filled, rounded ground of a row, pressable if it has `onPress`. */
export function RowFrame({
  actions,
  selected,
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
        <Touchable
          {...touchableProps}
          aria-current={selected}
          onPress={onPress}
          style={contentStyle}
        >
          {children}
        </Touchable>
      ) : (
        <View testID={touchableProps.testID} style={contentStyle}>
          {children}
        </View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
      {selected && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.selection,
            { borderColor: colors.accent },
          ]}
        />
      )}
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
  selection: {
    borderWidth: 1.5,
    borderRadius: RADIUS.row,
    pointerEvents: 'none',
  },
  beforeActions: { paddingRight: SPACE.xs },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '60%' },
});
