import { StyleSheet, Text, View } from '@react-pdf/renderer';
import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { Caption } from './Caption';
import { COLORS, sharedStyles } from './theme';

interface Props {
  site: Pick<JobSummary, 'siteName' | 'siteAddress' | 'customerName'>;
  badge?: ReactNode;
  tiles: { label: string; value: string | number | null; color?: string }[];
}

export function ProofSummary({ site, badge, tiles }: Props): ReactNode {
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <Text style={styles.title}>{site.siteName}</Text>
        {badge}
      </View>
      <Caption fontSize={10} parts={[site.customerName, site.siteAddress]} />
      <View style={styles.tiles}>
        {tiles.map(({ label, value, color = COLORS.ink }) => (
          <View key={label} style={styles.tile}>
            <Text style={sharedStyles.caption}>{label}</Text>
            <Text style={[styles.value, { color }]}>{value ?? '–'}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: 4, marginBottom: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  title: { flex: 1, fontSize: 20, fontWeight: 600 },
  tiles: { flexDirection: 'row', gap: 6, marginTop: 12 },
  tile: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 8,
    backgroundColor: COLORS.surface,
  },
  value: { fontSize: 13, fontWeight: 600 },
});
