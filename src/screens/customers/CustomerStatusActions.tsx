import type { Customer, CustomerSummary } from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layout/Row';
import { Button } from '../../components/ui/Button';
import { DeactivateCustomerDialog } from './DeactivateCustomerDialog';
import { DeleteCustomerDialog } from './DeleteCustomerDialog';

interface Props {
  customer: Customer;
  summary: CustomerSummary | undefined;
}

export function CustomerStatusActions({ customer, summary }: Props): ReactNode {
  const { t } = useTranslation('records');
  const [dialog, setDialog] = useState<'deactivate' | 'delete'>();
  const dialogProps = {
    customer,
    summary,
    onClose: () => setDialog(undefined),
  };

  return (
    <Row wrap justify="space-between">
      {customer.active && (
        <Button
          compact
          variant="outline"
          icon="circle-pause"
          label={t('status.deactivate')}
          onPress={() => setDialog('deactivate')}
        />
      )}
      <Button
        compact
        variant="dangerText"
        icon="trash"
        label={t('status.delete')}
        onPress={() => setDialog('delete')}
      />
      {dialog === 'deactivate' && (
        <DeactivateCustomerDialog
          {...dialogProps}
          title={t('status.deactivateTitle', { name: customer.name })}
        />
      )}
      {dialog === 'delete' && <DeleteCustomerDialog {...dialogProps} />}
    </Row>
  );
}
