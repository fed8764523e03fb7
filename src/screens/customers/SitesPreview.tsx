import { useNavigation } from '@react-navigation/native';
import type { Customer, CustomerSummary } from '@spruceline/contract';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteRow } from '../../components/sites/SiteRow';
import { BarRow } from '../../components/ui/BarRow';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { SectionCard } from '../../components/ui/SectionCard';
import { sortSites } from './sortSites';

const PREVIEW_COUNT = 4;

interface Props {
  customer: Customer;
  summary: CustomerSummary | undefined;
  onShowAll: () => void;
}

export function SitesPreview({
  customer: { id: customerId, sites },
  summary,
  onShowAll,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const previewSites = useMemo(
    () => sortSites(sites).slice(0, PREVIEW_COUNT),
    [sites],
  );
  const addSite = (): void => navigation.navigate('SiteEdit', { customerId });

  return (
    <SectionCard
      title={t('site.title')}
      action={
        sites.length > 0 && (
          <IconButton
            variant="plain"
            icon="plus"
            label={t('site.add')}
            onPress={addSite}
          />
        )
      }
    >
      {sites.length === 0 && (
        <BarRow
          icon="plus"
          title={t('site.add')}
          caption={t('site.emptyCaption')}
          onPress={addSite}
        />
      )}
      {previewSites.map(site => (
        <SiteRow
          key={site.id}
          site={site}
          activity={summary?.sites.find(({ siteId }) => siteId === site.id)}
          onPress={() =>
            navigation.navigate('Site', { customerId, siteId: site.id })
          }
        />
      ))}
      {sites.length > PREVIEW_COUNT && (
        <Button
          compact
          variant="text"
          label={t('site.seeAll', { count: sites.length })}
          onPress={onShowAll}
        />
      )}
    </SectionCard>
  );
}
