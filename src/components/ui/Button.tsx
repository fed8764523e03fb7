import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'action', border: 'action', text: 'onAction' },
  danger: { fill: 'dangerAction', border: 'dangerAction', text: 'onAction' },
  outline: { fill: 'transparent', border: 'fieldEdge', text: 'ink' },
  text: { fill: 'transparent', border: 'transparent', text: 'accent' },
  dangerText: { fill: 'transparent', border: 'transparent', text: 'danger' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** 44 high instead of 52. */
  compact?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact,
  icon,
  iconColor,
  loading,
  disabled,
  'aria-label': accessibleName,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const { fill, border, text } = VARIANTS[variant];
  const isFilled = fill !== 'transparent';
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        compact && styles.compact,
        disabled && styles.disabled,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={14} color={iconColor ?? text} />
      )}
      <Text
        variant={isFilled && !compact ? 'title' : 'label'}
        weight={isFilled ? 'semibold' : 'medium'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: SIZE.touch, paddingHorizontal: SPACE.lg },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
