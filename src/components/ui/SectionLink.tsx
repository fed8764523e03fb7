import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  'aria-label'?: string;
  'aria-expanded'?: boolean;
  onPress: () => void;
}

/** A small text action in a header band, such as "See all". */
export function SectionLink({
  label,
  icon,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable {...touchableProps} style={styles.link}>
      <Text variant="caption" weight="medium" color="accent">
        {label}
      </Text>
      {icon && <Icon name={icon} size={10} color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    outlineOffset: -3,
  },
});
