import { useNavigation } from '@react-navigation/native';
import { type Contact, getContactLabel, type User } from '@spruceline/contract';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, type MenuOption } from '../../components/ui/Menu';
import type { PopoverProps } from '../../components/ui/Popover';
import { useToast } from '../../components/ui/useToast';
import { useSession } from '../../data/account/useSession';
import { useResendInvitation } from '../../data/workers/useInvitation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import type { ContactDialogKind } from './ContactDialog';

interface Props extends Omit<PopoverProps, 'title'> {
  contact: Contact;
  account: User | undefined;
  canInvite: boolean;
  onOpenDialog: (kind: ContactDialogKind) => void;
}

export function ContactMenu({
  contact,
  account,
  canInvite,
  onOpenDialog,
  ...popoverProps
}: Props): ReactNode {
  const { t } = useTranslation(['records', 'workers']);
  const navigation = useNavigation();
  const { canSendMail } = useSession().server;
  const { callPhone, writeEmail } = useExternalLinks();
  const resend = useResendInvitation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { id: contactId, customerId, email, phone } = contact;

  // The menu is closed by then, and the callbacks of `mutate` need a mounted component.
  function resendInvitation(userId: string): void {
    resend
      .mutateAsync(userId)
      .then(
        () => showToast(t('workers:invitation.sent', { email })),
        showError,
      );
  }

  const handlers = {
    call: () => callPhone(phone),
    mail: () => writeEmail(email),
    invite: () => onOpenDialog('invite'),
    resend: () => account && resendInvitation(account.id),
    code: () => onOpenDialog('code'),
    revoke: () => onOpenDialog('revoke'),
    edit: () => navigation.navigate('ContactEdit', { customerId, contactId }),
    remove: () => onOpenDialog('remove'),
  };
  const options = compact<
    MenuOption<keyof typeof handlers> | false | undefined
  >([
    phone !== '' && { value: 'call', icon: 'phone', label: phone },
    email !== '' && { value: 'mail', icon: 'envelope', label: email },
    canInvite && {
      value: 'invite',
      icon: 'paper-plane',
      label: t('access.inviteTitle'),
    },
    account &&
      canSendMail && {
        value: 'resend',
        icon: 'paper-plane',
        label: t('workers:access.resend'),
      },
    account && {
      value: 'code',
      icon: 'key',
      label: t('workers:access.showCode'),
    },
    account && {
      value: 'revoke',
      icon: 'user-slash',
      label: t('access.revoke'),
    },
    {
      value: 'edit',
      icon: 'pen',
      label: t('contact.edit'),
      caption: email === '' ? t('access.needsEmail') : undefined,
    },
    { value: 'remove', icon: 'trash', label: t('contact.remove') },
  ]);

  return (
    <Menu
      {...popoverProps}
      title={getContactLabel(contact)}
      options={options}
      onSelect={value => handlers[value]()}
    />
  );
}
