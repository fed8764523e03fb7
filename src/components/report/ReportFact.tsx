import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/Row';
import { Avatar } from '../ui/Avatar';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  label: string;
  /** An empty value hides the fact. */
  value: string | false | null | undefined;
}

export function ReportFact({ icon, label, value }: Props): ReactNode {
  if (!value) {
    return null;
  }
  return (
    <Row accessible gap="md" align="flex-start" style={styles.fact}>
      <Avatar icon={icon} size={36} />
      <View style={styles.text}>
        <Text variant="caption">{label}</Text>
        <Text>{value}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  text: { flex: 1 },
});
