import type { Irregularity } from '@spruceline/contract';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useEntryText } from '../../components/report/useEntryText';
import { Badge } from '../../components/ui/Badge';
import { BarRow } from '../../components/ui/BarRow';
import { SEVERITY_COLORS } from '../../components/ui/domainIcons';
import { SeverityBadge } from '../../components/ui/SeverityBadge';
import { Text } from '../../components/ui/Text';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import { ServerImage } from '../shared/ServerImage';

export type IrregularitySlot = ComponentType<{ irregularity: Irregularity }>;

interface Props {
  irregularity: Irregularity;
  jobDate: string;
  Actions?: IrregularitySlot;
}

export function ReportIrregularity({
  irregularity,
  jobDate,
  Actions,
}: Props): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const { formatTimeOn } = useFormat();
  const { formatDelay, formatLocation } = useEntryText(jobDate);
  const { at, severity, resolved, resolvedAt } = irregularity;
  const category = t(`common:category.${irregularity.category}`);
  return (
    <BarRow
      title={category}
      caption={joinParts(
        formatTimeOn(at, jobDate),
        irregularity.reportedByName,
        formatLocation(irregularity, irregularity.reportedBy),
        formatDelay(at, irregularity.receivedAt),
      )}
      color={resolved ? 'accent' : SEVERITY_COLORS[severity]}
      style={styles.row}
    >
      <Column gap="sm" style={styles.body}>
        <Text>{irregularity.description}</Text>
        {irregularity.hasPhoto && (
          <ServerImage
            url={irregularity.photoUrl}
            targetId={irregularity.id}
            label={t('irregularities.photo', { category })}
            style={styles.photo}
          />
        )}
        <Row wrap>
          <SeverityBadge severity={severity} />
          <Badge
            label={t(`irregularities.${resolved ? 'resolved' : 'open'}`)}
            icon={resolved ? 'check' : 'hourglass-half'}
            color={resolved ? 'accent' : 'inkMuted'}
          />
        </Row>
        {resolved && (
          <Text variant="caption">
            {joinParts(
              resolvedAt && formatTimeOn(resolvedAt, jobDate),
              irregularity.resolutionNote,
            )}
          </Text>
        )}
        {Actions && <Actions irregularity={irregularity} />}
      </Column>
    </BarRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.xs },
  body: { marginTop: SPACE.sm },
  photo: { height: 180, maxWidth: 420 },
});
