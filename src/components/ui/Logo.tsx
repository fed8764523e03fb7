import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';

type Segment = readonly [x1: number, y1: number, x2: number, y2: number];

const GRID_SIZE = 32;
const STROKE_WIDTH = 2.2;
const SEGMENTS: Segment[] = [
  [16, 7, 12, 11.2],
  [16, 7, 20, 11.2],
  [16, 12.4, 9.5, 18.4],
  [16, 12.4, 22.5, 18.4],
  [16, 18.4, 16, 24],
  [8, 24, 24, 24],
];

function getSegmentStyle([x1, y1, x2, y2]: Segment, scale: number): ViewStyle {
  const length = Math.hypot(x2 - x1, y2 - y1) + STROKE_WIDTH;
  return {
    position: 'absolute',
    left: ((x1 + x2 - length) / 2) * scale,
    top: ((y1 + y2 - STROKE_WIDTH) / 2) * scale,
    width: length * scale,
    height: STROKE_WIDTH * scale,
    borderRadius: STROKE_WIDTH * scale,
    transform: [{ rotate: `${Math.atan2(y2 - y1, x2 - x1)}rad` }],
  };
}

interface Props {
  size?: number;
  hideName?: boolean;
}

/** Drawn with views, which keeps the SVG library out of a customer's download. */
export function Logo({ size = GRID_SIZE, hideName }: Props): ReactNode {
  const colors = useColors();
  const scale = size / GRID_SIZE;
  return (
    <View style={styles.logo}>
      <View
        style={{
          width: size,
          height: size,
          borderRadius: 9 * scale,
          backgroundColor: colors.action,
        }}
      >
        {SEGMENTS.map(segment => (
          <View
            key={segment.join()}
            style={[
              getSegmentStyle(segment, scale),
              { backgroundColor: colors.onAction },
            ]}
          />
        ))}
      </View>
      {!hideName && (
        <Text
          variant={size > GRID_SIZE ? 'heading' : 'title'}
          weight="semibold"
          allowFontScaling={false}
        >
          Spruceline
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
