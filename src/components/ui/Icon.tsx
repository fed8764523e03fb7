import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

export type IconName = FontAwesome6SolidIconName;

/** The widest glyphs are 1.25 em. A fixed box keeps the layout still while the font loads. */
const BOX_RATIO = 1.25;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 16,
  color = 'ink',
}: Props): ReactNode {
  const colors = useColors();
  const boxSize = Math.ceil(size * BOX_RATIO);
  return (
    <FontAwesome6
      aria-hidden
      iconStyle="solid"
      name={name}
      size={size}
      color={colors[color]}
      style={[
        styles.glyph,
        { width: boxSize, height: boxSize, lineHeight: boxSize },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  glyph: { flexShrink: 0, textAlign: 'center' },
});
