import type { ReactNode } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import type { StackScreenProps } from '../../types/routes/params';
import { WorkerForm } from './WorkerForm';
import { WorkerLoader } from './WorkerLoader';

export function WorkerEditScreen({
  navigation,
  route,
}: StackScreenProps<'WorkerEdit'>): ReactNode {
  const isWide = useIsWide();

  function openNewWorker(workerId: string): void {
    if (isWide) {
      navigation.popTo('Workers', { workerId });
    } else {
      navigation.replace('Worker', { workerId });
    }
  }

  return route.params?.workerId === undefined ? (
    <WorkerForm onSaved={openNewWorker} />
  ) : (
    <WorkerLoader workerId={route.params.workerId}>
      {worker => (
        <WorkerForm worker={worker} onSaved={() => navigation.goBack()} />
      )}
    </WorkerLoader>
  );
}
