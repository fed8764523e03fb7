import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { useCustomers } from '../../data/customers/useCustomers';
import { useWorkers } from '../../data/workers/useUsers';
import { useOpenTab } from '../../hooks/useOpenTab';
import { NewPlanForm, type PlanPrefill } from './NewPlanForm';
import { PlanPlaceholder } from './PlanPlaceholder';
import { listPlannableSites } from './planValues';

interface Props {
  /** Limits the choice of sites. */
  customerId?: string;
  prefill: PlanPrefill;
}

/** Opens the form once the sites and workers that `prefill` may name are known. */
export function NewPlan({ customerId, prefill }: Props): ReactNode {
  const { t } = useTranslation('planning');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const directory = useCustomers();
  const team = useWorkers();
  const sites = listPlannableSites(directory.customers, customerId);

  if (sites.length === 0) {
    const action = customerId
      ? {
          label: t('form.addSite'),
          onPress: () => navigation.navigate('SiteEdit', { customerId }),
        }
      : { label: t('form.openCustomers'), onPress: () => openTab('Customers') };
    return (
      <PlanPlaceholder
        title={t('form.newJob')}
        query={directory}
        empty={
          <EmptyState
            icon="building"
            title={t('form.noSites')}
            message={t('form.noSitesMessage')}
            action={action}
          />
        }
      />
    );
  }
  if (team.isLoading) {
    return <PlanPlaceholder title={t('form.newJob')} query={team} />;
  }
  const workerIds = team.workers
    .filter(({ id, active }) => active && prefill.workerIds?.includes(id))
    .map(worker => worker.id);
  return <NewPlanForm sites={sites} prefill={{ ...prefill, workerIds }} />;
}
