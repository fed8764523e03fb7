import { useNavigation } from '@react-navigation/native';
import type { User } from '@spruceline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TileGrid } from '../../components/layout/TileGrid';
import { BarRow } from '../../components/ui/BarRow';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { SectionCard } from '../../components/ui/SectionCard';
import { StatTile } from '../../components/ui/StatTile';
import { useWorkerActions } from '../../data/workers/useWorkerActions';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useFormat } from '../../i18n/useFormat';
import { DeactivateDialog } from './DeactivateDialog';
import { InvitationRows } from './InvitationRows';

export function AccessCard({ worker }: { worker: User }): ReactNode {
  const { t } = useTranslation('workers');
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { updateWorker } = useWorkerActions();
  const saveWrite = useSaveAction();
  const [isDeactivating, setIsDeactivating] = useState(false);
  const formatInstant = (instant: string | null): string =>
    instant === null ? t('access.never') : formatDateTime(instant);

  function setActive(active: boolean): void {
    setIsDeactivating(false);
    saveWrite(() => updateWorker(worker, { active }));
  }

  return (
    <SectionCard title={t('access.title')}>
      <TileGrid>
        <StatTile
          compact
          label={t('access.lastSignIn')}
          value={formatInstant(worker.lastLoginAt)}
        />
        <StatTile
          compact
          label={t('access.lastSync')}
          value={formatInstant(worker.lastSeenAt)}
        />
      </TileGrid>
      {worker.active && <InvitationRows worker={worker} />}
      <BarRow
        title={t('log.title')}
        caption={t('access.logCaption')}
        onPress={() => navigation.navigate('LoginLog', { userId: worker.id })}
      />
      {worker.active ? (
        <Button
          compact
          variant="outline"
          icon="circle-pause"
          label={t('access.deactivate')}
          onPress={() => setIsDeactivating(true)}
        />
      ) : (
        <>
          <Notice message={t('access.deactivated', { name: worker.name })} />
          <Button
            compact
            label={t('access.reactivate')}
            onPress={() => setActive(true)}
          />
        </>
      )}
      {isDeactivating && (
        <DeactivateDialog
          worker={worker}
          onConfirm={() => setActive(false)}
          onClose={() => setIsDeactivating(false)}
        />
      )}
    </SectionCard>
  );
}
