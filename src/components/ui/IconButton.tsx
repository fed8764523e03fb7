import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { fill: 'surface', glyph: 'ink' },
  primary: { fill: 'action', glyph: 'onAction' },
  plain: { fill: 'transparent', glyph: 'accent' },
} satisfies Record<string, Record<'fill' | 'glyph', ColorName>>;

const MAX_COUNT = 99;

interface Props {
  icon: IconName;
  /** The accessible name. It should mention `count`. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** Shown in a bubble when above 0. */
  count?: number;
  countColor?: ColorName;
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = VARIANTS[variant].glyph,
  count = 0,
  countColor = 'danger',
  loading,
  disabled,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.frame, disabled && styles.disabled]}>
      <Touchable
        aria-label={label}
        aria-busy={loading}
        disabled={disabled || loading}
        onPress={onPress}
        style={[
          styles.frame,
          styles.button,
          { backgroundColor: colors[VARIANTS[variant].fill] },
        ]}
      >
        {loading ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon name={icon} color={color} />
        )}
      </Touchable>
      {count > 0 && (
        <View
          aria-hidden
          style={[styles.bubble, { backgroundColor: colors[countColor] }]}
        >
          <Text
            variant="caption"
            weight="semibold"
            color="canvas"
            align="center"
            allowFontScaling={false}
          >
            {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE.touch, height: SIZE.touch },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.45 },
  bubble: {
    position: 'absolute',
    top: -2,
    right: -4,
    minWidth: 20,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
