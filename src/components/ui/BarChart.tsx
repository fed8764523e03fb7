import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';

export interface Bar {
  key: string;
  value: number;
  /** Drawn as a track behind the bar. */
  target?: number;
  color?: ColorName;
  /** The bar in words, for screen readers and for the caption on hover or tap. */
  description: string;
}

interface Props {
  label: string;
  bars: readonly Bar[];
  startLabel: string;
  endLabel: string;
  height?: number;
}

export function BarChart({
  label,
  bars,
  startLabel,
  endLabel,
  height = 72,
}: Props): ReactNode {
  const colors = useColors();
  const [activeKey, setActiveKey] = useState<string>();
  const activeBar = bars.find(bar => bar.key === activeKey);
  const scale =
    height /
    Math.max(1, ...bars.map(bar => Math.max(bar.value, bar.target ?? 0)));
  return (
    <View role="group" aria-label={label} style={styles.chart}>
      <View style={[styles.bars, { height }]}>
        {bars.map(
          ({ key, value, target = 0, color = 'action', description }) => (
            <Pressable
              key={key}
              role="img"
              aria-label={description}
              tabIndex={-1}
              onPress={() => setActiveKey(key)}
              onHoverIn={() => setActiveKey(key)}
              onHoverOut={() => setActiveKey(undefined)}
              style={[
                styles.column,
                activeBar && key !== activeKey && styles.dimmed,
              ]}
            >
              <View
                style={[
                  styles.bar,
                  styles.track,
                  { height: target * scale, backgroundColor: colors.track },
                ]}
              />
              <View
                style={[
                  styles.bar,
                  { height: value * scale, backgroundColor: colors[color] },
                ]}
              />
            </Pressable>
          ),
        )}
      </View>
      <View aria-hidden style={styles.axis}>
        {activeBar ? (
          <Text variant="caption" color="ink" numberOfLines={1}>
            {activeBar.description}
          </Text>
        ) : (
          <>
            <Text variant="caption">{startLabel}</Text>
            <Text variant="caption">{endLabel}</Text>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  bars: { flexDirection: 'row' },
  column: { flex: 1, cursor: 'auto' },
  dimmed: { opacity: 0.45 },
  bar: {
    position: 'absolute',
    bottom: 0,
    left: '12%',
    right: '12%',
    borderRadius: SPACE.xs,
  },
  track: { minHeight: SPACE.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
