import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { Row } from '../layout/Row';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  color?: ColorName;
  text: string;
}

export function IconLine({ icon, color = 'accent', text }: Props): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} color={color} />
      <Text style={styles.text}>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
