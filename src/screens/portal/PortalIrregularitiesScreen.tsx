import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { CardList } from '../../components/portal/CardList';
import { IrregularityCard } from '../../components/portal/IrregularityCard';
import { useColumnCount } from '../../components/portal/useColumnCount';
import { EmptyState } from '../../components/ui/EmptyState';
import { PillTabs } from '../../components/ui/PillTabs';
import { useSession } from '../../data/account/useSession';
import { useSiteOptions } from '../../data/portal/useLiveOverview';
import { useSiteIrregularities } from '../../data/portal/useSiteIrregularities';
import { useIsWide } from '../../hooks/useIsWide';
import type { TabScreenProps } from '../../types/routes/params';
import { ServerImage } from '../shared/ServerImage';
import { PhoneLiveBadge } from './PhoneLiveBadge';
import { SiteFilter } from './SiteFilter';
import { parseId } from './urlFilters';
import { useOpenJob } from './useOpenJob';

const STATUSES = ['open', 'resolved'] as const;

export function PortalIrregularitiesScreen({
  route: { params },
  navigation,
}: TabScreenProps<'PortalIrregularities'>): ReactNode {
  const { t } = useTranslation(['portal', 'common']);
  const { company } = useSession();
  const isWide = useIsWide();
  const columnCount = useColumnCount();
  const openJob = useOpenJob();
  const sites = useSiteOptions();
  const status = params?.status === 'resolved' ? 'resolved' : 'open';
  const siteId = parseId(params?.site);
  const irregularities = useSiteIrregularities({
    siteId,
    resolved: status === 'resolved',
  });
  return (
    <Screen
      title={t('common:tabs.PortalIrregularities')}
      subtitle={isWide ? t('irregularities.subtitle') : undefined}
      scroll={false}
      actions={<PhoneLiveBadge />}
      toolbar={
        <Row wrap>
          <PillTabs
            label={t('filter.status')}
            options={STATUSES.map(value => ({
              value,
              label: t(`irregularities.${value}.title`),
            }))}
            value={status}
            onChange={value => navigation.setParams({ status: value })}
          />
          <SiteFilter
            sites={sites}
            siteId={siteId}
            onChange={site => navigation.setParams({ site })}
          />
        </Row>
      }
    >
      <CardList
        key={`${status}/${siteId}`}
        query={irregularities}
        columnCount={columnCount}
        empty={
          <EmptyState
            icon="circle-check"
            title={t(`irregularities.${status}.emptyTitle`)}
            message={t(`irregularities.${status}.emptyMessage`)}
          />
        }
        renderCard={irregularity => (
          <IrregularityCard
            irregularity={irregularity}
            companyName={company.name}
            photo={
              irregularity.hasPhoto && (
                <ServerImage
                  url={irregularity.photoUrl}
                  label={t('irregularities.photo')}
                  style={styles.photo}
                />
              )
            }
            onOpenJob={openJob}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: 112, height: 84 },
});
