import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UndoneTasks } from '../../components/cleaner/UndoneTasks';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useJobFields } from './JobStore';

interface Props {
  onClose: () => void;
  onConfirm: () => void;
}

export function UndoneTasksDialog(props: Props): ReactNode {
  const { t } = useTranslation('cleaner');
  const job = useJobFields('tasks', 'taskCount', 'doneCount');
  const count = job.taskCount - job.doneCount;
  return (
    <ConfirmDialog
      {...props}
      title={t('finish.undoneTitle', { count })}
      message={t('finish.undoneMessage', { count })}
      cancelLabel={t('finish.keepWorking')}
      confirmLabel={t('finish.finishAnyway')}
    >
      <UndoneTasks tasks={job.tasks} initialCount={4} />
    </ConfirmDialog>
  );
}
