import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Avatar } from './Avatar';
import { Text } from './Text';

const LONG_NAME_LENGTH = 40;

interface Props {
  name: string;
  caption: string;
  action?: ReactNode;
  /** Badges under the caption. */
  children?: ReactNode;
}

export function ProfileHeader({
  name,
  caption,
  action,
  children,
}: Props): ReactNode {
  return (
    <Row gap="md">
      <Avatar name={name} size={64} />
      <Column gap="xs" style={styles.text}>
        <Text
          variant={name.length > LONG_NAME_LENGTH ? 'label' : 'heading'}
          headingLevel={2}
          numberOfLines={4}
        >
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
