import type { Contact } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/account/EmailField';
import type { TextFieldProps } from '../../components/ui/TextField';
import { useUsers } from '../../data/workers/useUsers';

interface Props extends TextFieldProps {
  contact: Contact | undefined;
}

/** Says so if changing the address ends the contact's account. */
export function ContactEmailField({
  contact,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const hasAccount = useUsers().users.some(
    user =>
      user.email === contact?.email && user.customerId === contact.customerId,
  );
  return (
    <EmailField
      autoComplete="off"
      hint={hasAccount ? t('contact.emailEndsAccess') : undefined}
      {...fieldProps}
    />
  );
}
