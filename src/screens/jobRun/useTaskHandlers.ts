import type { JobStatus } from '@spruceline/contract';
import { useState } from 'react';
import { useSession } from '../../data/account/useSession';
import type { TaskView } from '../../data/jobs/jobTypes';
import { useJobActions } from '../../data/jobs/useJobActions';
import { useSaveAction } from '../../hooks/useSaveAction';

export interface TaskPrompt {
  kind: 'start' | 'untick' | 'reason';
  task: TaskView;
}

interface TaskHandlers {
  prompt: TaskPrompt | null;
  bulkTickedIds: ReadonlySet<string>;
  toggleTask: (task: TaskView) => void;
  editReason: (task: TaskView) => void;
  setTasksDone: (taskIds: string[], done: boolean) => void;
  closePrompt: () => void;
}

export function useTaskHandlers(
  jobId: string,
  jobStatus: JobStatus,
): TaskHandlers {
  const userId = useSession().user.id;
  const saveWrite = useSaveAction();
  const actions = useJobActions(jobId);
  const [prompt, setPrompt] = useState<TaskPrompt | null>(null);
  const [bulkTickedIds, setBulkTickedIds] = useState(new Set<string>());
  const isEditable = jobStatus === 'scheduled' || jobStatus === 'in_progress';

  return {
    prompt: isEditable ? prompt : null,
    bulkTickedIds,
    toggleTask(task) {
      if (jobStatus === 'scheduled') {
        setPrompt({ kind: 'start', task });
      } else if (task.done && task.doneBy !== userId) {
        setPrompt({ kind: 'untick', task });
      } else {
        saveWrite(() => actions.setTaskDone(task.id, !task.done));
      }
    },
    editReason: task => setPrompt({ kind: 'reason', task }),
    setTasksDone(taskIds, done) {
      if (saveWrite(() => actions.setTasksDone(taskIds, done))) {
        setBulkTickedIds(new Set(done ? taskIds : []));
      }
    },
    closePrompt: () => setPrompt(null),
  };
}
