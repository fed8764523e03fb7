import { randomUUID } from 'node:crypto';
import type {
  CompleteJob,
  CreateIrregularity,
  CreateJob,
  Job,
  Stamp,
  TaskChange,
  UploadKind,
} from '@spruceline/contract';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import type { TestCompany, TestUser } from './companyFixture';

type JobOptions = Partial<CreateJob> & { customer?: TestCompany['customerX'] };

/** The body of `POST /jobs`: customer X's four default tasks, today, for cleaner A. */
export function createJobRequest(
  company: TestCompany,
  { customer = company.customerX, ...fields }: JobOptions = {},
) {
  return {
    id: randomUUID() as string,
    siteId: customer.site.id,
    date: company.today,
    workerIds: [company.cleanerA.id],
    tasks: customer.areas.flatMap(area =>
      area.defaultTasks.map(label => ({
        id: randomUUID(),
        areaId: area.id,
        label,
      })),
    ),
    ...fields,
  };
}

/** Resolves to the body of a successful response, and rejects otherwise. */
export async function requireSuccess(request: ReturnType<TestUser['get']>) {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(`Request failed: ${JSON.stringify(body)}`);
  }
  return body;
}

export function planJob(
  company: TestCompany,
  options?: JobOptions,
): Promise<Job> {
  return requireSuccess(
    company.admin.post('/jobs', createJobRequest(company, options)),
  );
}

/** A task of `POST /jobs`, in customer X's first area. */
export function createTaskRequest(company: TestCompany, label: string) {
  return { id: randomUUID(), areaId: company.customerX.areas[0]!.id, label };
}

export function planJobWithTasks(
  company: TestCompany,
  taskCount: number,
  workerIds = [company.cleanerA.id],
) {
  const tasks = range(taskCount).map(index =>
    createTaskRequest(company, `Task ${index + 1}`),
  );
  return planJob(company, { tasks, workerIds });
}

export function getJob(user: TestUser, job: { id: string }): Promise<Job> {
  return requireSuccess(user.get(`/jobs/${job.id}`));
}

/** A stamp made now, with an accurate fix at customer X's site. */
export function createStamp(fields: Partial<Stamp> = {}): Stamp {
  return {
    at: new Date().toISOString(),
    lat: 52.5201,
    lng: 13.4051,
    accuracy: 12,
    ...fields,
  };
}

export function createTick(
  task: { id: string },
  fields: Partial<TaskChange> = {},
): TaskChange {
  return {
    ...createStamp(),
    writeId: randomUUID(),
    id: task.id,
    done: true,
    ...fields,
  };
}

export function startJob(
  user: TestUser,
  job: { id: string },
  stamp?: Partial<Stamp>,
) {
  return user.post(`/jobs/${job.id}/start`, createStamp(stamp));
}

export function changeTasks(
  user: TestUser,
  job: { id: string },
  changes: TaskChange[],
) {
  return user.patch(`/jobs/${job.id}/task-entries`, { changes });
}

export function tickTask(
  user: TestUser,
  job: Job,
  taskIndex = 0,
  fields?: Partial<TaskChange>,
) {
  return changeTasks(user, job, [createTick(job.tasks[taskIndex]!, fields)]);
}

/** Signs as Maya Okafor unless `fields` has a `skipReason`. */
export function completeJob(
  user: TestUser,
  job: { id: string },
  fields: Partial<CompleteJob> = {},
) {
  const signature = { id: randomUUID(), signerName: 'Maya Okafor' };
  return user.post(`/jobs/${job.id}/complete`, {
    ...createStamp(),
    ...(fields.skipReason === undefined && { signature }),
    ...fields,
  });
}

export function reportIrregularity(
  user: TestUser,
  job: { id: string },
  fields: Partial<CreateIrregularity> = {},
) {
  return user.post('/irregularities', {
    ...createStamp(),
    id: randomUUID(),
    jobId: job.id,
    category: 'damage',
    severity: 'medium',
    description: 'The tap on the left basin is leaking',
    ...fields,
  });
}

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function uploadImage(
  user: TestUser,
  kind: UploadKind,
  targetId: string,
  bytes?: Buffer,
  contentType = 'image/png',
) {
  const content = bytes ?? (await createImage().png().toBuffer());
  const form = new FormData();
  form.set('kind', kind);
  form.set('targetId', targetId);
  form.set(
    'file',
    new Blob([new Uint8Array(content)], { type: contentType }),
    'photo.jpg',
  );
  return user.post('/uploads', form);
}

/** Plans a job that cleaner A then starts. */
export async function createStartedJob(
  company: TestCompany,
  options?: JobOptions,
): Promise<Job> {
  const job = await planJob(company, options);
  return requireSuccess(startJob(company.cleanerA, job));
}

/** Plans a job on which cleaner A ticks the first task and takes a signature. */
export async function createCompletedJob(
  company: TestCompany,
  options?: JobOptions,
): Promise<Job> {
  const job = await createStartedJob(company, options);
  await requireSuccess(tickTask(company.cleanerA, job));
  return requireSuccess(completeJob(company.cleanerA, job));
}
