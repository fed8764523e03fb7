import { LIMITS, type RepeatTask } from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import type { Transaction } from '../../../db/Transaction';
import { ProblemError, requireFound } from '../../../http/ProblemError';
import { createValidationError } from '../../../http/validation';
import { AreaEntity } from '../../customers/entities';
import { requireSubscription } from '../jobGuards';

/** A site with everything that a job copies from it. */
export interface PlanningSite {
  companyId: string;
  customerId: string;
  customerName: string;
  customerActive: boolean;
  siteId: string;
  siteName: string;
  siteAddress: string;
  archived: boolean;
  areasById: Map<string, AreaEntity>;
}

/** The share lock keeps a deactivation or rename from missing the planned jobs. */
export async function lockSite(
  transaction: Transaction,
  siteId: string,
): Promise<PlanningSite> {
  const [site] = await transaction.query<Omit<PlanningSite, 'areasById'>>(
    `SELECT s.company_id, s.customer_id, c.name AS customer_name, c.active AS customer_active,
       s.id AS site_id, s.name AS site_name, s.address AS site_address, s.archived
     FROM customers c JOIN sites s ON s.customer_id = c.id WHERE s.id = $1 FOR SHARE`,
    [siteId],
  );
  const areas = await transaction.manager.findBy(AreaEntity, { siteId });
  const areasById = new Map(areas.map(area => [area.id, area]));
  return { ...requireFound(site), areasById };
}

export function requireActiveSite(site: PlanningSite): void {
  if (!site.customerActive) {
    throw new ProblemError('customer_inactive');
  }
  if (site.archived) {
    throw new ProblemError('site_archived');
  }
}

/** Omits the tasks of areas that were archived or deleted. */
export function listPlannableTasks(
  site: PlanningSite,
  tasks: readonly RepeatTask[],
): RepeatTask[] {
  return tasks.filter(
    task => site.areasById.get(task.areaId)?.archived === false,
  );
}

export function validateTasks(
  site: PlanningSite,
  tasks: readonly RepeatTask[],
): void {
  if (tasks.length === 0) {
    throw createValidationError([
      { field: 'tasks', code: 'required', detail: 'A job needs a task' },
    ]);
  }
  const limit = LIMITS.tasksPerJob;
  if (tasks.length > limit) {
    const detail = `A job has at most ${limit} tasks`;
    throw createValidationError([
      { field: 'tasks', code: 'too_many', limit, detail },
    ]);
  }
  const index = tasks.findIndex(task => !site.areasById.has(task.areaId));
  if (index >= 0) {
    const detail = 'Must be an area of the site';
    throw createValidationError([
      { field: `tasks.${index}.areaId`, code: 'invalid', detail },
    ]);
  }
}

/** The share lock makes a deactivation wait, and then find the planned jobs. */
export async function findActiveWorkerIds(
  transaction: Transaction,
  companyId: string,
  userIds: readonly string[],
): Promise<Set<string>> {
  const workers = await transaction.query<{ id: string }>(
    `SELECT id FROM users WHERE company_id = $1 AND id = ANY($2) AND active AND role <> 'customer' FOR SHARE`,
    [companyId, userIds],
  );
  return new Set(workers.map(worker => worker.id));
}

export async function validateWorkers(
  transaction: Transaction,
  companyId: string,
  workerIds: readonly string[],
  field = 'workerIds',
): Promise<void> {
  const activeIds = await findActiveWorkerIds(
    transaction,
    companyId,
    workerIds,
  );
  if (workerIds.some(id => !activeIds.has(id))) {
    const detail = 'Must name only active workers of the company';
    throw createValidationError([{ field, code: 'invalid', detail }]);
  }
}

/** Checks everything that new jobs require, and resolves to their site. */
export async function validatePlan(
  transaction: Transaction,
  actor: UserActor,
  siteId: string,
  { tasks, workerIds = [] }: { tasks?: RepeatTask[]; workerIds?: string[] },
): Promise<PlanningSite> {
  requireSubscription(actor);
  const site = await lockSite(transaction, siteId);
  requireActiveSite(site);
  if (tasks !== undefined) {
    validateTasks(site, tasks);
  }
  await validateWorkers(transaction, actor.companyId, workerIds);
  return site;
}
