import { type Contact, getContactLabel, type User } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useLanguage } from '../../i18n/useLanguage';
import { USERS_KEY } from '../core/queryKeys';
import { useEnqueueWrite } from '../core/useEnqueueWrite';
import { useUsers } from '../workers/useUsers';

interface WebViewAccess {
  /** False until the accounts have been loaded once. */
  isKnown: boolean;
  account: User | undefined;
  /** The address belongs to a worker or to another customer's contact. */
  isEmailTaken: boolean;
  inviteContact(): void;
  revokeAccess(account: User): void;
}

/** A contact's account is its customer's user with the same e-mail address. */
export function useWebViewAccess(contact: Contact): WebViewAccess {
  const { t } = useTranslation('records');
  const device = useDevice();
  const language = useLanguage();
  const enqueueWrite = useEnqueueWrite();
  const { users } = useUsers();
  const { customerId, email } = contact;
  const name = getContactLabel(contact);
  const user = users.find(candidate => candidate.email === email);
  const ownUser = user?.customerId === customerId ? user : undefined;
  // `recordId` keeps these in order with the edits of the contact.
  const sharedFields = {
    recordId: customerId,
    dependsOn: [contact.id],
    invalidates: [USERS_KEY],
  };

  return {
    isKnown: users.length > 0,
    account: ownUser?.active ? ownUser : undefined,
    isEmailTaken: user !== ownUser,
    inviteContact() {
      const summary = { subject: name, detail: t('write.invite') };
      if (ownUser) {
        const { id } = ownUser;
        const body = { active: true };
        enqueueWrite({
          ...sharedFields,
          partId: id,
          kind: 'user.update',
          method: 'PATCH',
          path: `/users/${id}`,
          body,
          summary,
          previews: [
            { collection: 'users', id, action: 'update', fields: body },
          ],
        });
        return;
      }
      const body = {
        id: device.createId(),
        name,
        email,
        role: 'customer',
        customerId,
        language,
      };
      const fields = {
        ...body,
        active: true,
        lastLoginAt: null,
        lastSeenAt: null,
      };
      enqueueWrite({
        ...sharedFields,
        partId: body.id,
        kind: 'user.create',
        method: 'POST',
        path: '/users',
        body,
        summary,
        previews: [
          { collection: 'users', id: body.id, action: 'create', fields },
        ],
      });
    },
    revokeAccess({ id }) {
      enqueueWrite({
        ...sharedFields,
        partId: id,
        kind: 'user.delete',
        method: 'DELETE',
        path: `/users/${id}`,
        summary: { subject: name, detail: t('write.revoke') },
        previews: [{ collection: 'users', id, action: 'delete' }],
      });
    },
  };
}
