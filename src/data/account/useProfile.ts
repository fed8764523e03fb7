import type {
  Company,
  UpdateCompanyRequest,
  UpdateProfileRequest,
  User,
} from '@spruceline/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useUserSync } from '../core/clientContexts';
import { SESSION_KEY, USERS_KEY } from '../core/queryKeys';
import { useEnqueueWrite } from '../core/useEnqueueWrite';
import { useRecordOverlay } from '../core/useOverlay';
import { useSession } from './useSession';

interface Profile {
  user: User;
  company: Company;
  updateProfile(changes: UpdateProfileRequest): void;
  updateCompany(changes: UpdateCompanyRequest): void;
}

/** The signed-in user and their company, with unsent changes applied. */
export function useProfile(): Profile {
  const { t } = useTranslation('account');
  const userSync = useUserSync();
  const enqueueWrite = useEnqueueWrite();
  const { user, company } = useSession();
  // The session is a store, not a query. This query lets a write invalidate it.
  useQuery({
    queryKey: SESSION_KEY,
    queryFn: () => userSync.refreshSession(),
    gcTime: Infinity,
    meta: { persist: false },
  });

  return {
    user: useRecordOverlay('users', user.id, user) ?? user,
    company: useRecordOverlay('companies', company.id, company) ?? company,
    updateProfile: changes =>
      enqueueWrite({
        kind: 'profile.update',
        method: 'PATCH',
        path: '/auth/me',
        body: changes,
        recordId: user.id,
        summary: { subject: user.name, detail: t('write.profile') },
        previews: [
          {
            collection: 'users',
            id: user.id,
            action: 'update',
            fields: changes,
          },
        ],
        invalidates: [SESSION_KEY, USERS_KEY],
      }),
    updateCompany: changes =>
      enqueueWrite({
        kind: 'company.update',
        method: 'PATCH',
        path: `/companies/${company.id}`,
        body: changes,
        recordId: company.id,
        summary: { subject: company.name, detail: t('write.company') },
        previews: [
          {
            collection: 'companies',
            id: company.id,
            action: 'update',
            fields: changes,
          },
        ],
        invalidates: [SESSION_KEY],
      }),
  };
}
