import { randomUUID } from 'node:crypto';
import { addDays } from '@spruceline/contract';
import { createImage, createStamp, createTick } from '../support/jobFixture';
import type { SampleRecords } from './sampleRecords';

export interface SampleRequest {
  pathId?: string;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  form?: Record<string, unknown>;
  /** The problem code where the sample cannot succeed without further set-up. */
  expectedCode?: string;
}

const PNG_FILE = new File(
  [new Uint8Array(await createImage().png().toBuffer())],
  'photo.png',
);
const CSV_FILE = new File(['Name,Phone\nRiver Studio,030 1\n'], 'list.csv');
const PASSWORD = 'correct horse battery';

type Samples = Record<string, SampleRequest>;

function createAccountSamples(records: SampleRecords): Samples {
  const { companyId, customerId, workerId, today } = records;
  const email = `${randomUUID()}@example.com`;
  const contact = {
    name: 'Jo',
    email,
    role: 'customer',
    customerId,
    active: true,
  };
  return {
    'GET /health': {},
    'POST /auth/code': { body: { email, language: 'de' } },
    'POST /auth/login': {
      body: {
        email,
        password: PASSWORD,
        companyId,
        deviceId: 'a',
        deviceName: 'b',
        lat: 1,
        lng: 2,
        accuracy: 3,
      },
      expectedCode: 'invalid_credentials',
    },
    'GET /auth/session': {},
    'POST /auth/logout': {},
    'POST /auth/logout-others': {},
    'PATCH /auth/me': {
      body: { name: 'Jo', language: 'es', mailReports: false },
    },
    'POST /auth/password': { body: { password: PASSWORD } },
    'GET /companies': {},
    'GET /companies/{id}': { pathId: companyId },
    'PATCH /companies/{id}': {
      pathId: companyId,
      body: { name: 'Renamed', timeZone: 'Europe/Madrid' },
    },
    'GET /time-zones': {},
    'GET /login-events': { query: { userId: workerId } },
    'GET /users': { query: { customerId } },
    'POST /users': { body: contact },
    'GET /users/{id}': { pathId: records.contactUserId },
    'PATCH /users/{id}': { pathId: records.contactUserId, body: contact },
    'DELETE /users/{id}': { pathId: records.contactUserId },
    'POST /users/{id}/invitation': {
      pathId: workerId,
      expectedCode: 'mail_unavailable',
    },
    'POST /users/{id}/sign-in-code': { pathId: workerId },
    'GET /users/{id}/activity': {
      pathId: workerId,
      query: { from: today, to: today },
    },
    'POST /subscription/verify': {
      body: { receipt: 'receipt' },
      expectedCode: 'invalid_receipt',
    },
  };
}

function createCustomerSamples(records: SampleRecords): Samples {
  const { customerId, contactId, siteId, areaId, templateId } = records;
  const customer = {
    name: 'New',
    number: '7',
    contactName: 'Jo',
    contactEmail: 'jo@example.com',
    phone: '1',
    billingAddress: 'a',
    orderReference: 'b',
    notes: 'c',
  };
  const contact = {
    name: 'Jo',
    role: 'Billing',
    email: 'jo@example.com',
    phone: '1',
    isMain: true,
  };
  const site = { name: 'New', address: 'a', lat: 1, lng: 2, accessNotes: 'b' };
  const area = { name: 'New', type: 'office', defaultTasks: ['Dust'] };
  const template = { name: 'New', areaType: 'office', tasks: ['Dust'] };
  return {
    'GET /customers': { query: { q: 'a' } },
    'POST /customers': { body: customer },
    'GET /customers/changes': {},
    'GET /customers/activity': {},
    'GET /customers/export.csv': {},
    'GET /customers/{id}': { pathId: customerId },
    'PATCH /customers/{id}': { pathId: customerId, body: customer },
    'DELETE /customers/{id}': { pathId: records.unusedCustomerId },
    'GET /customers/{id}/summary': { pathId: customerId },
    'GET /customers/{id}/history': { pathId: customerId },
    'POST /customers/import': { form: { mapping: undefined, file: CSV_FILE } },
    'POST /customers/import/columns': { form: { file: CSV_FILE } },
    'GET /customers/import/{id}': { pathId: randomUUID() },
    'POST /contacts': { body: { ...contact, customerId } },
    'GET /contacts/{id}': { pathId: contactId },
    'PATCH /contacts/{id}': { pathId: contactId, body: contact },
    'DELETE /contacts/{id}': { pathId: contactId },
    'GET /sites': { query: { customerId } },
    'POST /sites': { body: { ...site, customerId } },
    'GET /sites/{id}': { pathId: siteId },
    'PATCH /sites/{id}': { pathId: siteId, body: site },
    'DELETE /sites/{id}': { pathId: records.unusedSiteId },
    'PATCH /sites/{id}/area-order': {
      pathId: siteId,
      body: { areaIds: [records.unusedAreaId, areaId] },
    },
    'GET /areas': { query: { siteId } },
    'POST /areas': { body: { ...area, siteId } },
    'GET /areas/{id}': { pathId: areaId },
    'PATCH /areas/{id}': { pathId: areaId, body: area },
    'DELETE /areas/{id}': { pathId: records.unusedAreaId },
    'GET /task-templates': {},
    'POST /task-templates': { body: template },
    'PATCH /task-templates/{id}': { pathId: templateId, body: template },
    'DELETE /task-templates/{id}': { pathId: templateId },
  };
}

function createPlanningSamples(records: SampleRecords): Samples {
  const {
    today,
    customerId,
    siteId,
    areaId,
    workerId,
    repeatId,
    scheduledJobId,
  } = records;
  const plan = { startTime: '18:00', note: 'a', workerIds: [workerId] };
  const task = { areaId, label: 'Dust' };
  const job = {
    ...plan,
    siteId,
    date: today,
    tasks: [{ id: randomUUID(), ...task }],
  };
  const repeat = {
    ...plan,
    weekdays: [2],
    intervalWeeks: 2,
    endDate: addDays(today, 9),
    tasks: [task],
  };
  return {
    'GET /jobs': { query: { customerId, siteId, workerId, details: true } },
    'POST /jobs': { body: job },
    'GET /jobs/{id}': { pathId: records.completedJobId },
    'PATCH /jobs/{id}': { pathId: scheduledJobId, body: job },
    'POST /jobs/{id}/cancel': { pathId: scheduledJobId },
    'POST /jobs/{id}/reinstate': { pathId: scheduledJobId },
    'POST /jobs/{id}/close': {
      pathId: records.runningJobId,
      body: { reason: 'Forgotten' },
    },
    'POST /jobs/invoiced': {
      body: { jobIds: [records.completedJobId], invoiced: true },
    },
    'POST /jobs/hand-over': {
      body: {
        fromWorkerId: workerId,
        toWorkerId: records.adminId,
        from: today,
        to: today,
      },
    },
    'GET /repeats': { query: { customerId, siteId } },
    'POST /repeats': { body: { ...repeat, siteId, startDate: today } },
    'GET /repeats/{id}': { pathId: repeatId },
    'PATCH /repeats/{id}': {
      pathId: repeatId,
      body: { ...repeat, from: today },
    },
    'POST /repeats/{id}/cancel': { pathId: repeatId, body: { from: today } },
  };
}

function createWorkSamples(records: SampleRecords): Samples {
  const {
    runningJobId: jobId,
    taskId,
    irregularityId,
    syncProblemId,
  } = records;
  const stamp = createStamp();
  return {
    'POST /jobs/{id}/start': { pathId: records.scheduledJobId, body: stamp },
    'PATCH /jobs/{id}/task-entries': {
      pathId: jobId,
      body: { changes: [createTick({ id: taskId })] },
    },
    'POST /jobs/{id}/complete': {
      pathId: jobId,
      body: { ...stamp, signature: { id: randomUUID(), signerName: 'Jo' } },
    },
    'GET /task-entries': { query: { jobId } },
    'GET /task-entries/{id}': { pathId: taskId },
    'GET /signatures': { query: { jobId: records.completedJobId } },
    'GET /signatures/{id}': { pathId: records.signatureId },
    'GET /irregularities': { query: { jobId, customerId: records.customerId } },
    'POST /irregularities': {
      body: {
        ...stamp,
        jobId,
        category: 'other',
        severity: 'high',
        description: 'a',
      },
    },
    'GET /irregularities/{id}': { pathId: irregularityId },
    'PATCH /irregularities/{id}': {
      pathId: irregularityId,
      body: { resolved: true, resolutionNote: 'a' },
    },
    'POST /uploads': {
      form: { kind: 'photo', targetId: irregularityId, file: PNG_FILE },
    },
    'GET /images/{id}': { pathId: records.imageId },
    'POST /geocode/reverse': { body: { lat: stamp.lat, lng: stamp.lng } },
    'GET /sync-problems': { query: { jobId } },
    'POST /sync-problems': {
      body: {
        id: randomUUID(),
        kind: 'write',
        jobId,
        code: 'not_found',
        entries: [{ type: 'task_done', at: stamp.at, taskId, text: 'a' }],
      },
    },
    'DELETE /sync-problems/{id}': { pathId: syncProblemId },
    'POST /sync-problems/{id}/dismiss': { pathId: syncProblemId },
  };
}

function createReportSamples(records: SampleRecords): Samples {
  const { today, customerId, siteId, workerId } = records;
  const period = { from: today, to: today };
  const query = { ...period, customerId, workerId };
  return {
    'GET /dashboard': {},
    'GET /attention': {},
    'GET /feed': { query: { siteId } },
    'GET /overview/live': { query: { siteId } },
    'GET /overview/sites': {},
    'GET /jobs/{id}/report.pdf': { pathId: records.completedJobId },
    'GET /sites/{id}/proof.pdf': { pathId: siteId, query: period },
    'GET /sites/{id}/proof.csv': { pathId: siteId, query: period },
    'GET /reports/minutes': { query },
    'GET /reports/minutes.csv': { query },
    'GET /reports/jobs.csv': { query },
    'GET /reports/timesheet.csv': { query },
  };
}

/** A valid request for each operation of the OpenAPI document. */
export function createSampleRequests(records: SampleRecords): Samples {
  return {
    ...createAccountSamples(records),
    ...createCustomerSamples(records),
    ...createPlanningSamples(records),
    ...createWorkSamples(records),
    ...createReportSamples(records),
  };
}
