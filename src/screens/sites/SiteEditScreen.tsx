import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../data/customers/useCustomers';
import type { StackScreenProps } from '../../types/routes/params';
import { MissingRecord } from '../customers/MissingRecord';
import { SiteForm } from './SiteForm';

export function SiteEditScreen({
  navigation,
  route,
}: StackScreenProps<'SiteEdit'>): ReactNode {
  const { t } = useTranslation('records');
  const { customerId, siteId, areaId } = route.params;
  const { customer, ...query } = useCustomer(customerId);
  const site = customer?.sites.find(({ id }) => id === siteId);

  if (!customer || (siteId !== undefined && !site)) {
    return <MissingRecord title={t('site.edit')} query={query} />;
  }
  return (
    <SiteForm
      customer={customer}
      site={site}
      initialAreaId={areaId}
      onSaved={savedId =>
        site
          ? navigation.goBack()
          : navigation.replace('Site', { customerId, siteId: savedId })
      }
    />
  );
}
