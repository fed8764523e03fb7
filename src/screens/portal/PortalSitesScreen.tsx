import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { CardList } from '../../components/portal/CardList';
import { SiteOverviewCard } from '../../components/portal/SiteOverviewCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { useSession } from '../../data/account/useSession';
import { useSiteOverviews } from '../../data/portal/useSiteOverviews';
import { useIsWide } from '../../hooks/useIsWide';
import { PhoneLiveBadge } from './PhoneLiveBadge';
import { ProofDialog } from './ProofDialog';
import { useOpenJob } from './useOpenJob';

export function PortalSitesScreen(): ReactNode {
  const { t } = useTranslation(['portal', 'common']);
  const { company } = useSession();
  const isWide = useIsWide();
  const openJob = useOpenJob();
  const sites = useSiteOverviews();
  const [proofSiteId, setProofSiteId] = useState<string>();
  return (
    <Screen
      title={t('common:tabs.PortalSites')}
      subtitle={isWide ? t('sites.subtitle') : undefined}
      scroll={false}
      actions={<PhoneLiveBadge />}
    >
      <CardList
        query={sites}
        empty={
          <EmptyState
            icon="building"
            title={t('sites.emptyTitle')}
            message={t('sites.emptyMessage', { company: company.name })}
          />
        }
        renderCard={site => (
          <SiteOverviewCard
            site={site}
            onOpenJob={openJob}
            onOpenProof={() => setProofSiteId(site.id)}
          />
        )}
      />
      {proofSiteId && (
        <ProofDialog
          sites={sites.items}
          initialSiteId={proofSiteId}
          onClose={() => setProofSiteId(undefined)}
        />
      )}
    </Screen>
  );
}
