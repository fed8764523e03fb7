import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../data/customers/useCustomers';
import type { StackScreenProps } from '../../types/routes/params';
import { MissingRecord } from '../customers/MissingRecord';
import { ContactForm } from './ContactForm';

export function ContactEditScreen({
  navigation,
  route,
}: StackScreenProps<'ContactEdit'>): ReactNode {
  const { t } = useTranslation('records');
  const { customerId, contactId } = route.params;
  const { customer, ...query } = useCustomer(customerId);
  const contact = customer?.contacts.find(({ id }) => id === contactId);

  if (!customer || (contactId !== undefined && !contact)) {
    return <MissingRecord title={t('contact.edit')} query={query} />;
  }
  return (
    <ContactForm
      customer={customer}
      contact={contact}
      onSaved={() => navigation.goBack()}
    />
  );
}
