import { ADDRESS_RADIUS_METRES } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const RING_RADIUS = 56;
const OUTER_RADII = [2, 3, 4, 5, 6].map(factor => factor * RING_RADIUS);

/** Stands in for a map: a pin, and the ring within which entries get the site's address. */
export function PositionDrawing(): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.surface }]}
    >
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line x1="0" x2="100%" y1="50%" y2="50%" stroke={colors.hairline} />
        <Line x1="50%" x2="50%" y1="0" y2="100%" stroke={colors.hairline} />
        {OUTER_RADII.map(radius => (
          <Circle
            key={radius}
            cx="50%"
            cy="50%"
            r={radius}
            fill="none"
            stroke={colors.hairline}
          />
        ))}
        <Circle
          cx="50%"
          cy="50%"
          r={RING_RADIUS}
          fill={colors.wash}
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeDasharray="4 5"
        />
      </Svg>
      <Icon name="location-dot" size={28} color="accent" />
      <Text variant="caption" color="ink" allowFontScaling={false}>
        {ADDRESS_RADIUS_METRES} m
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
