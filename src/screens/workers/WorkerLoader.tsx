import type { User } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { useWorkers } from '../../data/workers/useUsers';

interface Props {
  workerId: string;
  children: (worker: User) => ReactNode;
}

/** Renders `children` with the worker, or a screen that says why there is none. */
export function WorkerLoader({ workerId, children }: Props): ReactNode {
  const { t } = useTranslation('workers');
  const { workers, ...query } = useWorkers();
  const worker = workers.find(({ id }) => id === workerId);
  if (worker !== undefined) {
    return children(worker);
  }
  return (
    <Screen title={t('worker')}>
      <QueryState
        isEmpty
        query={query}
        empty={<EmptyState icon="user-slash" title={t('notFound')} />}
      />
    </Screen>
  );
}
