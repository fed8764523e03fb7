import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

interface Props {
  position: keyof typeof styles;
  children?: ReactNode;
}

/** One horizontal slice of a section card. Adjacent list rows form the whole card. */
export function AreaCardSlice({ position, children }: Props): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles[position],
        { backgroundColor: colors.card, borderColor: colors.hairline },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: {
    marginBottom: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  top: {
    paddingBottom: SPACE.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
  middle: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  bottom: {
    // A lower slice would flatten the corners.
    minHeight: RADIUS.card,
    marginBottom: SPACE.md,
    padding: SPACE.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
