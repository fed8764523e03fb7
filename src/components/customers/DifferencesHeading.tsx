import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { Row } from '../layout/Row';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  caption: string;
  badge?: ReactNode;
}

export function DifferencesHeading({
  title,
  caption,
  badge,
}: Props): ReactNode {
  return (
    <Row wrap style={styles.heading}>
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption">{caption}</Text>
      {badge}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: 0, paddingTop: SPACE.sm, paddingHorizontal: SPACE.xs },
  title: { flexShrink: 1 },
});
