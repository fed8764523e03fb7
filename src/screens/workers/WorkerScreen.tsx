import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../types/routes/params';
import { WorkerDetail } from './WorkerDetail';

export function WorkerScreen({ route }: StackScreenProps<'Worker'>): ReactNode {
  return <WorkerDetail workerId={route.params.workerId} />;
}
