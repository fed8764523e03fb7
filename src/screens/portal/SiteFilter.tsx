import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Select } from '../../components/ui/Select';
import type { SiteOption } from '../../data/portal/useLiveOverview';

interface Props {
  sites: SiteOption[];
  siteId: string | undefined;
  onChange: (siteId: string | undefined) => void;
}

export function SiteFilter({ sites, siteId, onChange }: Props): ReactNode {
  const { t } = useTranslation('portal');
  if (sites.length < 2 && siteId === undefined) {
    return null;
  }
  return (
    <Select
      compact
      icon="building"
      label={t('filter.site')}
      options={[
        {
          value: undefined,
          label: t('filter.allSites', { count: Math.max(sites.length, 1) }),
        },
        ...sites.map(site => ({ value: site.id, label: site.name })),
      ]}
      value={siteId}
      onChange={onChange}
      style={styles.filter}
    />
  );
}

const styles = StyleSheet.create({
  filter: { flexShrink: 1, maxWidth: 280 },
});
