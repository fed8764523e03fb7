import {
  type CreateJob,
  type CreateRepeat,
  type Customer,
  type PlannedTask,
  type RepeatTask,
  type Site,
} from '@spruceline/contract';
import type { CustomerSite } from '../../data/planning/jobPreviews';

export interface TaskChoice extends PlannedTask {
  isSelected: boolean;
}

/** The values of the form that plans a job or a repeat. */
export interface PlanValues {
  siteId: string;
  /** A job's date, a new repeat's first day, or the day from which a repeat changes. */
  date: string;
  startTime: string | null;
  workerIds: string[];
  note: string;
  tasks: TaskChoice[];
  isRepeating: boolean;
  weekdays: number[];
  intervalWeeks: number;
  endDate: string | null;
}

export const DEFAULT_VALUES: Omit<PlanValues, 'date'> = {
  siteId: '',
  startTime: null,
  workerIds: [],
  note: '',
  tasks: [],
  isRepeating: false,
  weekdays: [],
  intervalWeeks: 1,
  endDate: null,
};

/** The sites that can get new jobs, and `currentSiteId` in any case. */
export function listPlannableSites(
  customers: readonly Customer[],
  customerId?: string,
  currentSiteId?: string,
): CustomerSite[] {
  return customers
    .filter(customer => customerId === undefined || customer.id === customerId)
    .flatMap(customer =>
      customer.sites
        .filter(
          site =>
            (customer.active && !site.archived) || site.id === currentSiteId,
        )
        .map(site => ({ customer, site })),
    );
}

export function getCustomerSite(
  sites: readonly CustomerSite[],
  siteId: string,
): CustomerSite {
  const customerSite = sites.find(({ site }) => site.id === siteId);
  if (!customerSite) {
    throw new Error(`\`sites\` has no site with the id ${siteId}`);
  }
  return customerSite;
}

/** Selects `plannedTasks` and offers the site's other default tasks. Without them, selects all. */
export function createTaskChoices(
  site: Site,
  createId: () => string,
  plannedTasks?: readonly (RepeatTask & { id?: string })[],
): TaskChoice[] {
  return site.areas.flatMap(({ id: areaId, archived, defaultTasks }) => {
    const areaTasks =
      plannedTasks?.filter(task => task.areaId === areaId) ?? [];
    const otherLabels = defaultTasks.filter(
      label => !archived && !areaTasks.some(task => task.label === label),
    );
    return [
      ...areaTasks.map(({ id = createId(), label }) => ({
        id,
        areaId,
        label,
        isSelected: true,
      })),
      ...otherLabels.map(label => ({
        id: createId(),
        areaId,
        label,
        isSelected: plannedTasks === undefined,
      })),
    ];
  });
}

export function toPlannedTasks(choices: readonly TaskChoice[]): PlannedTask[] {
  return choices
    .filter(choice => choice.isSelected && choice.label.trim() !== '')
    .map(({ id, areaId, label }) => ({ id, areaId, label: label.trim() }));
}

export function toJobRequest(
  values: PlanValues,
): Required<Omit<CreateJob, 'id'>> {
  const { siteId, date, startTime, workerIds, note, tasks } = values;
  return {
    siteId,
    date,
    startTime,
    workerIds: [...workerIds].sort(),
    note: note.trim(),
    tasks: toPlannedTasks(tasks),
  };
}

export function toRepeatRequest(
  values: PlanValues,
): Required<Omit<CreateRepeat, 'id'>> {
  const { date, tasks, ...fields } = toJobRequest(values);
  return {
    ...fields,
    startDate: date,
    endDate: values.endDate,
    weekdays: [...values.weekdays].sort(),
    intervalWeeks: values.intervalWeeks,
    tasks: tasks.map(({ areaId, label }) => ({ areaId, label })),
  };
}
