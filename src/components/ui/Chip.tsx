import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props {
  label: string;
  icon?: IconName;
  selected?: boolean;
  disabled?: boolean;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  onPress: () => void;
}

/** A 36 high pill in a 44 high target, whose padding also spaces neighbouring chips. */
export function Chip({
  label,
  icon,
  selected = false,
  disabled,
  role = 'button',
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  const color = selected ? 'onAction' : 'ink';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={
        role === 'radio' || role === 'checkbox' ? selected : undefined
      }
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View
        style={[
          styles.pill,
          selected
            ? { backgroundColor: colors.action, borderColor: colors.action }
            : { borderColor: colors.hairline },
        ]}
      >
        {icon && <Icon name={icon} size={13} color={color} />}
        <Text color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    outlineOffset: -2,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 48,
    minHeight: SIZE.touch - 2 * SPACE.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontSize: 13 },
  disabled: { opacity: 0.45 },
});
