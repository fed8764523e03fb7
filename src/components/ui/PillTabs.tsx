import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { Chip, type ChipOption } from './Chip';

interface Props<Value> {
  /** The accessible name of the tab list. */
  label?: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function PillTabs<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="tab"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 0, minHeight: 44, margin: -SPACE.xs },
});
