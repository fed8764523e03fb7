import type { Irregularity } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { Row } from '../layout/Row';
import { BarRow } from '../ui/BarRow';
import { CardHeader } from '../ui/CardHeader';
import { SeverityBadge } from '../ui/SeverityBadge';
import { Text } from '../ui/Text';
import { ReportCard } from './ReportCard';

interface Props {
  irregularity: Irregularity;
  companyName: string;
  photo: ReactNode;
  onOpenJob: (jobId: string) => void;
}

export function IrregularityCard({
  irregularity,
  companyName,
  photo,
  onOpenJob,
}: Props): ReactNode {
  const { t } = useTranslation(['portal', 'common']);
  const { formatDateTime } = useFormat();
  const { resolvedAt, resolutionNote } = irregularity;
  const title = t(`common:category.${irregularity.category}`);
  return (
    <ReportCard
      label={title}
      onOpenReport={() => onOpenJob(irregularity.jobId)}
    >
      <CardHeader
        title={title}
        headingLevel={2}
        caption={joinParts(
          formatDateTime(irregularity.at),
          irregularity.reportedByName,
          irregularity.siteName,
        )}
        trailing={<SeverityBadge severity={irregularity.severity} />}
      />
      <Row gap="md" align="flex-start" style={styles.details}>
        <Text selectable style={styles.description}>
          {irregularity.description}
        </Text>
        {photo}
      </Row>
      {resolvedAt ? (
        <BarRow
          title={joinParts(
            t('irregularities.resolvedLabel'),
            formatDateTime(resolvedAt),
          )}
          caption={resolutionNote ?? undefined}
          icon="circle-check"
        />
      ) : (
        <BarRow
          title={t('irregularities.notResolved')}
          caption={t('irregularities.withCompany', { company: companyName })}
          color="inkMuted"
          icon="clock"
        />
      )}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1 },
  description: { flex: 1 },
});
