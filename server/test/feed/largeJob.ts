import { randomUUID } from 'node:crypto';
import type { Job } from '@spruceline/contract';
import { chunk, range } from 'es-toolkit';
import type { TestCompany, TestUser } from '../support/companyFixture';
import { changeTasks, createTick, requireSuccess } from '../support/jobFixture';

export function createTaskPlan(
  company: TestCompany,
  taskCount: number,
  label = 'Wipe desk',
) {
  const areaId = company.customerX.areas[0]!.id;
  return range(taskCount).map(() => ({ id: randomUUID(), areaId, label }));
}

export async function changeAllTasks(
  user: TestUser,
  job: Job,
  fields: Parameters<typeof createTick>[1] = {},
) {
  const changes = job.tasks.map(task => createTick(task, fields));
  for (const batch of chunk(changes, 200)) {
    await requireSuccess(changeTasks(user, job, batch));
  }
}
