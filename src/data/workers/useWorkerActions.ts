import type { UpdateUserRequest, User } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import { useSession } from '../account/useSession';
import { SESSION_KEY, USERS_KEY } from '../core/queryKeys';
import { useEnqueueWrite } from '../core/useEnqueueWrite';
import { useWorkers } from './useUsers';

type NewWorker = Pick<User, 'id' | 'name' | 'email' | 'role' | 'language'>;

interface WorkerActions {
  inviteWorker(worker: NewWorker): void;
  updateWorker(worker: User, changes: UpdateUserRequest): void;
}

export function useWorkerActions(): WorkerActions {
  const { t } = useTranslation('workers');
  const enqueueWrite = useEnqueueWrite();
  const { company } = useSession();
  const adminIds = useWorkers()
    .workers.filter(worker => worker.role === 'admin')
    .map(admin => admin.id);

  return {
    inviteWorker(worker) {
      const { id, name } = worker;
      const fields: User = {
        ...worker,
        companyId: company.id,
        customerId: null,
        active: true,
        mailReports: false,
        hasPassword: false,
        lastLoginAt: null,
        lastSeenAt: null,
      };
      enqueueWrite({
        kind: 'user.create',
        method: 'POST',
        path: '/users',
        body: worker,
        recordId: id,
        summary: { subject: name, detail: t('write.invited') },
        previews: [{ collection: 'users', id, action: 'create', fields }],
        invalidates: [USERS_KEY],
      });
    },
    updateWorker({ id, name, role }, changes) {
      enqueueWrite({
        kind: 'user.update',
        method: 'PATCH',
        path: `/users/${id}`,
        body: changes,
        recordId: id,
        // A successor's promotion must arrive before an admin's demotion.
        dependsOn: role === 'admin' ? adminIds : [],
        summary: { subject: name, detail: t('write.changed') },
        previews: [
          { collection: 'users', id, action: 'update', fields: changes },
        ],
        invalidates: [USERS_KEY, SESSION_KEY],
      });
    },
  };
}
