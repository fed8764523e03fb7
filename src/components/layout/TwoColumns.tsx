import { use, type ReactNode } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { Column } from './Column';
import { PlacementContext } from './PlacementContext';

interface Props {
  left: ReactNode;
  right: ReactNode;
  /** The width of `left` relative to `right`. */
  ratio?: number;
}

/** Side by side on a wide screen; `left` above `right` on a phone or in a pane. */
export function TwoColumns({ left, right, ratio = 1 }: Props): ReactNode {
  const placement = use(PlacementContext);
  const isWide = useIsWide() && placement !== 'pane';
  const gap = isWide ? 'xl' : 'md';
  return (
    <View style={[isWide && styles.wide, { gap: SPACE[gap] }]}>
      <Column gap={gap} style={isWide && { flex: ratio }}>
        {left}
      </Column>
      <Column gap={gap} style={isWide && styles.right}>
        {right}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row', alignItems: 'flex-start' },
  right: { flex: 1 },
});
