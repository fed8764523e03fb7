import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  /** Shown as initials unless `icon` is given. */
  name?: string;
  icon?: IconName;
  size?: number;
}

function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

export function Avatar({ name = '', icon, size = 40 }: Props): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.wash },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.38)} color="accent" />
      ) : (
        <Text
          variant={size > 48 ? 'heading' : 'label'}
          weight="semibold"
          color="accent"
          allowFontScaling={false}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
