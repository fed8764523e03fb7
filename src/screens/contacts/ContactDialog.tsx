import {
  type Contact,
  type Customer,
  getContactLabel,
} from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { useToast } from '../../components/ui/useToast';
import { useSession } from '../../data/account/useSession';
import { useWebViewAccess } from '../../data/customers/useWebViewAccess';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSaveCustomerChanges } from '../customers/useSaveCustomerChanges';
import { SignInCodeDialog } from '../workers/SignInCodeDialog';

export type ContactDialogKind = 'invite' | 'code' | 'revoke' | 'remove';

interface Props {
  kind: ContactDialogKind;
  customer: Customer;
  contact: Contact;
  onClose: () => void;
}

export function ContactDialog({
  kind,
  customer,
  contact,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['records', 'common', 'problems']);
  const { canSendMail } = useSession().server;
  const { account, isEmailTaken, inviteContact, revokeAccess } =
    useWebViewAccess(contact);
  const saveWrite = useSaveAction();
  const saveChanges = useSaveCustomerChanges();
  const showToast = useToast();
  const name = getContactLabel(contact);

  switch (kind) {
    case 'invite':
      return isEmailTaken ? (
        <Dialog
          title={t('access.inviteTitle')}
          message={t('access.emailTaken', { email: contact.email })}
          onClose={onClose}
          actions={
            <Button
              compact
              label={t('common:actions.close')}
              onPress={onClose}
            />
          }
        />
      ) : (
        <ConfirmDialog
          title={t('access.inviteTitle')}
          message={t('access.inviteMessage', { email: contact.email })}
          confirmLabel={t('access.invite')}
          onClose={onClose}
          onConfirm={() => {
            onClose();
            if (saveWrite(inviteContact)) {
              showToast(t('access.inviteDone', { name }));
            }
          }}
        >
          {!canSendMail && <Notice message={t('access.noMail')} />}
        </ConfirmDialog>
      );
    case 'code':
      return account && <SignInCodeDialog user={account} onClose={onClose} />;
    case 'revoke':
      return (
        account && (
          <ConfirmDialog
            destructive
            title={t('access.revokeTitle', { name })}
            message={t('access.revokeMessage')}
            confirmLabel={t('access.revoke')}
            onClose={onClose}
            onConfirm={() => {
              onClose();
              saveWrite(() => revokeAccess(account));
            }}
          />
        )
      );
    case 'remove':
      return (
        <ConfirmDialog
          destructive
          title={t('contact.removeTitle', { name })}
          message={t('contact.removeMessage')}
          confirmLabel={t('common:actions.remove')}
          onClose={onClose}
          onConfirm={() => {
            onClose();
            saveChanges(customer, { type: 'delete_contact', id: contact.id });
          }}
        />
      );
  }
}
