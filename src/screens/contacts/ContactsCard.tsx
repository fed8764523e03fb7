import { useNavigation } from '@react-navigation/native';
import type { Customer } from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { SectionCard } from '../../components/ui/SectionCard';
import { ContactRow } from './ContactRow';

const INITIAL_CONTACT_COUNT = 6;
const CONTACT_COUNT_STEP = 30;

export function ContactsCard({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const [shownCount, setShownCount] = useState(INITIAL_CONTACT_COUNT);
  const { contacts } = customer;
  const addContact = (): void =>
    navigation.navigate('ContactEdit', { customerId: customer.id });

  return (
    <SectionCard
      title={t('contact.title')}
      action={
        contacts.length > 0 && (
          <IconButton
            variant="plain"
            icon="plus"
            label={t('contact.add')}
            onPress={addContact}
          />
        )
      }
    >
      {contacts.length === 0 && (
        <BarRow
          icon="plus"
          title={t('contact.add')}
          caption={t('contact.emptyCaption')}
          onPress={addContact}
        />
      )}
      {contacts.slice(0, shownCount).map(contact => (
        <ContactRow key={contact.id} customer={customer} contact={contact} />
      ))}
      {contacts.length > shownCount && (
        <Button
          compact
          variant="text"
          label={t('contact.showMore')}
          onPress={() => setShownCount(shownCount + CONTACT_COUNT_STEP)}
        />
      )}
    </SectionCard>
  );
}
