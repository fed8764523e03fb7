import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Wraps chips, and aligns their visible edges with the surrounding content. */
export function ChipGroup({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.group, style]} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
});
