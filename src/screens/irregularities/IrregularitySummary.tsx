import type { Irregularity } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/layout/Column';
import { BarRow } from '../../components/ui/BarRow';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import { ServerImage } from '../shared/ServerImage';
import { ResolveButton } from './ResolveButton';

export function IrregularitySummary({
  irregularity,
}: {
  irregularity: Irregularity;
}): ReactNode {
  const { t } = useTranslation('office');
  const { formatDateTime } = useFormat();
  const isWide = useIsWide();
  const { resolvedAt } = irregularity;
  return (
    <Card style={isWide && styles.wideCard}>
      {irregularity.hasPhoto && (
        <ServerImage
          url={irregularity.photoUrl}
          label={t('irregularity.photo')}
          style={[styles.photo, isWide && styles.widePhoto]}
        />
      )}
      <Column style={isWide && styles.wideContent}>
        <Column gap="xs" style={styles.text}>
          <Text selectable variant="title">
            {irregularity.description}
          </Text>
          <Text variant="caption">
            {joinParts(
              irregularity.reportedByName,
              formatDateTime(irregularity.at),
            )}
          </Text>
        </Column>
        {resolvedAt ? (
          <BarRow
            title={joinParts(
              t('irregularity.resolved'),
              formatDateTime(resolvedAt),
            )}
            caption={irregularity.resolutionNote ?? undefined}
            icon="circle-check"
          />
        ) : (
          <View style={isWide && styles.wideAction}>
            <ResolveButton prominent irregularity={irregularity} />
          </View>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: 'row' },
  photo: { height: 240 },
  widePhoto: { width: '42%' },
  wideContent: { flex: 1, justifyContent: 'space-between' },
  text: { padding: SPACE.xs },
  wideAction: { alignSelf: 'flex-end', minWidth: 200 },
});
