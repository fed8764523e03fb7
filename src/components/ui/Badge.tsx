import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon: IconName;
  iconSize?: number;
  color: ColorName;
}

export function Badge({ label, icon, iconSize = 12, color }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { borderColor: colors[color] }]}>
      <Icon name={icon} size={iconSize} color={color} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingLeft: SPACE.sm,
    paddingRight: 10,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
