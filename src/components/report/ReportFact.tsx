import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  color?: ColorName;
  label: string;
  /** An empty value hides the fact. */
  value: string | false | null | undefined;
}

export function ReportFact({
  icon,
  color = 'accent',
  label,
  value,
}: Props): ReactNode {
  const colors = useColors();
  if (!value) {
    return null;
  }
  return (
    <Row accessible gap="md" align="flex-start" style={styles.fact}>
      <View style={[styles.iconFrame, { backgroundColor: colors.surface }]}>
        <Icon name={icon} size={14} color={color} />
      </View>
      <View style={styles.text}>
        <Text variant="caption">{label}</Text>
        <Text>{value}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  iconFrame: { padding: 9, borderRadius: RADIUS.pill },
  text: { flex: 1 },
});
