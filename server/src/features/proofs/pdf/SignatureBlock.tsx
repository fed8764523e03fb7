import { StyleSheet, Text, View } from '@react-pdf/renderer';
import type { Signature } from '@spruceline/contract';
import type { ReactNode } from 'react';
import type { JobProof } from '../Proof';
import { Caption } from './Caption';
import { useFormatter } from './FormatterContext';
import { ReportImage } from './ReportImage';
import { sharedStyles } from './theme';

interface Props {
  signature: Signature;
  proof: JobProof;
}

export function SignatureBlock({
  signature,
  proof: { job, images },
}: Props): ReactNode {
  const { t, formatDateTime, formatDelay } = useFormatter();
  const { signedAt, receivedAt } = signature;
  return (
    <View wrap={false} style={styles.block}>
      <ReportImage content={images[signature.id]} height={80} />
      <View style={sharedStyles.fill}>
        <Text style={sharedStyles.caption}>{t('signedBy')}</Text>
        <Text style={styles.name}>{signature.signerName}</Text>
        <Caption
          parts={[
            formatDateTime(signedAt),
            formatDelay(signedAt, receivedAt, job.date),
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', alignItems: 'center', gap: 14, marginTop: 4 },
  name: { fontSize: 11, fontWeight: 600 },
});
