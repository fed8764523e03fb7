import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';

interface Props {
  name: string;
  caption: string;
  action?: ReactNode;
  /** Badges under the caption. */
  children?: ReactNode;
}

export function PersonHeader({
  name,
  caption,
  action,
  children,
}: Props): ReactNode {
  return (
    <Row gap="md">
      <Avatar name={name} size={64} />
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" headingLevel={2}>
          {name}
        </Text>
        <Text variant="caption">{caption}</Text>
        {children}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
