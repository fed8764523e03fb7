import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ColorName } from '../../theme/colors';
import { SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { RowFrame } from './RowFrame';
import { Text } from './Text';

interface Props extends ComponentProps<typeof RowFrame> {
  title: string;
  caption?: string;
  /** The colour of the bar, and by default of `icon`. */
  color?: ColorName;
  /** Defaults to a chevron on a pressable row without `actions`. */
  icon?: IconName;
  iconColor?: ColorName;
  /** Before the icon: a short text such as a time, or a badge. */
  trailing?: ReactNode;
  /** Truncates the title and the caption. */
  numberOfLines?: number;
}

/** `children` go under the caption. */
export function BarRow({
  title,
  caption,
  color = 'accent',
  icon,
  iconColor = color,
  trailing,
  numberOfLines,
  children,
  ...frameProps
}: Props): ReactNode {
  const colors = useColors();
  const hasChevron = !icon && frameProps.onPress && !frameProps.actions;
  const hasLargeText = useHasLargeText();
  const trailingContent =
    typeof trailing === 'string' ? (
      <Text variant="caption">{trailing}</Text>
    ) : (
      trailing
    );

  return (
    <RowFrame {...frameProps}>
      <View style={[styles.bar, { backgroundColor: colors[color] }]} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={numberOfLines}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" numberOfLines={numberOfLines}>
            {caption}
          </Text>
        ) : null}
        {hasLargeText && (
          <View style={styles.trailingLine}>{trailingContent}</View>
        )}
        {children}
      </View>
      {!hasLargeText && trailingContent}
      {icon && <Icon name={icon} size={14} color={iconColor} />}
      {hasChevron && <Icon name="chevron-right" size={14} color="inkMuted" />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    width: 3,
    marginVertical: 6,
    borderRadius: SPACE.xs,
  },
  text: { flex: 1 },
  trailingLine: { flexDirection: 'row' },
});
