import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListDetail } from '../../components/layout/ListDetail';
import { Screen } from '../../components/layout/Screen';
import { useWorkers } from '../../data/workers/useUsers';
import { useIsWide } from '../../hooks/useIsWide';
import type { StackScreenProps } from '../../types/routes/params';
import { WorkerDetail } from './WorkerDetail';
import { WorkerList } from './WorkerList';

export function WorkersScreen({
  navigation,
  route,
}: StackScreenProps<'Workers'>): ReactNode {
  const { t } = useTranslation('workers');
  const isWide = useIsWide();
  const { workers } = useWorkers();
  const firstActiveId = workers.find(worker => worker.active)?.id;
  // Chosen once, so that deactivating or renaming that worker keeps their page open.
  const [defaultId, setDefaultId] = useState(firstActiveId);
  if (defaultId === undefined && firstActiveId !== undefined) {
    setDefaultId(firstActiveId);
  }
  const selectedId = route.params?.workerId ?? defaultId;

  function openWorker(workerId: string): void {
    if (isWide) {
      navigation.setParams({ workerId });
    } else {
      navigation.navigate('Worker', { workerId });
    }
  }

  return (
    <Screen title={t('title')} scroll={false}>
      <ListDetail
        list={
          <WorkerList
            selectedId={isWide ? selectedId : undefined}
            onOpen={openWorker}
            onInvite={() => navigation.navigate('WorkerEdit')}
          />
        }
        detail={
          selectedId && <WorkerDetail key={selectedId} workerId={selectedId} />
        }
      />
    </Screen>
  );
}
