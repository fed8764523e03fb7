import { useNavigation } from '@react-navigation/native';
import type { Customer } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DuplicatesDialog } from '../../components/customers/DuplicatesDialog';
import { FormSection } from '../../components/customers/FormSection';
import { LongForm } from '../../components/customers/LongForm';
import { PhoneField } from '../../components/customers/PhoneField';
import { bindTextField } from '../../components/form/bindField';
import { Grid } from '../../components/layout/Grid';
import { TextField } from '../../components/ui/TextField';
import type { RefusedCustomer } from '../../data/customers/refusedCustomers';
import { useIsWide } from '../../hooks/useIsWide';
import { ContactEmailField } from '../contacts/ContactEmailField';
import { RefusedCustomerNotice } from './RefusedCustomerNotice';
import { useCustomerForm } from './useCustomerForm';

interface Props {
  customer: Customer | undefined;
  refusedCustomer: RefusedCustomer | undefined;
  onSaved: (customerId: string) => void;
}

export function CustomerForm({
  customer,
  refusedCustomer,
  onSaved,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const columnCount = useIsWide() ? 2 : 1;
  const { form, duplicates, confirmCreate, cancelCreate } = useCustomerForm(
    customer,
    refusedCustomer,
    onSaved,
  );

  return (
    <LongForm form={form} title={t(customer ? 'record.edit' : 'form.newTitle')}>
      {refusedCustomer && !customer && (
        <RefusedCustomerNotice customer={refusedCustomer} />
      )}
      <Grid columnCount={columnCount} gap="lg">
        <TextField
          label={t('field.name')}
          autoFocus={!customer && !refusedCustomer}
          autoCapitalize="words"
          autoComplete="off"
          {...bindTextField(form, 'name')}
        />
        <TextField
          label={t('field.number')}
          hint={t('form.numberHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...bindTextField(form, 'number')}
        />
      </Grid>
      <FormSection title={t('field.isMain')}>
        <TextField
          icon="user"
          label={t('field.contactName')}
          autoCapitalize="words"
          autoComplete="off"
          {...bindTextField(form, 'contactName')}
        />
        <Grid columnCount={columnCount} gap="lg">
          <ContactEmailField
            contact={customer?.contacts[0]}
            label={t('field.contactEmail')}
            {...bindTextField(form, 'contactEmail')}
          />
          <PhoneField
            label={t('field.phone')}
            {...bindTextField(form, 'phone')}
          />
        </Grid>
      </FormSection>
      <FormSection title={t('record.details')}>
        <TextField
          multiline
          label={t('field.billingAddress')}
          {...bindTextField(form, 'billingAddress')}
        />
        <TextField
          label={t('field.orderReference')}
          autoCorrect={false}
          {...bindTextField(form, 'orderReference')}
        />
        <TextField
          multiline
          label={t('field.notes')}
          hint={t('form.notesHint')}
          {...bindTextField(form, 'notes')}
        />
      </FormSection>
      {duplicates.length > 0 && (
        <DuplicatesDialog
          duplicates={duplicates}
          onCreate={confirmCreate}
          onClose={cancelCreate}
          onOpen={customerId => {
            cancelCreate();
            navigation.navigate('Customer', { customerId });
          }}
        />
      )}
    </LongForm>
  );
}
