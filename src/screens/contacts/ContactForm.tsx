import {
  type Contact,
  contactDetailsCheck,
  contactFieldsSchema,
  createBlankContact,
  type Customer,
} from '@spruceline/contract';
import { useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsForm } from '../../components/account/SettingsForm';
import { PhoneField } from '../../components/customers/PhoneField';
import { bindField, bindTextField } from '../../components/form/bindField';
import { pickChangedFields } from '../../components/form/pickChangedFields';
import { useValidator } from '../../components/form/useValidator';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TextField } from '../../components/ui/TextField';
import type { CustomerChange } from '../../data/customers/customerWrites';
import { useDevice } from '../../device/DeviceContext';
import { useSaveCustomerChanges } from '../customers/useSaveCustomerChanges';
import { ContactEmailField } from './ContactEmailField';

const formSchema = contactFieldsSchema.check(contactDetailsCheck);

interface Props {
  customer: Customer;
  contact: Contact | undefined;
  onSaved: () => void;
}

export function ContactForm({ customer, contact, onSaved }: Props): ReactNode {
  const { t } = useTranslation('records');
  const device = useDevice();
  const saveChanges = useSaveCustomerChanges();
  const [initialValues] = useState(
    () =>
      contact ?? {
        ...createBlankContact(device.createId(), customer.id),
        isMain: customer.contacts.length === 0,
      },
  );

  const form = useFormik<Contact>({
    initialValues,
    validate: useValidator(formSchema),
    onSubmit: (values, { setSubmitting }) => {
      const { id } = initialValues;
      const fields = formSchema.parse(values);
      const change: CustomerChange = contact
        ? {
            type: 'update_contact',
            id,
            fields: pickChangedFields(fields, initialValues),
          }
        : { type: 'create_contact', id, fields };
      if (saveChanges(customer, change)) {
        onSaved();
      } else {
        setSubmitting(false);
      }
    },
  });

  return (
    <SettingsForm
      form={form}
      title={t(contact ? 'contact.edit' : 'contact.newTitle')}
    >
      <TextField
        icon="user"
        label={t('field.recordName')}
        autoFocus={!contact}
        autoCapitalize="words"
        autoComplete="off"
        {...bindTextField(form, 'name')}
      />
      <TextField
        icon="briefcase"
        label={t('field.role')}
        placeholder={t('contact.rolePlaceholder')}
        {...bindTextField(form, 'role')}
      />
      <ContactEmailField
        contact={contact}
        label={t('field.email')}
        {...bindTextField(form, 'email')}
      />
      <PhoneField label={t('field.phone')} {...bindTextField(form, 'phone')} />
      <SwitchRow
        label={t('field.isMain')}
        caption={t('contact.mainHint')}
        // The main contact is replaced by choosing another one.
        disabled={initialValues.isMain}
        {...bindField(form, 'isMain')}
      />
    </SettingsForm>
  );
}
