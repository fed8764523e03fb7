import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '../../components/cleaner/ReasonDialog';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useJobActions } from '../../data/jobs/useJobActions';
import { useSaveAction } from '../../hooks/useSaveAction';
import { StartJobDialog } from './StartJobDialog';
import type { TaskPrompt } from './useTaskHandlers';

const REASON_KEYS = ['inUse', 'locked', 'noSupplies', 'notNeeded'] as const;

interface Props extends TaskPrompt {
  onClose: () => void;
}

export function TaskPromptDialog({ kind, task, onClose }: Props): ReactNode {
  const { t } = useTranslation(['cleaner', 'common']);
  const saveWrite = useSaveAction();
  const { setTaskDone, setNotDoneReason } = useJobActions(task.jobId);

  function closeAndSave(write: () => void): void {
    onClose();
    saveWrite(write);
  }

  switch (kind) {
    case 'start':
      return <StartJobDialog taskId={task.id} onClose={onClose} />;
    case 'untick':
      return (
        <ConfirmDialog
          title={t('task.untickTitle')}
          message={t('task.untickMessage', {
            name: task.doneByName,
            task: task.label,
          })}
          confirmLabel={t('task.untick')}
          onClose={onClose}
          onConfirm={() => closeAndSave(() => setTaskDone(task.id, false))}
        />
      );
    case 'reason':
      return (
        <ReasonDialog
          title={t('task.reasonTitle')}
          message={t('task.reasonMessage', { task: task.label })}
          presets={REASON_KEYS.map(key => t(`task.reasons.${key}`))}
          initialReason={task.notDoneReason}
          confirmLabel={t('common:actions.save')}
          onClose={onClose}
          onSubmit={reason => setNotDoneReason(task.id, reason)}
        >
          {task.notDoneReason !== null && (
            <Button
              compact
              variant="dangerText"
              label={t('task.removeReason')}
              onPress={() =>
                closeAndSave(() => setNotDoneReason(task.id, null))
              }
            />
          )}
        </ReasonDialog>
      );
  }
}
