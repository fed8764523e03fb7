import { useNavigation } from '@react-navigation/native';
import type { User } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { useIsLastAdmin } from '../../data/workers/useUsers';
import { useFormat } from '../../i18n/useFormat';
import { AffectedJobs } from './AffectedJobs';

interface Props {
  worker: User;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeactivateDialog({
  worker,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['workers', 'common', 'problems']);
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const isLastAdmin = useIsLastAdmin(worker.id);
  if (isLastAdmin) {
    return (
      <Dialog
        title={t('deactivate.lastAdmin', { name: worker.name })}
        message={t('problems:last_admin')}
        onClose={onClose}
        actions={
          <Button compact label={t('common:actions.close')} onPress={onClose} />
        }
      />
    );
  }
  return (
    <ConfirmDialog
      destructive
      title={t('deactivate.title', { name: worker.name })}
      message={t('deactivate.message')}
      confirmLabel={t('access.deactivate')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {worker.lastSeenAt !== null && (
        <Notice
          icon="cloud-arrow-up"
          title={t('deactivate.lastSync', {
            time: formatDateTime(worker.lastSeenAt),
          })}
          message={t('deactivate.unsentWork')}
        />
      )}
      <AffectedJobs
        workerId={worker.id}
        onHandOver={() => {
          onClose();
          navigation.navigate('HandOver', { workerId: worker.id });
        }}
      />
    </ConfirmDialog>
  );
}
