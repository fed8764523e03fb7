import { StyleSheet, Text, View } from '@react-pdf/renderer';
import type { Irregularity } from '@spruceline/contract';
import type { ReactNode } from 'react';
import type { JobProof } from '../Proof';
import { Caption } from './Caption';
import { useFormatter } from './FormatterContext';
import { ReportImage } from './ReportImage';
import { COLORS, SEVERITY_COLORS, sharedStyles } from './theme';

interface Props {
  irregularity: Irregularity;
  proof: JobProof;
}

export function IrregularityBlock({
  irregularity,
  proof: { job, images },
}: Props): ReactNode {
  const { t, ...format } = useFormatter();
  const { at, severity, resolvedAt } = irregularity;
  const color = SEVERITY_COLORS[severity];
  return (
    <View wrap={false} style={styles.block}>
      <View style={[styles.bar, { backgroundColor: color }]} />
      <View style={styles.text}>
        <Text style={sharedStyles.strong}>
          {format.translateTerm(irregularity.category)} ·{' '}
          <Text style={{ color }}>{t(severity)}</Text>
        </Text>
        <Caption
          parts={[
            format.formatTimeOn(at, job.date),
            irregularity.reportedByName,
            format.formatAddress(irregularity),
            format.formatDelay(at, irregularity.receivedAt, job.date),
          ]}
        />
        <Text style={styles.description}>{irregularity.description}</Text>
        {resolvedAt === null ? (
          <Caption parts={[t('open')]} />
        ) : (
          <Caption
            color={COLORS.accent}
            parts={[
              t('resolved'),
              format.formatDateTime(resolvedAt),
              irregularity.resolutionNote,
            ]}
          />
        )}
      </View>
      {irregularity.hasPhoto && (
        <ReportImage content={images[irregularity.id]} height={144} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', gap: 10, marginTop: 4, marginBottom: 6 },
  bar: { width: 2.5, borderRadius: 1.25 },
  text: { flex: 1 },
  description: { marginVertical: 4 },
});
