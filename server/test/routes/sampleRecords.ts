import { randomUUID } from 'node:crypto';
import { addDays } from '@spruceline/contract';
import type { TestCompany } from '../support/companyFixture';
import {
  completeJob,
  planJob,
  reportIrregularity,
  requireSuccess,
  startJob,
  tickTask,
  uploadImage,
} from '../support/jobFixture';

export type SampleRecords = Awaited<ReturnType<typeof createSampleRecords>>;

/** Creates one record of every kind for `customer`, worked by `cleaner`, and returns the ids. */
export async function createSampleRecords(
  company: TestCompany,
  customer = company.customerX,
  cleaner = company.cleanerA,
) {
  const { admin, today } = company;
  const siteId = customer.site.id;
  const areaId = customer.areas[0]!.id;

  async function createRecord(path: string, body: object, user = admin) {
    const id: string = randomUUID();
    await requireSuccess(user.post(path, { id, ...body }));
    return id;
  }

  const createJob = () =>
    planJob(company, { customer, workerIds: [cleaner.id] });

  async function createRunningJob() {
    const job = await createJob();
    await requireSuccess(startJob(cleaner, job));
    await requireSuccess(tickTask(cleaner, job));
    return job;
  }

  const runningJob = await createRunningJob();
  const completedJob = await requireSuccess(
    completeJob(cleaner, await createRunningJob()),
  );
  const image = await requireSuccess(
    uploadImage(cleaner, 'signature', completedJob.signatureId),
  );
  const irregularity = await requireSuccess(
    reportIrregularity(cleaner, runningJob, { hasPhoto: true }),
  );

  return {
    today,
    companyId: company.id,
    adminId: admin.id,
    workerId: cleaner.id,
    customerId: customer.id,
    contactId: customer.contact.id,
    contactUserId: customer.user.id,
    siteId,
    areaId,
    scheduledJobId: (await createJob()).id,
    runningJobId: runningJob.id,
    taskId: runningJob.tasks[1]!.id,
    completedJobId: completedJob.id as string,
    signatureId: completedJob.signatureId as string,
    imageId: image.url.split('/').at(-1) as string,
    irregularityId: irregularity.id as string,
    unusedCustomerId: await createRecord('/customers', { name: 'No jobs' }),
    unusedSiteId: await createRecord('/sites', {
      customerId: customer.id,
      name: 'Annex',
    }),
    unusedAreaId: await createRecord('/areas', {
      siteId,
      name: 'Attic',
      type: 'other',
    }),
    templateId: await createRecord('/task-templates', {
      name: 'Daily',
      areaType: 'office',
      tasks: ['Dust'],
    }),
    repeatId: await createRecord('/repeats', {
      siteId,
      startDate: today,
      endDate: addDays(today, 6),
      weekdays: [1],
      intervalWeeks: 1,
      workerIds: [cleaner.id],
      tasks: [{ areaId, label: 'Dust' }],
    }),
    syncProblemId: await createRecord(
      '/sync-problems',
      { kind: 'write', jobId: runningJob.id, code: 'job_cancelled' },
      cleaner,
    ),
  };
}
