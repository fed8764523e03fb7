import type {
  FeedEvent,
  Job,
  LiveOverview,
  TaskEvent,
} from '@spruceline/contract';

interface Times {
  at?: string;
  receivedAt?: string;
}

/** Returns functions that build the events which the server sends for work on `job`. */
export function createEventSource(job: Job, firstSeq = 1) {
  let { tasks, revision } = job;
  let seq = firstSeq - 1;

  function createHeader({
    at = new Date().toISOString(),
    receivedAt = at,
  }: Times) {
    const { id: jobId, customerId, siteId, siteName } = job;
    return {
      seq: ++seq,
      revision: ++revision,
      at,
      receivedAt,
      jobId,
      customerId,
      siteId,
      siteName,
      actorName: 'Ana',
    };
  }

  function changeTask(
    taskIndex: number,
    done: boolean,
    times: Times = {},
  ): TaskEvent {
    const header = createHeader(times);
    const task = {
      ...tasks[taskIndex]!,
      done,
      doneAt: done ? header.at : null,
    };
    tasks = tasks.map(item => (item.id === task.id ? task : item));
    const areaTasks = tasks.filter(item => item.areaId === task.areaId);
    return {
      ...header,
      type: done ? 'task_done' : 'task_undone',
      taskId: task.id,
      task,
      doneCount: tasks.filter(item => item.done).length,
      taskCount: tasks.length,
      areaDoneCount: areaTasks.filter(item => item.done).length,
      areaTaskCount: areaTasks.length,
    };
  }

  return {
    startJob: (times: Times = {}) =>
      ({
        ...createHeader(times),
        type: 'job_started',
        job,
      }) satisfies FeedEvent,
    tickTask: (taskIndex: number, times?: Times) =>
      changeTask(taskIndex, true, times),
    untickTask: (taskIndex: number, times?: Times) =>
      changeTask(taskIndex, false, times),
  };
}

export function createTestOverview(
  fields: Partial<LiveOverview> = {},
): LiveOverview {
  return {
    seq: 0,
    customerName: 'Alder & Finch',
    sites: [],
    running: [],
    pending: [],
    completed: [],
    lastMissed: null,
    openIrregularityCount: 0,
    days: [],
    ...fields,
  };
}
