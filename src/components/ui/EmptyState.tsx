import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { Avatar } from './Avatar';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  headingLevel?: 1;
  message?: string;
  action?: ComponentProps<typeof Button>;
  /** Smaller, for use inside a card. */
  compact?: boolean;
  /** Further actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  headingLevel,
  message,
  action,
  compact,
  children,
}: Props): ReactNode {
  return (
    <View style={[styles.state, compact && styles.compact]}>
      <Avatar icon={icon} size={compact ? 40 : 64} />
      <View style={styles.text}>
        <Text
          variant={compact ? 'label' : 'title'}
          headingLevel={headingLevel}
          align="center"
        >
          {title}
        </Text>
        {message ? (
          <Text
            variant={compact ? 'caption' : 'body'}
            color="inkMuted"
            align="center"
          >
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button compact={compact} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 48,
  },
  compact: { gap: SPACE.sm, paddingVertical: SPACE.lg },
  text: { gap: SPACE.xs, width: '100%', maxWidth: 380 },
});
