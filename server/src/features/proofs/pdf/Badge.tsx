import { StyleSheet, Text } from '@react-pdf/renderer';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  color: string;
}

export function Badge({ label, color }: Props): ReactNode {
  return (
    <Text style={[styles.badge, { color, borderColor: color }]}>{label}</Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 8,
    paddingTop: 2.5,
    paddingBottom: 1.5,
    borderWidth: 0.75,
    borderRadius: 9,
    fontSize: 8,
    fontWeight: 600,
  },
});
