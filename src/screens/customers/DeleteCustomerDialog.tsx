import type { Customer, CustomerSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Dialog } from '../../components/ui/Dialog';
import { useToast } from '../../components/ui/useToast';
import { useCompanyActivity } from '../../data/customers/useCustomerActivity';
import { useJobList } from '../../data/jobs/useJobList';
import { useOpenTab } from '../../hooks/useOpenTab';
import { DeactivateCustomerDialog } from './DeactivateCustomerDialog';
import { useSaveCustomerChanges } from './useSaveCustomerChanges';

interface Props {
  customer: Customer;
  summary: CustomerSummary | undefined;
  onClose: () => void;
}

/** Refuses at once if this device knows of a job. Otherwise the server has the last word. */
export function DeleteCustomerDialog(props: Props): ReactNode {
  const { customer, summary, onClose } = props;
  const { id, name } = customer;
  const { t } = useTranslation(['records', 'common']);
  const saveChanges = useSaveCustomerChanges();
  const showToast = useToast();
  const openTab = useOpenTab();
  const jobs = useJobList({ customerId: id, limit: 1 });
  const hasActivity = useCompanyActivity()?.has(id);
  const hasJobs =
    hasActivity ||
    jobs.items.length > 0 ||
    summary?.sites.some(site => site.hasJobs);

  function deleteCustomer(): void {
    onClose();
    if (saveChanges(customer, { type: 'delete_customer' })) {
      showToast(t('status.deleted', { name }));
      openTab('Customers');
    }
  }

  if (!hasJobs) {
    return (
      <ConfirmDialog
        destructive
        title={t('status.deleteTitle', { name })}
        message={t('status.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        loading={jobs.isLoading}
        onConfirm={deleteCustomer}
        onClose={onClose}
      />
    );
  }
  const title = t('status.refusedTitle', { name });
  return customer.active ? (
    <DeactivateCustomerDialog
      {...props}
      title={title}
      message={t('status.refusedMessage')}
    />
  ) : (
    <Dialog
      title={title}
      message={t('status.refusedInactiveMessage')}
      onClose={onClose}
      actions={
        <Button compact label={t('common:actions.close')} onPress={onClose} />
      }
    />
  );
}
