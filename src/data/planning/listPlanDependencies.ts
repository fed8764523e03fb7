import { compact, uniq } from 'es-toolkit';

interface Plan {
  customerId?: string;
  siteId?: string;
  workerIds?: readonly string[];
  tasks?: readonly { areaId: string }[];
}

/** Returns the ids of the records that a write to a job or repeat refers to. */
export function listPlanDependencies({
  customerId,
  siteId,
  workerIds = [],
  tasks = [],
}: Plan): string[] {
  const areaIds = tasks.map(task => task.areaId);
  return uniq(compact([customerId, siteId, ...workerIds, ...areaIds]));
}
