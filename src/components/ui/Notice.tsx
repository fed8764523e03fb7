import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  info: { icon: 'circle-info', color: 'info' },
  success: { icon: 'circle-check', color: 'accent' },
  warning: { icon: 'triangle-exclamation', color: 'caution' },
  error: { icon: 'circle-exclamation', color: 'danger' },
} as const;

interface Props {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  variant = 'info',
  icon = VARIANTS[variant].icon,
  title,
  message,
  action,
}: Props): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const isError = variant === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors.surface }]}>
      <View
        accessible
        role={isError ? 'alert' : undefined}
        style={[styles.content, hasLargeText && styles.fullLine]}
      >
        <Icon name={icon} color={VARIANTS[variant].color} />
        <View style={styles.text}>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text color={title ? 'inkMuted' : 'ink'}>{message}</Text>
        </View>
      </View>
      {action && <Button compact variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.row,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: 'row',
    gap: SPACE.md,
    padding: 14,
  },
  fullLine: { flexBasis: '100%' },
  text: { flex: 1 },
});
