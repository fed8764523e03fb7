import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Touchable } from './Touchable';

interface Props {
  /** Makes the whole card one control, so it must not contain another. */
  onPress?: () => void;
  /** Marks the card whose detail is open beside the list. */
  selected?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  onPress,
  selected,
  'aria-label': label,
  style,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    {
      backgroundColor: colors.card,
      borderColor: selected ? colors.accent : colors.hairline,
    },
    style,
  ];
  return onPress ? (
    <Touchable
      aria-label={label}
      aria-current={selected}
      onPress={onPress}
      style={cardStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View
      role={label ? 'group' : undefined}
      aria-label={label}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    outlineOffset: -2,
  },
});
