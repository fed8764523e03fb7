import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  text: string;
}

/** Renders nothing for an empty `text`. */
export function LabelledText({ label, text }: Props): ReactNode {
  return (
    text !== '' && (
      <View style={styles.block}>
        <Text variant="caption">{label}</Text>
        <Text selectable>{text}</Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  block: { gap: 2, padding: SPACE.xs },
});
