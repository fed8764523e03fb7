import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { FieldErrorText } from './FieldErrorText';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="caption">{label}</Text>}
      {children}
      {error ? (
        <FieldErrorText message={error} />
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm, maxWidth: '100%' },
});
