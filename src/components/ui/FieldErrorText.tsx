import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACE } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="circle-exclamation" size={12} color="danger" />
      <Text
        role="alert"
        variant="caption"
        color="danger"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACE.xs },
  message: { flex: 1 },
});
