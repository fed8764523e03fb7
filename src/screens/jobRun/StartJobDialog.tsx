import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useJobActions } from '../../data/jobs/useJobActions';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useFormat } from '../../i18n/useFormat';
import { useJobFields } from './JobStore';

interface Props {
  /** A task to tick after the start. */
  taskId?: string;
  onClose: () => void;
}

export function StartJobDialog({ taskId, onClose }: Props): ReactNode {
  const { t } = useTranslation('cleaner');
  const { today, formatDate } = useFormat();
  const job = useJobFields('id', 'date');
  const saveWrite = useSaveAction();
  const { startJob, setTaskDone } = useJobActions(job.id);

  function handleConfirm(): void {
    onClose();
    saveWrite(() => {
      startJob();
      if (taskId) {
        setTaskDone(taskId, true);
      }
    });
  }

  return (
    <ConfirmDialog
      title={t('start.title')}
      message={
        job.date > today
          ? t('start.earlyMessage', { date: formatDate(job.date, 'long') })
          : t('start.tickMessage')
      }
      confirmLabel={t('start.confirm')}
      onClose={onClose}
      onConfirm={handleConfirm}
    />
  );
}
