import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The number of tiers of each spruce, from left to right. */
const TIER_COUNTS = [3, 4, 2, 5, 3, 4, 2, 3, 5, 4, 2, 3];
const TOP_TIER_SIZE = 22;
const TIER_GROWTH = 9;
const TIER_SLOPE = 1.5;
const TIER_SPACING = 30;
const SPRUCE_COLOR = '#066b0b';

/** A row of spruces on a line. Each tier is a triangle made of borders. */
export function Treeline(): ReactNode {
  return (
    <View style={styles.ground}>
      {TIER_COUNTS.map((tierCount, treeIndex) => (
        <View key={treeIndex} style={styles.tree}>
          {range(tierCount).map(tierIndex => {
            const halfWidth = TOP_TIER_SIZE + tierIndex * TIER_GROWTH;
            const height = halfWidth * TIER_SLOPE;
            return (
              <View
                key={tierIndex}
                style={[
                  styles.tier,
                  {
                    marginTop: TIER_SPACING - height,
                    borderLeftWidth: halfWidth,
                    borderRightWidth: halfWidth,
                    borderBottomWidth: height,
                  },
                ]}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    borderBottomWidth: 32,
    borderColor: SPRUCE_COLOR,
  },
  tree: { alignItems: 'center' },
  tier: { borderColor: 'transparent', borderBottomColor: SPRUCE_COLOR },
});
