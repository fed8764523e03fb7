import { memo, type ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import type { ColorName } from '../../theme/colors';
import { FONTS, TYPE_SCALE } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

interface Props extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  /** Defaults to `inkMuted` for captions and to `ink` otherwise. */
  color?: ColorName;
  weight?: keyof typeof FONTS;
  align?: 'center' | 'right';
  /** Exposes the text as a heading to assistive technology. */
  headingLevel?: 1 | 2 | 3;
  children: ReactNode;
}

export const Text = memo(function Text({
  variant = 'body',
  color = variant === 'caption' ? 'inkMuted' : 'ink',
  weight,
  align,
  headingLevel,
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  return (
    <PaperText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      {...textProps}
      style={[
        styles[variant],
        weight && styles[weight],
        align && styles[align],
        { color: colors[color] },
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  regular: { fontFamily: FONTS.regular },
  medium: { fontFamily: FONTS.medium },
  semibold: { fontFamily: FONTS.semibold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
