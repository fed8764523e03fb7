import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  'aria-label'?: string;
  onPress: () => void;
}

/** A small text action in a header band, such as "See all". */
export function SectionLink({ label, ...touchableProps }: Props): ReactNode {
  return (
    <Touchable {...touchableProps} style={styles.link}>
      <Text variant="caption" weight="medium" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    outlineOffset: -3,
  },
});
