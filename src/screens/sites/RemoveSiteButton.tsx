import { useNavigation } from '@react-navigation/native';
import type { Customer, Site } from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layout/Row';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useSaveCustomerChanges } from '../customers/useSaveCustomerChanges';

interface Props {
  customer: Customer;
  site: Site;
  /** True when the site is known to have no jobs. Any other site is archived. */
  canDelete: boolean;
}

export function RemoveSiteButton({
  customer,
  site: { id, name },
  canDelete,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const saveChanges = useSaveCustomerChanges();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t(canDelete ? 'site.delete' : 'site.archive');

  function removeSite(): void {
    setIsConfirming(false);
    if (!canDelete) {
      saveChanges(customer, {
        type: 'update_site',
        id,
        fields: { archived: true },
      });
    } else if (saveChanges(customer, { type: 'delete_site', id })) {
      navigation.goBack();
    }
  }

  return (
    <Row justify="flex-end">
      <Button
        compact
        variant="dangerText"
        icon={canDelete ? 'trash' : 'box-archive'}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t(canDelete ? 'status.deleteTitle' : 'site.archiveTitle', {
          name,
        })}
        message={t(canDelete ? 'site.deleteMessage' : 'site.archiveMessage')}
        confirmLabel={label}
        onConfirm={removeSite}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}
