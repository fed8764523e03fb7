import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { Text } from './Text';

interface Props {
  /** Usually an Avatar. */
  leading?: ReactNode;
  title: string;
  caption?: string;
  headingLevel?: 2 | 3;
  trailing?: ReactNode;
}

export function CardHeader({
  leading,
  title,
  caption,
  headingLevel,
  trailing,
}: Props): ReactNode {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <Text variant="title" headingLevel={headingLevel} numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" numberOfLines={3}>
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
