import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

interface Props {
  value: number;
  max: number;
  /** The accessible name. Omit it where adjacent text states the same figures. */
  label?: string;
  color?: ColorName;
}

export function ProgressBar({
  value,
  max,
  label,
  color = 'accent',
}: Props): ReactNode {
  const colors = useColors();
  const percent = max > 0 ? (100 * value) / max : 0;
  return (
    <View
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: 2, overflow: 'hidden' },
});
