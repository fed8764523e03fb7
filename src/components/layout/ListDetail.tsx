import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { SPACE } from '../../theme/metrics';
import { PlacementContext } from './PlacementContext';

interface Props {
  list: ReactNode;
  /** Shown on wide screens only. A Screen in it has no Back button. */
  detail: ReactNode;
}

/** Fills a Screen that has `scroll={false}`. */
export function ListDetail({ list, detail }: Props): ReactNode {
  const isWide = useIsWide();
  return (
    <View style={styles.panes}>
      <View style={[styles.list, isWide ? styles.sidebar : styles.fill]}>
        {list}
      </View>
      {isWide && (
        <View style={styles.fill}>
          <PlacementContext value="pane">{detail}</PlacementContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACE.xxl },
  list: { gap: SPACE.md },
  sidebar: { width: '34%', minWidth: 340 },
  fill: { flex: 1 },
});
