import {
  type CreateJob,
  type Customer,
  type Job,
  NOT_DONE_FIELDS,
  NOT_STARTED_FIELDS,
  type PlannedTask,
  type Site,
  type User,
} from '@spruceline/contract';

// These functions predict the server's copy of a job while its write is in the outbox.

export interface CustomerSite {
  customer: Customer;
  site: Site;
}

export function previewWorkers(
  workerIds: string[],
  users: readonly User[],
): Pick<Job, 'workerIds' | 'workers'> {
  const workers = users
    .filter(user => workerIds.includes(user.id))
    .map(({ id, name }) => ({ id, name }));
  return { workerIds, workers };
}

/** Keeps the ticks of `job`, and sorts `plannedTasks` into the walking order. */
export function previewTasks(
  job: Pick<Job, 'id' | 'tasks'>,
  site: Site,
  plannedTasks: readonly PlannedTask[],
): Pick<Job, 'siteId' | 'siteName' | 'siteAddress' | 'tasks' | 'taskCount'> {
  const currentTasks = new Map(job.tasks.map(task => [task.id, task]));
  const tasks = site.areas.flatMap(area =>
    plannedTasks
      .filter(task => task.areaId === area.id)
      .map(task => ({
        ...NOT_DONE_FIELDS,
        jobId: job.id,
        areaName: area.name,
        areaType: area.type,
        notDoneReason: null,
        ...currentTasks.get(task.id),
        ...task,
      })),
  );
  return {
    siteId: site.id,
    siteName: site.name,
    siteAddress: site.address,
    tasks,
    taskCount: tasks.length,
  };
}

export function previewNewJob(
  request: CreateJob & { id: string },
  { customer, site }: CustomerSite,
  users: readonly User[],
): Job {
  const { id, date, startTime = null, note } = request;
  return {
    id,
    date,
    startTime,
    note,
    companyId: customer.companyId,
    customerId: customer.id,
    customerName: customer.name,
    ...previewWorkers(request.workerIds, users),
    ...previewTasks({ id, tasks: [] }, site, request.tasks),
    revision: 0,
    ...NOT_STARTED_FIELDS,
    signature: null,
    irregularities: [],
  };
}
