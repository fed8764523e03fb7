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
  /** True when the site is known to have no jobs. */
  canDelete: boolean;
}

export function SiteStatusActions({
  customer,
  site: { id, name },
  canDelete,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const saveChanges = useSaveCustomerChanges();
  const [dialog, setDialog] = useState<'archive' | 'delete'>();
  const closeDialog = (): void => setDialog(undefined);

  function archiveSite(): void {
    closeDialog();
    saveChanges(customer, {
      type: 'update_site',
      id,
      fields: { archived: true },
    });
  }

  function deleteSite(): void {
    closeDialog();
    if (saveChanges(customer, { type: 'delete_site', id })) {
      navigation.goBack();
    }
  }

  return (
    <>
      <Row wrap justify="space-between">
        <Button
          compact
          variant="outline"
          icon="box-archive"
          label={t('site.archive')}
          onPress={() => setDialog('archive')}
        />
        {canDelete && (
          <Button
            compact
            variant="dangerText"
            icon="trash"
            label={t('site.delete')}
            onPress={() => setDialog('delete')}
          />
        )}
      </Row>
      <ConfirmDialog
        destructive
        visible={dialog === 'archive'}
        title={t('site.archiveTitle', { name })}
        message={t('site.archiveMessage')}
        confirmLabel={t('site.archive')}
        onConfirm={archiveSite}
        onClose={closeDialog}
      />
      <ConfirmDialog
        destructive
        visible={dialog === 'delete'}
        title={t('status.deleteTitle', { name })}
        message={t('site.deleteMessage')}
        confirmLabel={t('site.delete')}
        onConfirm={deleteSite}
        onClose={closeDialog}
      />
    </>
  );
}
