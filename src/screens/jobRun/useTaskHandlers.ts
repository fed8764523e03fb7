import type { JobStatus } from '@spruceline/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui/useToast';
import { useSession } from '../../data/account/useSession';
import type { TaskView } from '../../data/jobs/jobTypes';
import { useJobActions } from '../../data/jobs/useJobActions';
import { useSaveAction } from '../../hooks/useSaveAction';

export interface TaskPrompt {
  kind: 'start' | 'untick' | 'reason';
  task: TaskView;
}

interface TaskHandlers {
  toggleTask: (task: TaskView) => void;
  editReason: (task: TaskView) => void;
  tickTasks: (taskIds: string[]) => void;
}

/** The handlers keep their identity across ticks, because rows are memoised on them. */
export function useTaskHandlers(
  jobId: string,
  jobStatus: JobStatus,
  showPrompt: (prompt: TaskPrompt) => void,
): TaskHandlers {
  const { t } = useTranslation('cleaner');
  const userId = useSession().user.id;
  const showToast = useToast();
  const save = useSaveAction();
  const actions = useJobActions(jobId);

  return useMemo(
    () => ({
      toggleTask(task) {
        if (jobStatus === 'scheduled') {
          showPrompt({ kind: 'start', task });
        } else if (task.done && task.doneBy !== userId) {
          showPrompt({ kind: 'untick', task });
        } else {
          save(() => actions.setTaskDone(task.id, !task.done));
        }
      },
      editReason: task => showPrompt({ kind: 'reason', task }),
      tickTasks(taskIds) {
        if (save(() => actions.setTasksDone(taskIds, true))) {
          showToast(t('area.ticked', { count: taskIds.length }), {
            action: {
              label: t('area.undo'),
              onPress: () => save(() => actions.setTasksDone(taskIds, false)),
            },
          });
        }
      },
    }),
    [actions, jobStatus, save, showPrompt, showToast, t, userId],
  );
}
