import type { Customer } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui/useToast';
import { useSaveCustomerChanges } from './useSaveCustomerChanges';

export function useSetCustomerActive(
  customer: Customer,
): (active: boolean) => void {
  const { t } = useTranslation('records');
  const saveChanges = useSaveCustomerChanges();
  const showToast = useToast();
  const { name } = customer;

  return function setActive(active) {
    if (
      !saveChanges(customer, { type: 'update_customer', fields: { active } })
    ) {
      return;
    }
    if (active) {
      showToast(t('status.reactivated', { name }));
    } else {
      showToast(t('status.deactivated', { name }), {
        action: { label: t('status.undo'), onPress: () => setActive(true) },
      });
    }
  };
}
