import type { SiteOverview } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import { Column } from '../layout/Column';
import { Grid } from '../layout/Grid';
import { Avatar } from '../ui/Avatar';
import { BarRow } from '../ui/BarRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { AREA_ICONS } from '../ui/domainIcons';
import { Icon } from '../ui/Icon';
import { RowFrame } from '../ui/RowFrame';
import { Text } from '../ui/Text';
import { useColumnCount } from './useColumnCount';

interface Props {
  site: SiteOverview;
  onOpenJob: (jobId: string) => void;
  onOpenProof: () => void;
}

export function SiteOverviewCard({
  site,
  onOpenJob,
  onOpenProof,
}: Props): ReactNode {
  const { t } = useTranslation('portal');
  const format = useFormat();
  const columnCount = useColumnCount();
  const { nextVisit, runningJobId } = site;
  const proofButton = (
    <Button
      compact
      variant="outline"
      icon="download"
      label={t('proof.open')}
      aria-label={t('proof.openForSite', { site: site.name })}
      onPress={onOpenProof}
    />
  );
  return (
    <Card aria-label={site.name}>
      <CardHeader
        leading={<Avatar icon="building" />}
        title={site.name}
        caption={site.address}
        headingLevel={2}
        trailing={columnCount > 1 && proofButton}
      />
      <Grid columnCount={columnCount}>
        {runningJobId && (
          <BarRow
            title={t('sites.cleaningNow')}
            color="info"
            icon="broom"
            onPress={() => onOpenJob(runningJobId)}
          />
        )}
        <BarRow
          title={t('job.nextVisit')}
          caption={
            nextVisit
              ? format.formatPlannedStart(nextVisit)
              : t(site.archived ? 'sites.archived' : 'job.notPlanned')
          }
          color="inkMuted"
          onPress={nextVisit ? () => onOpenJob(nextVisit.jobId) : undefined}
        />
      </Grid>
      <Column gap="sm">
        {site.areas.length > 0 && (
          <Text variant="caption" headingLevel={3}>
            {t('sites.lastCleaned')}
          </Text>
        )}
        <Grid columnCount={columnCount}>
          {site.areas.map(({ id, name, type, lastCleanedAt, lastJobId }) => (
            <RowFrame
              key={id}
              onPress={lastJobId ? () => onOpenJob(lastJobId) : undefined}
            >
              <Icon
                name={AREA_ICONS[type]}
                size={14}
                color={lastCleanedAt ? 'accent' : 'inkMuted'}
              />
              <View style={styles.area}>
                <Text variant="label" numberOfLines={2}>
                  {name}
                </Text>
                <Text variant="caption">
                  {lastCleanedAt
                    ? format.formatDateTime(lastCleanedAt)
                    : t('sites.neverCleaned')}
                </Text>
              </View>
            </RowFrame>
          ))}
        </Grid>
      </Column>
      {columnCount === 1 && proofButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
