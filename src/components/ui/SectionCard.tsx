import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { SectionBand, type SectionBandProps } from './SectionBand';

interface Props extends SectionBandProps {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** An outlined card under a header band. Its children are 8 apart. */
export function SectionCard({
  style,
  contentStyle,
  children,
  ...bandProps
}: Props): ReactNode {
  const colors = useColors();
  const hasContent =
    bandProps.expanded !== false && Children.toArray(children).length > 0;
  return (
    <View
      role="group"
      aria-label={bandProps.title}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.hairline },
        style,
      ]}
    >
      <SectionBand {...bandProps} />
      {hasContent && (
        <View style={[styles.content, contentStyle]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  content: { gap: SPACE.sm, padding: SPACE.md },
});
