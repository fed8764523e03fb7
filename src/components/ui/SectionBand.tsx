import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SectionBandProps {
  title: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Muted text at the right, such as "3/4". */
  caption?: string;
  /** A control at the right end: a SectionLink or a plain IconButton. */
  action?: ReactNode;
  /** With `onToggle`, makes the band fold its card. */
  expanded?: boolean;
  onToggle?: () => void;
}

export function SectionBand({
  title,
  icon,
  iconColor,
  caption,
  action,
  expanded,
  onToggle,
}: SectionBandProps): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const contentStyle = [
    styles.content,
    hasLargeText && styles.largeContent,
    Boolean(action) && styles.beforeAction,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <Text
        variant="title"
        headingLevel={onToggle ? undefined : 2}
        style={styles.title}
      >
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" align="right" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </>
  );
  return (
    <View style={[styles.band, { backgroundColor: colors.band }]}>
      {onToggle ? (
        <Touchable
          aria-label={caption ? `${title}, ${caption}` : title}
          aria-expanded={expanded}
          onPress={onToggle}
          style={contentStyle}
        >
          {content}
          <Icon
            name={expanded ? 'chevron-up' : 'chevron-down'}
            size={14}
            color="inkMuted"
          />
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.band,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    outlineOffset: -3,
  },
  // Pushes a long action onto a line of its own.
  largeContent: { minWidth: '65%' },
  beforeAction: { paddingRight: SPACE.xs },
  title: { flex: 1 },
  caption: { maxWidth: '45%' },
});
