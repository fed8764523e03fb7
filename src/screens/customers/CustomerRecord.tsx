import { useNavigation } from '@react-navigation/native';
import type { Customer } from '@spruceline/contract';
import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerHeading } from '../../components/customers/CustomerHeading';
import { PlacementContext } from '../../components/layout/PlacementContext';
import { Screen } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { PillTabs } from '../../components/ui/PillTabs';
import { SyncBadge } from '../../components/ui/SyncBadge';
import { useSyncStates } from '../../data/core/useUnsentWork';
import { useCustomerSummary } from '../../data/customers/useCustomerActivity';
import { ContactsCard } from '../contacts/ContactsCard';
import { BillingCard } from './BillingCard';
import { CustomerFigures } from './CustomerFigures';
import { CustomerHistory } from './CustomerHistory';
import { CustomerJobs } from './CustomerJobs';
import { CustomerNotices } from './CustomerNotices';
import { CustomerSites } from './CustomerSites';
import { CustomerStatusActions } from './CustomerStatusActions';
import { SitesPreview } from './SitesPreview';

const TABS = ['overview', 'sites', 'jobs', 'history'] as const;

export function CustomerRecord({
  customer,
}: {
  customer: Customer;
}): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const isPane = use(PlacementContext) === 'pane';
  const summary = useCustomerSummary(customer.id);
  const syncState = useSyncStates().get(customer.id);
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');

  const actions = (
    <>
      {syncState && <SyncBadge state={syncState} />}
      <IconButton
        icon="pen"
        label={t('record.edit')}
        onPress={() =>
          navigation.navigate('CustomerEdit', { customerId: customer.id })
        }
      />
    </>
  );

  return (
    <Screen
      title={t('record.title')}
      pageTitle={customer.name}
      hideHeader={isPane}
      narrow={!isPane}
      actions={actions}
      scroll={tab === 'overview'}
      toolbar={
        <>
          <CustomerHeading customer={customer} actions={isPane && actions} />
          <PillTabs
            label={customer.name}
            options={TABS.map(value => ({
              value,
              label: t(`record.tab.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    >
      {tab === 'overview' && (
        <>
          <CustomerNotices
            customer={customer}
            hasSyncFailure={syncState === 'failed'}
          />
          <CustomerFigures summary={summary} customerId={customer.id} />
          <ContactsCard customer={customer} />
          <SitesPreview
            customer={customer}
            summary={summary}
            onShowAll={() => setTab('sites')}
          />
          <BillingCard customer={customer} />
          <CustomerStatusActions customer={customer} summary={summary} />
        </>
      )}
      {tab === 'sites' && (
        <CustomerSites customer={customer} summary={summary} />
      )}
      {tab === 'jobs' && <CustomerJobs customer={customer} />}
      {tab === 'history' && <CustomerHistory customerId={customer.id} />}
    </Screen>
  );
}
